import {CompiledQuery, sql} from 'kysely';
import {
  checklistSteps,
  dailyFigures,
  eachDay,
  getPeriodRange,
  periodFigures,
} from '@hallkeep/contract';
import type {Dashboard, DashboardPeriod, Overview} from '@hallkeep/contract';
import {memoizeBy} from '../platform/memoize';
import type {CallerScope} from '../platform/scopes';
import type {Gauges, Select} from './Gauges';

type Selects = Partial<Record<string, Select>> | undefined;
type AmountsByDay = Record<string, number>;
type Row = Record<string, unknown>;

interface DashboardRequest {
  scope: CallerScope;
  /** Those that the caller's role can read. */
  gauges: Gauges[];
  period: DashboardPeriod;
}

const columns = (
  groups: Selects[],
  asColumn: (select: Select, name: string) => Select,
) =>
  groups
    .flatMap(selects => Object.entries(selects ?? {}))
    .flatMap(([name, select]) => (select ? [asColumn(select, name)] : []));

const asValue = (select: Select, name: string) =>
  sql`(${select}) as ${sql.id(name)}`;

const asAmountsByDay = (select: Select, name: string) => sql`(
  select json_object_agg(day, total)
  from (
    select day, sum(amount) as total from (${select}) amounts (day, amount) group by day
  ) totals) as ${sql.id(name)}`;

const asStep = (select: Select, name: string) =>
  sql`exists (select from (${select}) step) as ${sql.id(`${name}Done`)}`;

export function selectEngagedIds(
  scope: CallerScope,
  gauges: Gauges[],
  days: {from: string; to: string},
) {
  const selects = gauges.flatMap(each => each.engaged?.(scope, days) ?? []);
  return sql.join([sql`select null::uuid`, ...selects], sql` union all `);
}

const selectRow = (selected: Select[]) =>
  sql<Row>`select ${sql.join(selected)}`;

async function readRow({db}: CallerScope, selected: Select[]) {
  const {rows} = await selectRow(selected).execute(db);
  return rows[0]!;
}

function collectFigures<Name extends string>(
  figures: Record<Name, unknown>,
  getValue: (name: string) => unknown,
) {
  const values = {} as Record<Name, number>;
  for (const name in figures) {
    values[name] = Number(getValue(name) ?? 0);
  }
  return values;
}

/** The dashboard's figures of one domain, for any range of days. */
export async function readPeriodFigures(
  scope: CallerScope,
  gauges: Gauges,
  days: {from: string; to: string},
) {
  const row = await readRow(
    scope,
    columns([gauges.figures?.(scope, days)], asValue),
  );
  return collectFigures(periodFigures, name => row[name]);
}

function compileDashboard({scope, gauges, period}: DashboardRequest) {
  const days = getPeriodRange(period, scope.today);
  // `count(distinct id)` always sorts, whereas this can hash.
  const engagedCount = sql`select count(id) from (
    select distinct id from (${selectEngagedIds(scope, gauges, days)}) ids (id)) people`;
  const query = selectRow([
    ...columns(
      gauges.map(each => each.figures?.(scope, days)),
      asValue,
    ),
    ...columns(
      gauges.map(each => each.daily?.(scope, days)),
      asAmountsByDay,
    ),
    ...columns(
      gauges.map(each => each.steps?.(scope)),
      asStep,
    ),
    asValue(engagedCount, 'engagedPeople'),
  ]).compile(scope.db);
  return {
    days,
    seriesDays: eachDay(days.from, days.to),
    // Without its syntax tree, which is far larger than the text.
    query: CompiledQuery.raw(query.sql, [...query.parameters]),
  };
}

// Caches the statement, never its result.
const getCompiledDashboard = memoizeBy(
  ({scope: {workspace, caller, today}, period}: DashboardRequest) =>
    [workspace.id, workspace.timeZone, caller.role, today, period].join(),
  compileDashboard,
);

export async function readDashboard(
  scope: CallerScope,
  gauges: Gauges[],
  period: DashboardPeriod,
): Promise<Dashboard> {
  const {days, seriesDays, query} = getCompiledDashboard({
    scope,
    gauges,
    period,
  });
  const row = (await scope.db.executeQuery<Row>(query)).rows[0]!;

  const getAmounts = (name: string) => (row[name] ?? {}) as AmountsByDay;
  const getTotal = (name: string) =>
    Object.values(getAmounts(name)).reduce((sum, amount) => sum + amount, 0);

  return {
    ...days,
    ...collectFigures(periodFigures, name => row[name]),
    ...collectFigures(dailyFigures, getTotal),
    engagedPeople: Number(row.engagedPeople),
    series: seriesDays.map(day => ({
      day,
      ...collectFigures(dailyFigures, name => getAmounts(name)[day]),
    })),
    checklist: checklistSteps
      .filter(step => `${step}Done` in row)
      .map(step => ({step, done: Boolean(row[`${step}Done`])})),
  };
}

export async function readOverview(scope: CallerScope, gauges: Gauges[]) {
  const selects = gauges.map(each => each.overview?.(scope));
  const row = await readRow(scope, columns(selects, asValue));
  const known = Object.entries(row).filter(([, value]) => value !== null);
  return Object.fromEntries(known) as Overview;
}
