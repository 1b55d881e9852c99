import {randomBytes} from 'node:crypto';
import {
  administer,
  createDatabase,
  databaseUrl,
  dropDatabase,
} from '../../dev/server/databases';
import {connectDatabase} from '../../server/src/platform/database/connect';
import {migrate} from '../../server/src/platform/database/migrate';

async function dropWithCopies(template) {
  const {rows} = await administer(
    `select datname from pg_database where starts_with(datname, '${template}')`,
  );
  await Promise.all(rows.slice(0, 10).map(row => dropDatabase(row.datname)));
  return rows.length > 10 && dropWithCopies(template);
}

/** Migrates once a run; each test file then takes a copy. */
export default async function setup(project) {
  const template = `hallkeep_test_${randomBytes(4).toString('hex')}`;
  await createDatabase(template);
  const database = connectDatabase(databaseUrl(template));
  try {
    await migrate(database).finally(() => database.pool.end());
  } catch (error) {
    await dropDatabase(template);
    throw error;
  }
  project.provide('template', template);
  return () => dropWithCopies(template);
}
