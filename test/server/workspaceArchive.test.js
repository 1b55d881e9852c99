import {buffer} from 'node:stream/consumers';
import {strFromU8, unzipSync} from 'fflate';
import {describe, expect, test} from 'vitest';
import {archiveTables} from '../../server/src/exports/archiveTables';
import {createZipStream} from '../../server/src/exports/createZipStream';
import {MAX_ARCHIVES_PER_HOUR} from '../../server/src/exports/exportWorkspace';
import {EXPORT_PAGE_SIZE} from '../../server/src/exports/iteratePages';
import {createInvoiceFixture, insertUnits} from '../support/billing';
import {downloadBytes, downloadCsv} from '../support/exports';
import {PNG_BYTES, createImageFile} from '../support/images';
import {castBallot, createScheduledPoll, expirePoll} from '../support/polls';
import {startTestServer} from '../support/testServer';

const exemptTables = {
  alerts: 'each user’s own Inbox',
  anniversary_checkpoints: 'bookkeeping',
  audit_seals: 'keyed from APP_SECRET',
  counters: 'bookkeeping',
  file_chunks: 'written to files/',
  idempotent_replies: 'bookkeeping',
  import_previews: 'derived from an uploaded file',
  import_problems: 'derived from an uploaded file',
  join_codes: 'secrets',
  poll_secrets: 'secrets',
  signing_links: 'secrets',
  tenant_record: 'an empty template',
  threads: 'derived from messages',
};

const server = await startTestServer();

async function downloadArchive({owner}) {
  const entries = unzipSync(
    await downloadBytes(owner, '/exports/workspace.zip'),
  );
  return {
    entries,
    text: Object.values(entries)
      .map(bytes => strFromU8(bytes))
      .join('\n'),
    getRecords: table =>
      strFromU8(entries[`records/${table}.jsonl`])
        .split('\n')
        .filter(Boolean)
        .map(line => JSON.parse(line)),
  };
}

test('every tenant table is archived or has a stated exemption', async () => {
  const tables =
    await server.sql(`select table_name::text as name from information_schema.columns
    where table_schema = 'public' and column_name = 'workspace_id'`);
  expect(tables.map(({name}) => name).sort()).toEqual(
    [...Object.keys(archiveTables), ...Object.keys(exemptTables)].sort(),
  );
});

describe('an archive', async () => {
  const otherWorkspace = await createInvoiceFixture(server);
  const office = await createInvoiceFixture(server);
  await insertUnits(office, EXPORT_PAGE_SIZE);
  const photoBytes = Buffer.concat([PNG_BYTES, Buffer.alloc(600_000, 'x')]);
  const photo = await office.owner.post(
    '/images',
    {fileName: '../Café:1.png'},
    {file: createImageFile(photoBytes)},
  );
  await office.owner.post('/join-code');
  const archive = await downloadArchive(office);

  test('holds every row of a table that has several pages', () => {
    const labels = archive.getRecords('units').map(({label}) => label);
    expect(new Set(labels).size).toBe(EXPORT_PAGE_SIZE + 1);
  });

  test('holds each file whole, under a safe name', () => {
    const bytes = archive.entries[`files/${photo.id}-.._Café_1.png`];
    expect(photoBytes.equals(bytes)).toBe(true);
  });

  test('holds the lists as they are exported', async () => {
    expect(Buffer.from(archive.entries['lists/invoices.csv']).toString()).toBe(
      await downloadCsv(office.owner, 'invoices'),
    );
  });

  test('names the users behind its memberships', () => {
    expect(archive.getRecords('memberships')).toMatchObject([
      {user_id: office.owner.userId, email: office.owner.email},
    ]);
  });

  test('holds nothing of another workspace', () => {
    expect(archive.text.includes(otherWorkspace.id)).toBe(false);
  });

  test('omits the join code, also from the audit log', async () => {
    const [{code}] = await server.sql(
      'select code from join_codes where workspace_id = $1',
      office.id,
    );
    expect(archive.text.includes(code)).toBe(false);
  });

  test('is audited before it is sent', () => {
    expect(archive.getRecords('audit_entries').at(-1)).toMatchObject({
      action: 'export',
      actor_id: office.owner.userId,
      after: {name: 'workspace-2025-05-18.zip'},
    });
  });
});

describe('an archive with polls', async () => {
  const office = await server.openOffice('org');
  const member = await office.hire('member', {});
  const closedAnonymous = await createScheduledPoll(office);
  const closedNamed = await createScheduledPoll(office, {anonymous: false});
  const openNamed = await createScheduledPoll(office, {anonymous: false});
  for (const poll of [closedAnonymous, closedNamed, openNamed]) {
    await castBallot(member, poll, 0);
  }
  await expirePoll(server, closedAnonymous);
  await expirePoll(server, closedNamed);
  const archive = await downloadArchive(office);

  test('holds ballots of closed, named polls only', () => {
    expect(archive.getRecords('ballots')).toMatchObject([
      {poll_id: closedNamed.id},
    ]);
  });

  test('holds only the turnout of an open poll', () => {
    const tally = archive
      .getRecords('poll_tallies')
      .find(row => row.poll_id === openNamed.id);
    expect(
      Object.keys(tally)
        .filter(name => tally[name] !== null)
        .sort(),
    ).toEqual(['poll_id', 'voted', 'workspace_id']);
  });
});

test('downloads are limited per hour', async () => {
  const office = await server.openOffice('org');
  await downloadArchive(office);
  await server.sql(
    'update rate_limits set used = $1 where key = $2',
    MAX_ARCHIVES_PER_HOUR,
    `archive ${office.id}`,
  );
  await expect(
    office.owner.get('/exports/workspace.zip'),
  ).rejects.toMatchObject({status: 429});
});

test('an entry that fails aborts the zip stream', async () => {
  async function* readChunks() {
    yield 'first page';
    throw new Error('Connection terminated');
  }
  const stream = createZipStream(
    [{path: 'a.txt', compress: true, readChunks}],
    new Date(),
  );
  await expect(buffer(stream)).rejects.toThrow('Connection terminated');
});
