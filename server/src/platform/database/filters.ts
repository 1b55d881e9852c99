import {sql} from 'kysely';
import type {Expression, RawBuilder} from 'kysely';
import {resolveRangeEnd, resolveRangeStart} from '@hallkeep/contract';
import type {WorkspaceScope} from '../scopes';
import type {Tables} from './tables';

// Conditions for `.where()`. Each lets everything through when its filter is unset.
export type Condition = RawBuilder<boolean>;
type Column = string | Expression<unknown>;

const MAX_SEARCH_WORDS = 6;

export const always: Condition = sql`true`;

const refTo = (column: Column) =>
  typeof column === 'string' ? sql.ref(column) : column;

const compares = (column: Column, operator: string, value: unknown) =>
  value === undefined
    ? always
    : sql<boolean>`(${refTo(column)}) ${sql.raw(operator)} ${
        // A literal flag lets a cached plan use a partial index.
        typeof value === 'boolean' ? sql.lit(value) : value
      }`;

export const equals = (column: Column, value: unknown): Condition =>
  compares(column, '=', value);

/**
 * `equals` for a validated enum value. Each value gets its own cached plan: a
 * generic plan that suits the common value scans the whole table for a rare one.
 */
export const equalsEnum = (column: Column, value?: string): Condition =>
  equals(column, value && sql.lit(value));

/** One parameter however long the list, unlike `in`. */
export const amongIds = (column: Column, ids?: readonly string[]): Condition =>
  ids ? sql`${refTo(column)} = any(${ids}::uuid[])` : always;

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

// Escaped after folding, which turns some look-alike characters into wildcards.
const containing = (word: string) =>
  sql`'%' || regexp_replace(searchable(${word}::text), '[%_\\\\]', '\\\\\\&', 'g') || '%'`;

/**
 * Every word of the search occurs in the columns, whatever its case or accents.
 * A trigram index on `searchable()` of the same columns serves it.
 */
export function matches(search: string | undefined, ...columns: Column[]) {
  if (!search) {
    return always;
  }
  const text = sql`searchable(${sql.join(columns.map(refTo))})`;
  const words = search.split(/\s+/, MAX_SEARCH_WORDS);
  const found = words.map(word => sql`${text} like ${containing(word)}`);
  return sql<boolean>`(${sql.join(found, sql` and `)})`;
}

/** A word after a space starts with `prefix`. A trigram index serves this even for one character. */
export const matchesWordPrefix = (
  prefix: string,
  ...columns: Column[]
): Condition =>
  sql`searchable(${sql.join(columns.map(refTo))}) like ${containing(` ${prefix}`)}`;

/** `idColumn` references a row of `table` that meets `condition`. Indexable inside an OR, unlike `in`. */
export const referencesMatchingRow = (
  {workspace}: WorkspaceScope,
  idColumn: Column,
  table: keyof Tables,
  condition: Condition,
): Condition => sql`${refTo(idColumn)} = any(array(
  select id from ${sql.table(table)}
  where workspace_id = ${workspace.id} and ${condition}))`;

export const isMember = ({caller}: WorkspaceScope) => caller?.role === 'member';

/** Confines a member to the rows whose column names their own Person. */
export const ownedByCaller = (scope: WorkspaceScope, personColumn: Column) =>
  isMember(scope) ? equals(personColumn, scope.caller?.personId) : always;

/** Selects `column` for the office and null for a member. */
export const hideFromMembers = <T>(scope: WorkspaceScope, column: Column) =>
  sql<T | null>`${isMember(scope) ? sql`null` : refTo(column)}`;
