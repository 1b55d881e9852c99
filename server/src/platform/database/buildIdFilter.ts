import {sql} from 'kysely';
import type {Expression} from 'kysely';
import type {Scope} from '../scopes';
import {amongIds, hasRowIn} from './filters';
import type {Condition} from './filters';

export const MAX_INDEXED_IDS = 100;
export const MAX_LOADED_IDS = 2000;

function buildIdCondition(
  column: string,
  subquery: Expression<unknown>,
  loadedIds: string[],
): Condition {
  if (loadedIds.length > MAX_LOADED_IDS) {
    return hasRowIn(
      sql`(${subquery}) matched (matched_id) where matched_id = ${sql.ref(column)}`,
    );
  }
  if (loadedIds.length > MAX_INDEXED_IDS) {
    // `is true` makes this a hash lookup instead of a join.
    return sql`(${sql.ref(column)} in (select unnest(${loadedIds}::uuid[]))) is true`;
  }
  return loadedIds.length > 0 ? amongIds(column, loadedIds) : sql`false`;
}

/**
 * Matches a row if any of the columns holds an id that its subquery selects.
 * The ids are loaded first, because the planner cannot estimate their number.
 * A few are fastest through the column's index. With many, a scan in list order
 * fills a page sooner than sorting all of their rows.
 */
export async function buildIdFilter(
  {db}: Scope,
  subqueriesByColumn: Record<string, Expression<unknown>>,
): Promise<Condition> {
  const entries = Object.entries(subqueriesByColumn);
  const idArrays = entries.map(
    ([, subquery]) =>
      sql`array(${subquery} limit ${sql.lit(MAX_LOADED_IDS + 1)})`,
  );
  const {rows} = await sql<{idLists: string[][]}>`
    select json_build_array(${sql.join(idArrays)}) as id_lists`.execute(db);

  const conditions = entries.map(([column, subquery], index) =>
    buildIdCondition(column, subquery, rows[0]!.idLists[index]!),
  );
  return sql`(${sql.join(conditions, sql` or `)})`;
}
