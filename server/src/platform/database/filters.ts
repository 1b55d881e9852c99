import {sql} from 'kysely';
import type {Expression, RawBuilder} from 'kysely';
import {resolveRangeEnd, resolveRangeStart} from '@hallkeep/contract';
import type {WorkspaceScope} from '../scopes';
import type {Tables} from './tables';

// Conditions for `.where()`. Each lets everything through when its filter is unset.
export type Condition = RawBuilder<boolean>;
type Column = string | Expression<unknown>;

const MAX_SEARCH_WORDS = 6;
export const TRIGRAM_LENGTH = 3;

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
// As a subquery, it is evaluated once instead of for each row.
const selectLikePattern = (word: string) =>
  sql`(select '%' || regexp_replace(searchable(${word}::text), '[%_\\\\]', '\\\\\\&', 'g') || '%')`;

// A trigram index returns every row for a shorter word, so `strpos` bypasses it.
const containsWord = (searchText: Column, word: string) =>
  word.length < TRIGRAM_LENGTH
    ? sql`strpos(${refTo(searchText)}, (select searchable(${word}::text))) > 0`
    : sql`${refTo(searchText)} like ${selectLikePattern(word)}`;

/** `matches` for the result of `searchable()`, which large tables store in `search_text`. */
export function matchesSearchText(
  search: string | undefined,
  searchText: Column,
) {
  if (!search) {
    return always;
  }
  const words = search.split(/\s+/, MAX_SEARCH_WORDS);
  const conditions = words.map(word => containsWord(searchText, word));
  return sql<boolean>`(${sql.join(conditions, sql` and `)})`;
}

/**
 * Every word of the search occurs in the columns, whatever its case or accents.
 * A trigram index on `searchable()` of the same columns serves it.
 */
export const matches = (search: string | undefined, ...columns: Column[]) =>
  matchesSearchText(search, sql`searchable(${sql.join(columns.map(refTo))})`);

/** A word after a space starts with `prefix`. A trigram index serves this even for one character. */
export const matchesWordPrefix = (
  prefix: string,
  searchText: Column,
): Condition =>
  sql`${refTo(searchText)} like ${selectLikePattern(` ${prefix}`)}`;

export const selectIds = (
  {workspace}: WorkspaceScope,
  table: keyof Tables,
  condition: Condition,
) => sql`select id from ${sql.table(table)}
  where workspace_id = ${workspace.id} and ${condition}`;

/** `idColumn` references a row of `table` that meets `condition`. Indexable inside an OR, unlike `in`. */
export const referencesMatchingRow = (
  scope: WorkspaceScope,
  idColumn: Column,
  table: keyof Tables,
  condition: Condition,
): Condition =>
  sql`${refTo(idColumn)} = any(array(${selectIds(scope, table, condition)}))`;

export const isMember = ({caller}: WorkspaceScope) => caller?.role === 'member';

/** Confines a member to the rows whose column names their own Person. */
export const ownedByCaller = (scope: WorkspaceScope, personColumn: Column) =>
  isMember(scope) ? equals(personColumn, scope.caller?.personId) : always;

/** Selects `column` for the office and null for a member. */
export const hideFromMembers = <T>(scope: WorkspaceScope, column: Column) =>
  sql<T | null>`${isMember(scope) ? sql`null` : refTo(column)}`;
