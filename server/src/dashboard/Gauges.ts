import {sql} from 'kysely';
import type {Expression} from 'kysely';
import type {
  ChecklistStep,
  Overview,
  Permission,
  dailyFigures,
  periodFigures,
} from '@hallkeep/contract';
import type {Condition, DayRange} from '../platform/database/filters';
import type {Tables} from '../platform/database/tables';
import type {CallerScope, WorkspaceScope} from '../platform/scopes';

/** A query builder, or raw SQL for a whole `select`. */
export type Select = Expression<unknown>;
type Selects<Name extends string> = Partial<Record<Name, Select>>;
type Days = Required<DayRange>;

/**
 * What a domain adds to the dashboard. All of it is read in one statement, which
 * is compiled once a day: only `overview` may use the scope's `now` or `caller`.
 */
export interface Gauges {
  permission: Permission;
  /** Each selects one number. */
  figures?(scope: CallerScope, days: Days): Selects<keyof typeof periodFigures>;
  /** Each selects rows of a day and an amount, in that order. */
  daily?(scope: CallerScope, days: Days): Selects<keyof typeof dailyFigures>;
  /** Each selects the ids of people who took part in the period. */
  engaged?(scope: CallerScope, days: Days): Select[];
  /** A step is done once its query finds a row. */
  steps?(scope: CallerScope): Selects<ChecklistStep>;
  /** Each selects one value. */
  overview?(scope: CallerScope): Selects<keyof Overview>;
}

const selecting =
  (what: Select) =>
  (scope: WorkspaceScope, table: keyof Tables, ...conditions: Condition[]) =>
    sql`select ${what} from ${sql.table(table)} where ${sql.join(
      [sql`workspace_id = ${scope.workspace.id}`, ...conditions],
      sql` and `,
    )}`;

// The order selects the primary key. A table scan would read other workspaces' rows first.
export const rowsOf: ReturnType<typeof selecting> = (...source) =>
  sql`${selecting(sql`1`)(...source)} order by id limit 1`;
export const countRows = selecting(sql`count(*)`);
export const sumOf = (column: string) =>
  selecting(sql`sum(${sql.ref(column)})`);
export const valuesOf = (column: string) => selecting(sql.ref(column));
