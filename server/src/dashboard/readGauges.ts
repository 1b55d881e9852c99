import {sql} from 'kysely';
import {
  checklistSteps,
  dailyFigures,
  eachDay,
  getPeriodRange,
  periodFigures,
} from '@hallkeep/contract';
import type {Dashboard, DashboardPeriod, Overview} from '@hallkeep/contract';
import type {CallerScope} from '../platform/scopes';
import type {Gauges, Select} from './Gauges';

type Selects = Partial<Record<string, Select>> | undefined;
type AmountsByDay = [day: string, amount: number][];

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
  select json_agg(json_build_array(day, total))
  from (
    select day, sum(amount) as total from (${select}) amounts (day, amount) group by day
  ) totals) as ${sql.id(name)}`;

const asStep = (select: Select, name: string) =>
  sql`exists (${select}) as ${sql.id(`${name}Done`)}`;

export function selectEngagedIds(
  scope: CallerScope,
  gauges: Gauges[],
  days: {from: string; to: string},
) {
  const selects = gauges.flatMap(each => each.engaged?.(scope, days) ?? []);
  return sql.join([sql`select null::uuid`, ...selects], sql` union all `);
}

async function readRow({db}: CallerScope, selected: Select[]) {
  const {rows} = await sql<Record<string, unknown>>`
    select ${sql.join(selected)}`.execute(db);
  return rows[0]!;
}

const numbersFor = <Name extends string>(
  figures: Record<Name, unknown>,
  valueOf: (name: string) => unknown,
) =>
  Object.fromEntries(
    Object.keys(figures).map(name => [name, valueOf(name) ?? 0]),
  ) as Record<Name, number>;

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
  return numbersFor(periodFigures, name => row[name]);
}

export async function readDashboard(
  scope: CallerScope,
  gauges: Gauges[],
  period: DashboardPeriod,
): Promise<Dashboard> {
  const days = getPeriodRange(period, scope.today);
  // `count(distinct id)` always sorts, whereas this can hash.
  const engagedCount = sql`select count(id) from (
    select distinct id from (${selectEngagedIds(scope, gauges, days)}) ids (id)) people`;
  const row = await readRow(scope, [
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
  ]);

  const total = (name: string, onlyDay?: string) =>
    ((row[name] ?? []) as AmountsByDay)
      .filter(([day]) => !onlyDay || day === onlyDay)
      .reduce((sum, [, amount]) => sum + amount, 0);

  return {
    ...days,
    ...numbersFor(periodFigures, name => row[name]),
    ...numbersFor(dailyFigures, total),
    engagedPeople: Number(row.engagedPeople),
    series: eachDay(days.from, days.to).map(day => ({
      day,
      ...numbersFor(dailyFigures, name => total(name, day)),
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
