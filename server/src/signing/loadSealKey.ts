import {readFile} from 'node:fs/promises';
import {runPdfTask} from '../platform/pdf/runPdfTask';
import type {PemKeyPair, SealKey} from '../platform/pdf/types';
import type {Services} from '../platform/scopes';

const KEY_PURPOSE = 'document seal';

async function createStoredKey({db, clock, secrets}: Services) {
  const keyPair = await runPdfTask('generateSealKey', clock.now());
  const plaintext = Buffer.from(JSON.stringify(keyPair));
  await db
    .insertInto('sealKeys')
    .values({encryptedKeyPair: secrets.encrypt(KEY_PURPOSE, plaintext)})
    // A concurrent job may have stored its key first.
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

/** The certificate named in settings, or else a self-signed one made on first use. */
export async function loadSealKey(services: Services): Promise<SealKey> {
  const {db, secrets, settings} = services;
  if (settings.SEAL_CERTIFICATE_PATH) {
    return {
      pkcs12: await readFile(settings.SEAL_CERTIFICATE_PATH),
      password: settings.SEAL_CERTIFICATE_PASSWORD,
    };
  }
  const query = db.selectFrom('sealKeys').select('encryptedKeyPair');
  if (!(await query.executeTakeFirst())) {
    await createStoredKey(services);
  }
  const {encryptedKeyPair} = await query.executeTakeFirstOrThrow();
  const plaintext = secrets.decrypt(KEY_PURPOSE, encryptedKeyPair);
  return JSON.parse(plaintext.toString()) as PemKeyPair;
}
