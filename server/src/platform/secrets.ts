import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  hash,
  hkdfSync,
  randomBytes,
} from 'node:crypto';
import {memoize} from './memoize';

const CIPHER = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

export const randomToken = () => randomBytes(32).toString('base64url');

export const sha256 = (data: string | Uint8Array): Buffer =>
  hash('sha256', data, 'buffer');

/** Hashes and encrypts under `APP_SECRET`, with a separate key for each purpose. */
export function createSecrets(appSecret: string) {
  const keyFor = memoize(purpose =>
    Buffer.from(hkdfSync('sha256', appSecret, '', purpose, 32)),
  );

  return {
    keyFor,

    keyedHash: (purpose: string, data: string): Buffer =>
      createHmac('sha256', keyFor(purpose)).update(data).digest(),

    encrypt(purpose: string, plain: Uint8Array): Buffer {
      const nonce = randomBytes(NONCE_BYTES);
      const cipher = createCipheriv(CIPHER, keyFor(purpose), nonce);
      const body = [cipher.update(plain), cipher.final()];
      return Buffer.concat([nonce, ...body, cipher.getAuthTag()]);
    },

    decrypt(purpose: string, encrypted: Buffer): Buffer {
      const nonce = encrypted.subarray(0, NONCE_BYTES);
      const cipher = createDecipheriv(CIPHER, keyFor(purpose), nonce);
      cipher.setAuthTag(encrypted.subarray(-TAG_BYTES));
      const body = encrypted.subarray(NONCE_BYTES, -TAG_BYTES);
      return Buffer.concat([cipher.update(body), cipher.final()]);
    },
  };
}

export type Secrets = ReturnType<typeof createSecrets>;
