import type {BodyOf, routes} from '@hallkeep/contract';
import type {Write} from '../platform/scopes';
import {assertSufficientBalance, creditPoints} from './creditPoints';
import {getCustomer} from './getCustomer';
import {pointsEntries} from './pointsQueries';

export async function adjustPoints(
  tx: Write,
  personId: string,
  {points, reason}: BodyOf<typeof routes.adjustPoints>,
) {
  await getCustomer(tx, personId);
  if (points < 0) {
    await assertSufficientBalance(tx, personId, -points, 'points');
  }
  const [entry] = await creditPoints(tx, [
    {personId, kind: 'adjusted', amount: points, reason},
  ]);
  return pointsEntries.get(tx, entry!.id);
}
