import type {PostgresPool, PostgresPoolClient} from 'kysely';
import type pg from 'pg';
import {toCamelCase} from './naming';
import {CUSTOM_PLAN_COMMENT, PIPELINED_COMMENT} from './statementHints';

// Each prepared statement costs memory in its connection's backend.
export const MAX_STATEMENTS_PER_CONNECTION = 500;
const MAX_PARAMETERS = 100;

const isWorthPreparing = (text: string, parameterCount: number) =>
  parameterCount > 0 &&
  parameterCount <= MAX_PARAMETERS &&
  !text.includes(CUSTOM_PLAN_COMMENT);

function buildRows({fields, rows}: pg.QueryArrayResult) {
  const keys = fields.map(({name}) => toCamelCase(name));
  return rows.map(values => {
    const row: Record<string, unknown> = {};
    keys.forEach((key, index) => {
      row[key] = values[index];
    });
    return row;
  });
}

// With the promise form of `query`, every result survives until a major garbage collection.
const runQuery = (client: pg.PoolClient, config: pg.QueryArrayConfig) =>
  new Promise<pg.QueryArrayResult>((resolve, reject) =>
    client.query(config, (error, result) =>
      error ? reject(error) : resolve(result),
    ),
  );

function wrapClient(client: pg.PoolClient): PostgresPoolClient {
  const statementNames = new Map<string, string>();
  const pipelinedResults: Promise<unknown>[] = [];

  function getStatementName(text: string, {length}: unknown[]) {
    if (!statementNames.has(text) && isWorthPreparing(text, length)) {
      statementNames.set(text, `s${statementNames.size}`);
    }
    return statementNames.get(text);
  }

  async function query(text: string, values: unknown[]) {
    const name = getStatementName(text, values);
    const pendingResult = runQuery(client, {
      name,
      text,
      values,
      rowMode: 'array',
    });
    if (text.includes(PIPELINED_COMMENT)) {
      pipelinedResults.push(pendingResult);
      // The next statement reports the error.
      pendingResult.catch(() => {});
      return {rows: []};
    }
    const [result] = await Promise.all([
      pendingResult,
      ...pipelinedResults.splice(0),
    ]);
    const {command, rowCount} = result;
    return {command, rowCount, rows: buildRows(result)};
  }

  return {
    // Kysely's other overload takes a cursor, which this pool is not given.
    query: query as unknown as PostgresPoolClient['query'],
    // A full connection is closed, so rare statements never displace frequent ones.
    release: (isBroken?: boolean) =>
      client.release(
        isBroken || statementNames.size >= MAX_STATEMENTS_PER_CONNECTION,
      ),
  };
}

/**
 * Adapts `pool` for Kysely. Each statement is named, so that a connection parses
 * and plans it only once, and its rows get camelCase keys.
 */
export function withPreparedStatements(pool: pg.Pool): PostgresPool {
  const wrappers = new WeakMap<pg.PoolClient, PostgresPoolClient>();
  return {
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect();
      const wrapper = wrappers.get(client) ?? wrapClient(client);
      wrappers.set(client, wrapper);
      return wrapper;
    },
  };
}
