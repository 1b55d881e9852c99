import {MAX_TIERS} from '@hallkeep/contract';
import type {BodyOf, routes} from '@hallkeep/contract';
import {refused} from '../platform/AppError';
import type {Write} from '../platform/scopes';
import {lockWorkspace} from '../workspaces/lockWorkspace';
import {listAllTiers, tiers} from './tierQueries';

export async function createTier(
  tx: Write,
  body: BodyOf<typeof routes.createTier>,
) {
  await lockWorkspace(tx);
  if ((await listAllTiers(tx)).length >= MAX_TIERS) {
    throw refused(`A workspace can have ${MAX_TIERS} tiers at most.`);
  }
  tx.announce('loyalty', 'everyone');
  return tiers.insert(tx, body);
}

export function updateTier(
  tx: Write,
  id: string,
  body: BodyOf<typeof routes.updateTier>,
) {
  tx.announce('loyalty', 'everyone');
  return tiers.patch(tx, id, body);
}

export async function deleteTier(tx: Write, id: string) {
  tx.announce('loyalty', 'everyone');
  await tiers.remove(tx, id);
}
