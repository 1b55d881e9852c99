import {expect, test} from 'vitest';
import {
  recordHeartbeats,
  unlockAbandonedJobs,
} from '../../server/src/platform/jobs/unlockAbandonedJobs';
import {lockTable} from '../support/locks';
import {startTestServer} from '../support/testServer';
import {unique} from '../support/unique';

const JOBS_TABLE = 'graphile_worker._private_jobs';

const server = await startTestServer();
const {db} = server.database;
const {owner} = await server.openOffice('business');

async function queueInvitation() {
  const email = `${unique('invited')}@example.com`;
  await owner.post('/memberships', {email, role: 'staff'});
  return email;
}

/** Queues a mail whose job `poolId` locked `lockAge` ago. */
async function queueLockedInvitation(poolId, lockAge) {
  const email = await queueInvitation();
  await server.sql(
    `update ${JOBS_TABLE} set locked_by = $1, locked_at = now() - $2::interval
     where locked_by is null`,
    poolId,
    lockAge,
  );
  return email;
}

async function countMailsAfterRecovery(email) {
  await unlockAbandonedJobs(db);
  await server.drainJobs();
  return server.mailbox.to(email).length;
}

test('the job of a pool without a heartbeat runs again', async () => {
  const email = await queueLockedInvitation('killed', '1 minute');
  expect(await countMailsAfterRecovery(email)).toBe(1);
});

test('the job of a pool whose heartbeat has expired runs again', async () => {
  const email = await queueLockedInvitation('expired', '1 hour');
  await server.sql(
    "insert into job_heartbeats values ('expired', now() - interval '1 minute')",
  );
  expect(await countMailsAfterRecovery(email)).toBe(1);
});

test('a long job stays locked while its pool has a heartbeat', async () => {
  const email = await queueLockedInvitation('running', '1 hour');
  await recordHeartbeats(db, ['running']);
  expect(await countMailsAfterRecovery(email)).toBe(0);
});

test('a job stays locked before its first heartbeat is due', async () => {
  const email = await queueLockedInvitation('starting', '1 second');
  expect(await countMailsAfterRecovery(email)).toBe(0);
});

test('the queue keeps working after it loses a connection', async () => {
  await server.startJobs();
  const lock = await lockTable(server, JOBS_TABLE);
  await lock.disconnectBlockedWrite();
  await lock.release();
  const email = await queueInvitation();
  await expect
    .poll(() => server.mailbox.to(email), {timeout: 30_000})
    .toHaveLength(1);
});
