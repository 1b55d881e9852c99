import type {PostgresPool, PostgresPoolClient} from 'kysely';
import type pg from 'pg';

// Each prepared statement costs memory on every connection that has run it.
const MAX_STATEMENTS = 1000;
const MAX_PARAMETERS = 100;

/** Names each statement, so that a connection parses and plans it only once. */
export function withPreparedStatements(pool: pg.Pool): PostgresPool {
  const names = new Map<string, string>();

  function nameOf(text: string, {length}: unknown[]) {
    const worthPreparing = length > 0 && length <= MAX_PARAMETERS;
    if (worthPreparing && !names.has(text) && names.size < MAX_STATEMENTS) {
      names.set(text, `s${names.size}`);
    }
    return names.get(text);
  }

  return {
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect();
      const query = (text: string, values: unknown[]): unknown =>
        client.query({name: nameOf(text, values), text, values});
      return {
        query: query as PostgresPoolClient['query'],
        release: (broken?: boolean) => client.release(broken),
      };
    },
  };
}
