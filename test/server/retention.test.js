import {expect, test} from 'vitest';
import {pruneJob} from '../../server/src/retention/jobs';
import {uploadDocument} from '../support/documents';
import {uploadImageAs} from '../support/images';
import {uploadImport} from '../support/imports';
import {createPostAs} from '../support/posts';
import {startTestServer} from '../support/testServer';

const server = await startTestServer();

async function pruneAfter(duration) {
  server.clock.advance(duration);
  await pruneJob.run(server.services);
}

const listRows = (table, column, value) =>
  server.sql(`select * from ${table} where ${column} = $1`, value);

const listFiles = ({id}) => listRows('files', 'workspace_id', id);

const uploadPeople = ({owner}) =>
  uploadImport(owner, 'people', ['Name,Phone', 'Ana,0123456789']);

test('a code is deleted once it has expired', async () => {
  const email = 'code@example.com';
  await server.anonymous.post('/auth/otp/request', {email});
  await pruneAfter({minutes: 9});
  expect(await listRows('one_time_codes', 'email', email)).toHaveLength(1);
  await pruneAfter({minutes: 2});
  expect(await listRows('one_time_codes', 'email', email)).toEqual([]);
});

test('expired rate limits are deleted, beyond the first batch', async () => {
  await server.sql(
    'insert into rate_limits select n, -1, $1 from generate_series(1, 5001) n',
    server.clock.now(),
  );
  await pruneAfter({seconds: 1});
  expect(await listRows('rate_limits', 'used', -1)).toEqual([]);
});

test('a session is deleted after 60 idle days', async () => {
  const {userId} = await server.signIn();
  await pruneAfter({days: 59});
  expect(await listRows('sessions', 'user_id', userId)).toHaveLength(1);
  await pruneAfter({days: 2});
  expect(await listRows('sessions', 'user_id', userId)).toEqual([]);
});

test('an active session loses only its oldest tokens', async () => {
  const {client, userId} = await server.signIn();
  let {tokens} = client;
  for (let count = 0; count < 3; count++) {
    await pruneAfter({days: 50});
    tokens = await server.anonymous.post('/auth/refresh', tokens);
  }
  const [{id}] = await listRows('sessions', 'user_id', userId);
  const rows = await listRows('session_tokens', 'session_id', id);
  expect(rows.map(({generation}) => generation).sort()).toEqual([2, 3, 4]);
});

test('an idempotency key is deleted after 30 days', async () => {
  const {owner} = await server.openOffice('property');
  await owner.post(
    '/units',
    {label: 'A-1'},
    {headers: {'idempotency-key': 'unit'}},
  );
  await pruneAfter({days: 29});
  expect(await listRows('idempotent_replies', 'key', 'unit')).toHaveLength(1);
  await pruneAfter({days: 2});
  expect(await listRows('idempotent_replies', 'key', 'unit')).toEqual([]);
});

test('an unattached upload is deleted after 48 hours', async () => {
  const office = await server.openOffice('property');
  await uploadImageAs(office.owner);
  await pruneAfter({hours: 47});
  expect(await listFiles(office)).toHaveLength(1);
  await pruneAfter({hours: 2});
  expect(await listFiles(office)).toEqual([]);
});

test('attached files are kept', async () => {
  const office = await server.openOffice('property');
  const {url} = await uploadImageAs(office.owner);
  await createPostAs(office.owner, {imageUrl: url});
  await uploadDocument(office.owner);
  await pruneAfter({days: 365});
  expect(await listFiles(office)).toHaveLength(2);
});

test('an import preview and its file are deleted after 7 days', async () => {
  const office = await server.openOffice('property');
  const {id} = await uploadPeople(office);
  await pruneAfter({days: 6});
  expect(await listFiles(office)).toHaveLength(1);
  await pruneAfter({days: 2});
  expect(await listRows('imports', 'id', id)).toEqual([]);
  expect(await listFiles(office)).toEqual([]);
});

test('a committed import is kept', async () => {
  const office = await server.openOffice('property');
  const {id} = await uploadPeople(office);
  await office.owner.post(`/imports/${id}/commit`);
  await pruneAfter({days: 8});
  expect(await listRows('imports', 'id', id)).toHaveLength(1);
});
