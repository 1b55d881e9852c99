import {sql} from 'kysely';
import type {Expression, SelectQueryBuilder, StringReference} from 'kysely';
import {PAGE_SIZE} from '@hallkeep/contract';
import type {Page, PageRequest} from '@hallkeep/contract';
import {invalidField} from '../AppError';

/** Selected fields, each with the column behind it. Together they are unique and never null. */
type SortKey<DB, TB extends keyof DB, Row> = {
  [Field in keyof Row]?: StringReference<DB, TB> | Expression<unknown>;
};

const isScalar = (value: unknown) => typeof value !== 'object';

function readCursor(cursor: string, length: number): unknown[] {
  try {
    const key: unknown = JSON.parse(
      Buffer.from(cursor, 'base64url').toString(),
    );
    if (Array.isArray(key) && key.length === length && key.every(isScalar)) {
      return key;
    }
  } catch {
    // Refused below, like any other cursor that this list did not make.
  }
  throw invalidField(
    'cursor',
    'This cursor is not valid. Start the list again.',
  );
}

/** One page of a query by keyset, so a deep page costs what the first does. */
export async function readPage<DB, TB extends keyof DB, Row>(
  query: SelectQueryBuilder<DB, TB, Row>,
  {limit = PAGE_SIZE, cursor}: PageRequest,
  sortKey: NoInfer<SortKey<DB, TB, Row>>,
  direction: 'asc' | 'desc' = 'asc',
): Promise<Page<Row>> {
  const fields = Object.keys(sortKey) as (keyof Row)[];
  const columns = fields.map(field => {
    const column = sortKey[field];
    return typeof column === 'string' ? sql.ref(column) : sql`${column}`;
  });

  let paged = query.limit(sql.lit(limit + 1));
  for (const column of columns) {
    paged = paged.orderBy(column, direction);
  }
  if (cursor) {
    const last = sql.join(readCursor(cursor, fields.length));
    const beyond = direction === 'asc' ? '>' : '<';
    paged = paged.where(sql`(${sql.join(columns)})`, beyond, sql`(${last})`);
  }

  const rows = (await paged.execute()) as Row[];
  const items = rows.slice(0, limit);
  const last = rows.length > limit ? items.at(-1) : undefined;
  const key = last && JSON.stringify(fields.map(field => last[field]));
  return {
    items,
    nextCursor: key ? Buffer.from(key).toString('base64url') : null,
  };
}
