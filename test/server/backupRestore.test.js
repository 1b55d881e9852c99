import {execFile} from 'node:child_process';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {promisify} from 'node:util';
import {describe, expect, inject, test} from 'vitest';
import {createDatabase, databaseUrl} from '../../dev/server/databases';
import {bundleForNode} from '../../server/buildAssets';
import {createInvoice, payInvoice} from '../support/billing';
import {PNG_BYTES, uploadImageAs} from '../support/images';
import {createSealedOffice, tamperWithLog} from '../support/seals';
import {startTestServer} from '../support/testServer';
import {unique} from '../support/unique';

const runProgram = promisify(execFile);

async function dumpAndRestore({services}) {
  const directory = await mkdtemp(join(tmpdir(), 'hallkeep-'));
  const dumpPath = join(directory, 'backup.dump');
  const name = unique(`${inject('template')}_`);
  await createDatabase(name);
  await runProgram('pg_dump', [
    '--format=custom',
    `--file=${dumpPath}`,
    services.settings.DATABASE_URL,
  ]);
  await runProgram('pg_restore', [
    '--single-transaction',
    '--no-owner',
    `--dbname=${databaseUrl(name)}`,
    dumpPath,
  ]);
  await rm(directory, {recursive: true});
  return startTestServer({DATABASE_URL: databaseUrl(name)});
}

const original = await startTestServer();
const office = await createSealedOffice(original);
const {head} = await office.verify();
// These writes are still unsealed in the dump.
const unit = await office.createUnit('C-1');
await payInvoice(
  office.owner,
  await createInvoice(office.owner, {unitId: unit.id}),
  4000,
);
const image = await uploadImageAs(office.owner);
const [restored] = await Promise.all([
  dumpAndRestore(original),
  bundleForNode({verify: 'src/verify.ts'}),
]);

const getRestored = url =>
  restored.anonymous.raw('GET', url, {
    headers: {
      authorization: `Bearer ${office.owner.client.tokens.accessToken}`,
    },
  });

describe('a restored dump', () => {
  test.each(['/units', '/invoices', '/payments', '/audit'])(
    'serves the same %s',
    async path => {
      expect((await getRestored(office.path + path)).json()).toEqual(
        await office.owner.get(path),
      );
    },
  );

  test('serves the same file', async () => {
    expect((await getRestored(image.url)).rawPayload).toEqual(PNG_BYTES);
  });

  test('seals the remaining entries and verifies', async () => {
    expect(
      (await getRestored(`${office.path}/audit/verify`)).json(),
    ).toMatchObject({
      intact: true,
      sealedEntries: (await office.owner.list('/audit')).length,
    });
  });

  test('confirms a seal that was printed before the dump', async () => {
    expect(
      await restored.anonymous.post('/check/seal', {code: head}),
    ).toMatchObject({
      match: {workspaceName: office.name},
    });
  });
});

describe('the verify command', () => {
  function runVerifyCommand({services}, ...args) {
    const {DATABASE_URL, APP_SECRET} = services.settings;
    return runProgram(process.execPath, ['server/dist/verify.js', ...args], {
      env: {DATABASE_URL, APP_SECRET},
    });
  }

  test('succeeds on the restored dump', async () => {
    const {stdout} = await runVerifyCommand(restored);
    expect(stdout).toContain('1 workspace checked, 0 failed.');
  });

  test('exits with 1 and names a changed entry', async () => {
    const {id, entryId} = await createSealedOffice(original);
    await tamperWithLog(
      original,
      `update audit_entries set ip = null where id = ${entryId}`,
    );
    await expect(
      runVerifyCommand(original, '--workspace', id),
    ).rejects.toMatchObject({
      code: 1,
      stdout: expect.stringContaining(`BROKEN at seal 2, entry ${entryId}.`),
    });
  });

  test('exits with 2 for an unknown workspace', async () => {
    await expect(
      runVerifyCommand(original, '--workspace', unit.id),
    ).rejects.toMatchObject({code: 2});
  });
});
