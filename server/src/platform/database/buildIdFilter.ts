import {sql} from 'kysely';
import type {Expression} from 'kysely';
import type {Scope} from '../scopes';
import {amongIds} from './filters';
import type {Condition} from './filters';

export const MAX_INDEXED_IDS = 100;

/**
 * Matches a row if any of the columns holds an id that its subquery selects.
 * The ids are probed first, because the planner cannot estimate their number.
 * A few are fastest through the column's index. With many, a scan in list order
 * fills a page sooner than sorting all of their rows.
 */
export async function buildIdFilter(
  {db}: Scope,
  subqueriesByColumn: Record<string, Expression<unknown>>,
): Promise<Condition> {
  const entries = Object.entries(subqueriesByColumn);
  const probes = entries.map(
    ([, subquery]) =>
      sql`array(${subquery} limit ${sql.lit(MAX_INDEXED_IDS + 1)})`,
  );
  const {rows} = await sql<{idLists: string[][]}>`
    select json_build_array(${sql.join(probes)}) as id_lists`.execute(db);

  const conditions = entries.flatMap(([column, subquery], index) => {
    const ids = rows[0]!.idLists[index]!;
    if (ids.length > MAX_INDEXED_IDS) {
      // `is true` prevents a join, and `distinct` keeps the subquery small enough to hash.
      return sql`(${sql.ref(column)} in (select distinct * from (${subquery}) ids)) is true`;
    }
    return ids.length > 0 ? amongIds(column, ids) : [];
  });
  return sql`(${sql.join([sql`false`, ...conditions], sql` or `)})`;
}
