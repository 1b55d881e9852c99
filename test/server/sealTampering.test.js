import {describe, expect, test} from 'vitest';
import {createSecrets} from '../../server/src/platform/secrets';
import {getPrintableSeal} from '../../server/src/seals/sealCodes';
import {verifyHistory} from '../../server/src/seals/verifyHistory';
import {readIn} from '../../server/src/workspaces/enterWorkspace';
import {createSealedOffice, tamperWithLog} from '../support/seals';
import {startTestServer} from '../support/testServer';

const server = await startTestServer();

const insertEntry = (office, id, at = server.clock.now()) =>
  server.sql(
    `insert into audit_entries (workspace_id, id, at, action, entity)
    overriding system value
    values ($1, coalesce($2, nextval('audit_entries_id_seq')), $3, 'create', 'payments')`,
    office.id,
    id,
    at,
  );

const deleteSeals = (office, condition) =>
  tamperWithLog(
    server,
    `delete from audit_seals where workspace_id = '${office.id}' and ${condition}`,
  );

const expectProblem = async (office, problem) =>
  expect(await office.verify()).toMatchObject({intact: false, problem});

const confirmSeal = async code =>
  (await server.anonymous.post('/check/seal', {code})).match;

describe('entries', () => {
  test.each([
    'actor_id = null',
    "action = 'delete'",
    "entity = 'people'",
    'entity_id = gen_random_uuid()',
    "before = 'null'",
    `after = '{"label": "Z-9"}'`,
    "at = at + interval '1 microsecond'",
    "device_id = ''",
    "ip = '203.0.113.9'",
  ])('setting %s is reported with the entry', async assignment => {
    const office = await createSealedOffice(server);
    await tamperWithLog(
      server,
      `update audit_entries set ${assignment} where id = ${office.entryId}`,
    );
    await expectProblem(office, {
      kind: 'entry_changed',
      entryId: String(office.entryId),
      sealNumber: 2,
    });
  });

  test.each([
    ['in the middle of a seal', 0, 2],
    ['at the end of a seal', 2, 2],
    ['that is the newest', 3, 3],
  ])('deleting an entry %s is reported', async (_, offset, sealNumber) => {
    const office = await createSealedOffice(server);
    await tamperWithLog(
      server,
      `delete from audit_entries where id = ${office.entryId + offset}`,
    );
    await expectProblem(office, {kind: 'entry_deleted', sealNumber});
  });

  test('an entry inserted between sealed ids is still reported after further sealing', async () => {
    const office = await createSealedOffice(server);
    const entryId = String(office.entryId + 1);
    await insertEntry(office, entryId);
    await server.sql('update audit_seal_cursor set sealed_id = 0');
    await office.createUnit('C-1');
    await expectProblem(office, {kind: 'entry_inserted', entryId});
  });

  test.each([
    ['-9223372036854775808', 'entry_inserted'],
    ['9223372036854775807', 'entry_unsealed'],
  ])('an entry inserted with id %s is reported', async (entryId, kind) => {
    const office = await createSealedOffice(server);
    await insertEntry(office, entryId);
    await expectProblem(office, {kind, entryId});
  });

  test('a new entry dated into sealed history is reported', async () => {
    const office = await createSealedOffice(server);
    await insertEntry(office, null, '2025-05-17T00:00:00Z');
    await expectProblem(office, {kind: 'entry_backdated'});
  });

  test('tampering in one workspace leaves another intact', async () => {
    const office = await createSealedOffice(server);
    const {entryId} = await createSealedOffice(server);
    await tamperWithLog(
      server,
      `delete from audit_entries where id = ${entryId}`,
    );
    expect(await office.verify()).toMatchObject({intact: true});
  });
});

describe('seals', () => {
  test.each([
    'entry_hashes = substring(entry_hashes for 64)',
    'last_entry_id = last_entry_id - 1',
    'allocated_id = allocated_id + 100',
    'total_entries = total_entries - 1',
    "sealed_at = sealed_at - interval '1 day'",
    'mac = sha256(mac)',
  ])('setting %s is reported', async assignment => {
    const office = await createSealedOffice(server);
    await tamperWithLog(
      server,
      `update audit_seals set ${assignment}
      where workspace_id = '${office.id}' and number = 2`,
    );
    await expectProblem(office, {kind: 'seal_invalid', sealNumber: 2});
  });

  test.each([
    ['number = 1', 'seal_missing', 1],
    ['number = 2', 'seal_missing', 2],
    ['number = 3', 'entry_unsealed', 3],
    ['number > 0', 'entry_unsealed', 1],
  ])('deleting where %s is reported', async (condition, kind, sealNumber) => {
    const office = await createSealedOffice(server);
    await deleteSeals(office, condition);
    await expectProblem(office, {kind, sealNumber});
  });

  test('renumbering the chain below 1 is reported', async () => {
    const office = await createSealedOffice(server);
    await tamperWithLog(
      server,
      `update audit_seals set number = number - 10 where workspace_id = '${office.id}'`,
    );
    await expectProblem(office, {kind: 'seal_missing', sealNumber: 1});
  });

  test('deleting the whole log with its seals is reported', async () => {
    const office = await createSealedOffice(server);
    await deleteSeals(office, 'true');
    await tamperWithLog(
      server,
      `delete from audit_entries where workspace_id = '${office.id}'`,
    );
    await expectProblem(office, {kind: 'seal_missing', sealNumber: 1});
  });

  test('seals made under another APP_SECRET are invalid', async () => {
    const office = await createSealedOffice(server);
    const secrets = createSecrets('another secret of at least 32 characters');
    expect(
      await verifyHistory({...server.services, secrets}, office.id),
    ).toMatchObject({problem: {kind: 'seal_invalid', sealNumber: 1}});
  });
});

describe('a printed seal', () => {
  async function createPrintedSeal() {
    const office = await createSealedOffice(server);
    const scope = await readIn(server.services, office.id);
    return {office, ...(await getPrintableSeal(scope))};
  }

  /** Deletes an entry and its seals, and makes the server seal the rest again. */
  async function rewriteHistory(office) {
    await deleteSeals(office, 'number >= 2');
    await tamperWithLog(
      server,
      `delete from audit_entries where id = ${office.entryId};
      update audit_seal_cursor set sealed_id = 0`,
    );
    return office.verify();
  }

  test('links to the check page', async () => {
    const {code, checkUrl} = await createPrintedSeal();
    expect(checkUrl).toBe(`http://localhost:3000/check?seal=${code}`);
  });

  test('is confirmed after the log has grown', async () => {
    const {office, code, sealedAt} = await createPrintedSeal();
    await office.createUnit('C-1');
    await office.verify();
    expect(await confirmSeal(code)).toEqual({
      workspaceName: office.name,
      sealedAt,
    });
  });

  test('may be typed in lower case with spaces', async () => {
    const {code} = await createPrintedSeal();
    const typed = code.toLowerCase().replaceAll('-', ' ');
    expect(await confirmSeal(typed)).not.toBeNull();
  });

  test('gets a field error when it is incomplete', async () => {
    await expect(confirmSeal('3F9A-12BC')).rejects.toMatchObject({
      status: 400,
      fields: {code: 'Enter the 20 letters and digits of the seal.'},
    });
  });

  test('is not confirmed after history is rewritten and sealed again', async () => {
    const {office, code} = await createPrintedSeal();
    await rewriteHistory(office);
    expect(await confirmSeal(code)).toBeNull();
  });

  test('is not confirmed by a forged row that carries its code', async () => {
    const {office, code} = await createPrintedSeal();
    await rewriteHistory(office);
    await tamperWithLog(
      server,
      `update audit_seals set mac = decode('${code.replaceAll('-', '')}', 'hex')
      where workspace_id = '${office.id}' and number = 2`,
    );
    expect(await confirmSeal(code)).toBeNull();
  });

  test('is not needed to see that old history was sealed again', async () => {
    const {office} = await createPrintedSeal();
    server.clock.advance({days: 1});
    expect(await rewriteHistory(office)).toMatchObject({
      lateSealAt: server.clock.now().toISOString(),
    });
  });
});
