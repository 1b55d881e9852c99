import {CamelCasePlugin, Kysely, PostgresDialect} from 'kysely';
import pg from 'pg';
import {withPreparedStatements} from './preparedStatements';
import type {Db} from './tables';

export interface Database {
  db: Db;
  pool: pg.Pool;
}

const {builtins} = pg.types;

// Values arrive as the API sends them. Sums of `bigint` are `numeric`, and no
// stored decimal has more digits than a number holds exactly.
const types = new pg.TypeOverrides();
types.setTypeParser(builtins.INT8, Number);
types.setTypeParser(builtins.NUMERIC, Number);
types.setTypeParser(builtins.DATE, day => day);
types.setTypeParser(builtins.TIME, time => time.slice(0, 5));
types.setTypeParser(builtins.TIMESTAMPTZ, at => new Date(at).toISOString());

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
    options: '-c TimeZone=UTC -c DateStyle=ISO -c jit=off',
    types,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    ...config,
  });
  // A dropped connection fails its own query; unheard, it would end the process.
  pool.on('error', () => {});
  pool.on('connect', client => client.on('error', () => {}));

  const db: Db = new Kysely({
    dialect: new PostgresDialect({pool: withPreparedStatements(pool)}),
    plugins: [new CamelCasePlugin()],
  });
  return {db, pool};
}
