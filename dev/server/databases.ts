import {existsSync} from 'node:fs';
import {userInfo} from 'node:os';
import pg from 'pg';

const DEBIAN_SOCKETS = '/var/run/postgresql';
const NO_SUCH_DATABASE = '3D000';

// Debian lets the system user in without a password only over its socket.
const socket = existsSync(`${DEBIAN_SOCKETS}/.s.PGSQL.5432`)
  ? `?host=${DEBIAN_SOCKETS}`
  : '';

export const devDatabaseUrl =
  process.env.DATABASE_URL ||
  `postgres://${userInfo().username}@localhost/hallkeep_dev${socket}`;

/** The address of another database on the same PostgreSQL server. */
export function databaseUrl(name: string) {
  const url = new URL(devDatabaseUrl);
  url.pathname = name;
  return url.href;
}

async function runAt(url: string, statement: string) {
  const client = new pg.Client({
    connectionString: url,
    connectionTimeoutMillis: 10_000,
  });
  await client.connect().catch((cause: pg.DatabaseError) => {
    throw new Error(
      `PostgreSQL is unreachable (${cause.message || cause.code}): set DATABASE_URL to an address such as postgres://user:password@localhost/hallkeep_dev.`,
      {cause: cause.code},
    );
  });
  try {
    return await client.query(statement);
  } finally {
    await client.end();
  }
}

export const administer = (statement: string) =>
  runAt(databaseUrl('postgres'), statement);

export const createDatabase = (
  name: string,
  template = 'template0',
  options = '',
) =>
  administer(
    `create database ${pg.escapeIdentifier(name)} template ${template} encoding utf8 ${options}`,
  );

export const dropDatabase = (name: string) =>
  administer(
    `drop database if exists ${pg.escapeIdentifier(name)} with (force)`,
  );

export const ensureDevDatabase = () =>
  runAt(devDatabaseUrl, 'select').catch((error: Error) => {
    if (error.cause !== NO_SUCH_DATABASE) {
      throw error;
    }
    return createDatabase(decodeURI(new URL(devDatabaseUrl).pathname.slice(1)));
  });
