import {readFile, readdir} from 'node:fs/promises';
import {basename} from 'node:path';
import {Kysely, Migrator, PostgresDialect, sql} from 'kysely';
import type {Migration} from 'kysely';
import {migrateJobs} from '../jobs/runner';
import {serverPath} from '../paths';
import type {Database} from './connect';

const migrationFrom = (file: string): Migration => ({
  async up(db) {
    const statements = await readFile(serverPath('migrations', file), 'utf8');
    await sql.raw(statements).execute(db);
  },
});

async function getMigrations() {
  const files = await readdir(serverPath('migrations'));
  return Object.fromEntries(
    files.map(file => [basename(file, '.sql'), migrationFrom(file)]),
  );
}

/** Brings the schema up to date. Servers that start together take turns. */
export async function migrate({pool}: Database) {
  const turn = await pool.connect();
  try {
    await turn.query("select pg_advisory_lock(hashtext('hallkeep.migrate'))");
    await migrateJobs(pool);
    const {error} = await new Migrator({
      db: new Kysely({dialect: new PostgresDialect({pool})}),
      provider: {getMigrations},
    }).migrateToLatest();
    if (error) {
      throw error;
    }
  } finally {
    // Closing the connection frees the lock.
    turn.release(true);
  }
}
