import type {Write} from '../platform/scopes';
import {randomToken, sha256} from '../platform/secrets';
import {belongsToPoll} from './queries';

const KEY_PURPOSE = 'poll secret';

interface ReceiptInput {
  pollId: string;
  voterId: string;
  optionIds: string[];
  castAt: string;
}

export async function createReceiptSecret(tx: Write, pollId: string) {
  const secret = Buffer.from(randomToken());
  await tx.db
    .insertInto('pollSecrets')
    .values({
      workspaceId: tx.workspace.id,
      pollId,
      encryptedSecret: tx.services.secrets.encrypt(KEY_PURPOSE, secret),
    })
    .execute();
}

/** Without the secret, a receipt cannot be tested against each option. */
export async function deleteReceiptSecret(tx: Write, pollId: string) {
  await tx.db
    .deleteFrom('pollSecrets')
    .where(belongsToPoll(tx, pollId))
    .execute();
}

export function computeReceipt(
  {services}: Write,
  {pollId, voterId, optionIds, castAt}: ReceiptInput,
  encryptedSecret: Buffer,
) {
  const secret = services.secrets.decrypt(KEY_PURPOSE, encryptedSecret);
  const choice = optionIds.toSorted().join(',');
  const preimage = pollId + voterId + choice + castAt + secret.toString();
  return sha256(preimage).toString('hex');
}
