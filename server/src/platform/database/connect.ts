import {Kysely} from 'kysely';
import pg from 'pg';
import {SnakeCaseDialect, parseJsonColumn} from './naming';
import {withPreparedStatements} from './preparedStatements';
import type {Db} from './tables';

export interface Database {
  db: Db;
  pool: pg.Pool;
}

const SESSION_SETTINGS = [
  'TimeZone=UTC',
  'DateStyle=ISO',
  'jit=off',
  // The default of 4 models a spinning disk. It makes the planner sort a whole
  // list where an index would supply one page.
  'random_page_cost=1.1',
];

const {builtins} = pg.types;

/** `2025-05-18 02:00:00.5+00` to `2025-05-18T02:00:00.500Z`, without the cost of a Date. */
function parseUtcTimestamp(text: string) {
  const milliseconds = text.slice(20, -3).padEnd(3, '0').slice(0, 3);
  return `${text.slice(0, 10)}T${text.slice(11, 19)}.${milliseconds}Z`;
}

// Values arrive as the API sends them. Sums of `bigint` are `numeric`, and no
// stored decimal has more digits than a number holds exactly.
const types = new pg.TypeOverrides();
types.setTypeParser(builtins.INT8, Number);
types.setTypeParser(builtins.NUMERIC, Number);
types.setTypeParser(builtins.DATE, day => day);
types.setTypeParser(builtins.TIME, time => time.slice(0, 5));
types.setTypeParser(builtins.TIMESTAMPTZ, text =>
  // The `options` of a database URL can replace the session's time zone.
  text.endsWith('+00') ? parseUtcTimestamp(text) : new Date(text).toISOString(),
);
types.setTypeParser(builtins.JSON, parseJsonColumn);
types.setTypeParser(builtins.JSONB, parseJsonColumn);

export function connectDatabase(
  url: string,
  poolSize = 16,
  config?: pg.PoolConfig,
): Database {
  const pool = new pg.Pool({
    connectionString: url,
    max: poolSize,
    connectionTimeoutMillis: 15_000,
    idleTimeoutMillis: 300_000,
    options: SESSION_SETTINGS.map(setting => `-c ${setting}`).join(' '),
    types,
    pipeline: true,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    ...config,
  });
  // A dropped connection fails its own query; unheard, it would end the process.
  pool.on('error', () => {});
  pool.on('connect', client => client.on('error', () => {}));

  const db: Db = new Kysely({
    dialect: new SnakeCaseDialect({pool: withPreparedStatements(pool)}),
  });
  return {db, pool};
}
