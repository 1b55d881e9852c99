import {sql} from 'kysely';
import type {SelectQueryBuilder} from 'kysely';
import type {Scope} from '../platform/scopes';
import type {JsonBatch} from './batches';

/**
 * Loads `fields` of the query's rows as JSON text. Only the worker thread parses
 * it, which spares the main thread the time and memory of an object for each row.
 */
export async function loadAsBatch<
  DB,
  TB extends keyof DB,
  Row,
  Field extends keyof Row & string,
>({db}: Scope, query: SelectQueryBuilder<DB, TB, Row>, fields: Field[]) {
  const columns = fields.map(
    field => sql`${sql.ref(field)} as ${sql.raw(`"${field}"`)}`,
  );
  const {rows} = await sql<{batch: JsonBatch<Pick<Row, Field>>}>`
    select array_to_json(array(
      select item from (select ${sql.join(columns)} from ${query} source) item))::text as batch
  `.execute(db);
  return rows[0]!.batch;
}
