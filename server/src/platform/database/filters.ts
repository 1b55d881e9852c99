import {sql} from 'kysely';
import type {Expression, RawBuilder} from 'kysely';
import {resolveRangeEnd, resolveRangeStart} from '@hallkeep/contract';
import type {WorkspaceScope} from '../scopes';
import type {Tables} from './tables';

// Conditions for `.where()`. Each lets everything through when its filter is unset.
export type Condition = RawBuilder<boolean>;
export type Column = string | Expression<unknown>;

export const always: Condition = sql`true`;

export const toExpression = (column: Column) =>
  typeof column === 'string' ? sql.ref(column) : column;

const compares = (column: Column, operator: string, value: unknown) =>
  value === undefined
    ? always
    : sql<boolean>`(${toExpression(column)}) ${sql.raw(operator)} ${value}`;

export function equals(column: Column, value: unknown): Condition {
  if (typeof value !== 'boolean') {
    return compares(column, '=', value);
  }
  // Without a parameter, a cached plan can use a partial index, and `exists` can become a join.
  return value
    ? sql`(${toExpression(column)})`
    : sql`(not (${toExpression(column)}))`;
}

/**
 * `equals` for a validated enum value. Each value gets its own cached plan: a
 * generic plan that suits the common value scans the whole table for a rare one.
 */
export const equalsEnum = (column: Column, value?: string): Condition =>
  equals(column, value && sql.lit(value));

/** One parameter however long the list, unlike `in`. */
export const amongIds = (column: Column, ids?: readonly string[]): Condition =>
  ids ? sql`${toExpression(column)} = any(${ids}::uuid[])` : always;

export interface DayRange {
  from?: string;
  to?: string;
}

/** A `date` column falls on these days, both included. */
export const onDays = (column: Column, {from, to}: DayRange): Condition =>
  sql`(${compares(column, '>=', from)} and ${compares(column, '<=', to)})`;

/** A `timestamptz` column falls on these days in the workspace's time zone. A bound may be an instant. */
export function duringDays(
  {workspace: {timeZone}}: WorkspaceScope,
  column: Column,
  {from, to}: DayRange,
): Condition {
  const start = from && resolveRangeStart(from, timeZone);
  const end = to && resolveRangeEnd(to, timeZone);
  return sql`(${compares(column, '>=', start)} and ${compares(column, '<=', end)})`;
}

/**
 * `exists (select from source)` with one index lookup for each outer row. Outside
 * a join, the planner may answer `exists` by hashing every workspace's rows.
 */
export const hasRowIn = (source: Expression<unknown>): Condition =>
  sql`((select true from ${source} limit 1) is not null)`;

export const selectIds = (
  {workspace}: WorkspaceScope,
  table: keyof Tables,
  condition: Condition,
) => sql`select id from ${sql.table(table)}
  where workspace_id = ${workspace.id} and ${condition}`;

export const isMember = ({caller}: WorkspaceScope) => caller?.role === 'member';

/** Confines a member to the rows whose column names their own Person. */
export const ownedByCaller = (scope: WorkspaceScope, personColumn: Column) =>
  isMember(scope) ? equals(personColumn, scope.caller?.personId) : always;

/** Selects `column` for the office and null for a member. */
export const hideFromMembers = <T>(scope: WorkspaceScope, column: Column) =>
  sql<T | null>`${isMember(scope) ? sql`null` : toExpression(column)}`;
