import {refused} from '../platform/AppError';
import type {Write} from '../platform/scopes';
import {badgeAwards, badges} from './badgeQueries';
import {assertCustomerActive} from './getCustomer';

export async function awardBadge(tx: Write, badgeId: string, personId: string) {
  const badge = await badges.get(tx, badgeId);
  if (badge.archived) {
    throw refused(`${badge.name} is archived.`);
  }
  await assertCustomerActive(tx, personId);
  tx.announce('loyalty', [personId]);
  return badgeAwards.insert(tx, {badgeId, personId});
}

export async function revokeBadgeAward(tx: Write, id: string) {
  const {personId} = await badgeAwards.remove(tx, id);
  tx.announce('loyalty', [personId]);
}
