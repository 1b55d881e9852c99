import type {Settings} from '../settings';
import {connectDatabase} from './connect';
import {migrate} from './migrate';

// Releases the locks of a server that lost power or its network.
const IDLE_TRANSACTION_TIMEOUT_MS = 120_000;

/** Migrates without timeouts, then opens the pool for requests and jobs. */
export async function openDatabase(settings: Settings) {
  const migrationDatabase = connectDatabase(settings.DATABASE_URL);
  await migrate(migrationDatabase).finally(() => migrationDatabase.pool.end());

  return connectDatabase(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE, {
    statement_timeout: settings.STATEMENT_TIMEOUT_SECONDS * 1000,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
  });
}
