import {sql} from 'kysely';
import type {Write} from '../scopes';
import type {Tables} from './tables';

/**
 * Inserts `records`, or overwrites those whose id exists, in one statement.
 * `columnTypes` maps each written property to its SQL type.
 */
export async function upsertRecords<Values extends {id: string}>(
  tx: Write,
  table: keyof Tables,
  columnTypes: {[Name in keyof Values]?: string},
  records: Values[],
) {
  const definitions = Object.entries(columnTypes).map(([name, type]) =>
    sql.raw(`"${name}" ${type}`),
  );
  const names = Object.keys(columnTypes);
  const assignments = names.map(
    name => sql`${sql.ref(name)} = excluded.${sql.ref(name)}`,
  );
  await sql`
    insert into ${sql.table(table)} (workspace_id, id, ${sql.join(names.map(sql.ref))})
    select ${tx.workspace.id}, *
    from json_to_recordset(${JSON.stringify(records)}) as (id uuid, ${sql.join(definitions)})
    on conflict (workspace_id, id) do update set ${sql.join(assignments)}`.execute(
    tx.db,
  );
}
