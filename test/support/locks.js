import {expect, onTestFinished} from 'vitest';

/** Blocks writes to `table` until `release` is called or the test ends. */
export async function lockTable(server, table) {
  const connection = await server.database.pool.connect();
  onTestFinished(() => connection.release(true));
  await connection.query(`begin; lock table ${table} in share mode`);

  const listBlocked = () =>
    server.sql(
      'select pid from pg_stat_activity where $1 = any(pg_blocking_pids(pid))',
      connection.processID,
    );
  const waitForBlockedWrite = () =>
    expect.poll(listBlocked, {timeout: 30_000}).not.toEqual([]);

  return {
    waitForBlockedWrite,
    release: () => connection.query('rollback'),
    async disconnectBlockedWrite() {
      await waitForBlockedWrite();
      const [{pid}] = await listBlocked();
      await server.sql('select pg_terminate_backend($1, 10000)', pid);
    },
  };
}
