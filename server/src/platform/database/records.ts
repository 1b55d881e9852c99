import {sql} from 'kysely';
import type {Insertable, SelectQueryBuilder, Updateable} from 'kysely';
import {inWords} from '@hallkeep/contract';
import {notFound, stale} from '../AppError';
import type {WorkspaceScope, Write} from '../scopes';
import type {Tables, TenantRecord} from './tables';

type RecordTable = {
  [Name in keyof Tables]: Tables[Name] extends TenantRecord ? Name : never;
}[keyof Tables];

const given = (values: object) =>
  Object.entries(values).filter(([, value]) => value !== undefined);

/** Throws 409 with the current record unless `expectedStatus` is unset or matches. */
export function assertExpectedStatus(
  current: {status: string},
  expectedStatus?: string,
) {
  if (expectedStatus && expectedStatus !== current.status) {
    throw stale(
      current,
      `This is now ${inWords(current.status).toLowerCase()}.`,
    );
  }
}

/**
 * The one-record reads and writes of a table. `select` shapes its rows for the
 * API and confines them to the scope, so what a caller may not see is not found.
 */
export function recordsIn<
  Table extends RecordTable,
  DB,
  TB extends keyof DB,
  Row extends {version: number},
>(
  table: Table,
  noun: string,
  select: (scope: WorkspaceScope) => SelectQueryBuilder<DB, TB, Row>,
) {
  const isRow = ({workspace}: WorkspaceScope, id: string) =>
    sql`workspace_id = ${workspace.id} and id = ${id}`;

  const get = (scope: WorkspaceScope, id: string) =>
    select(scope)
      .where(sql.ref(`${table}.id`), '=', id)
      .executeTakeFirstOrThrow(() => notFound(noun)) as Promise<Row>;

  /** Holds the record until commit, and refuses a version that is not current. */
  async function lock(tx: Write, id: string, version?: number) {
    await sql`select from ${sql.table(table)}
      where ${isRow(tx, id)} for no key update`.execute(tx.db);
    // Read apart from the lock, to see all that its last holder committed.
    const current = await get(tx, id);
    if (version !== undefined && version !== current.version) {
      throw stale(current);
    }
    return current;
  }

  async function insert(
    tx: Write,
    values: Omit<Insertable<Tables[Table]>, 'workspaceId'>,
  ) {
    const entries = given({...values, workspaceId: tx.workspace.id});
    const {rows} = await sql<{id: string}>`
      insert into ${sql.table(table)} (${sql.join(entries.map(([name]) => sql.ref(name)))})
      values (${sql.join(entries.map(([, value]) => value))})
      returning id`.execute(tx.db);
    return get(tx, rows[0]!.id);
  }

  async function update(
    tx: Write,
    id: string,
    changes: Updateable<Tables[Table]>,
  ) {
    const settings = given(changes).map(
      ([name, value]) => sql`${sql.ref(name)} = ${value}`,
    );
    if (settings.length > 0) {
      await sql`update ${sql.table(table)} set ${sql.join(settings)}
        where ${isRow(tx, id)}`.execute(tx.db);
    }
    return get(tx, id);
  }

  /** A whole PATCH that carries no rule of its own. */
  async function patch(
    tx: Write,
    id: string,
    body: Updateable<Tables[Table]> & {version: number},
  ) {
    await lock(tx, id, body.version);
    return update(tx, id, {...body, version: undefined});
  }

  async function remove(tx: Write, id: string) {
    const removed = await lock(tx, id);
    await sql`delete from ${sql.table(table)}
      where ${isRow(tx, id)}`.execute(tx.db);
    return removed;
  }

  return {select, get, lock, insert, update, patch, remove};
}
