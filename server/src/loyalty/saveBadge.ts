import type {BodyOf, routes} from '@hallkeep/contract';
import {resolveImageId} from '../images/resolveImageIds';
import type {Write} from '../platform/scopes';
import {badges} from './badgeQueries';

export async function createBadge(
  tx: Write,
  {name, iconUrl}: BodyOf<typeof routes.createBadge>,
) {
  tx.announce('loyalty', 'everyone');
  return badges.insert(tx, {name, iconId: await resolveImageId(tx, iconUrl)});
}

export async function updateBadge(
  tx: Write,
  id: string,
  {version, iconUrl, ...changes}: BodyOf<typeof routes.updateBadge>,
) {
  const current = await badges.lock(tx, id, version);
  const iconId = await resolveImageId(tx, iconUrl, current.iconUrl);
  tx.announce('loyalty', 'everyone');
  return badges.update(tx, id, {...changes, iconId});
}
