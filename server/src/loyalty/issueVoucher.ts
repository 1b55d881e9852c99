import {sql} from 'kysely';
import {countOf, formatNumber} from '@hallkeep/contract';
import type {Voucher} from '@hallkeep/contract';
import {isActivePerson} from '../people/queries';
import {notPermitted, refused} from '../platform/AppError';
import {isMember} from '../platform/database/filters';
import type {Write} from '../platform/scopes';
import {assertSufficientBalance, creditPoints} from './creditPoints';
import {assertCustomerActive} from './getCustomer';
import {isInTier} from './personColumns';
import {tiers} from './tierQueries';
import {voucherIssues, vouchers} from './voucherQueries';

/** Adds `count` to the `issuedCount` of a locked voucher, or refuses. */
async function reserveIssues(tx: Write, voucher: Voucher, count: number) {
  const {id, code, issuedCount} = voucher;
  const remainingCount = voucher.quantity - issuedCount;
  if (voucher.archived) {
    throw refused(`${code} is archived.`);
  }
  if (voucher.status === 'expired') {
    throw refused(`${code} has expired.`);
  }
  if (count > remainingCount) {
    throw refused(
      remainingCount === 0
        ? `Every ${code} voucher has been issued.`
        : `This takes ${countOf(count, 'voucher')}, and ${code} has ${formatNumber(remainingCount)} left. Raise its quantity first.`,
    );
  }
  if (count > 0) {
    await vouchers.update(tx, id, {issuedCount: issuedCount + count});
  }
}

export async function issueVoucher(
  tx: Write,
  voucherId: string,
  personId: string,
) {
  // Read without the member filter, so that asking for a free voucher is a logged 403.
  const voucher = await vouchers.lock({...tx, caller: undefined}, voucherId);
  const pointsSpent = voucher.pointsPrice ?? 0;
  if (isMember(tx) && pointsSpent === 0) {
    throw notPermitted();
  }
  await assertCustomerActive(tx, personId);
  await reserveIssues(tx, voucher, 1);
  const issue = await voucherIssues.insert(tx, {
    voucherId,
    personId,
    pointsSpent,
  });
  if (pointsSpent > 0) {
    await assertSufficientBalance(tx, personId, pointsSpent);
    await creditPoints(tx, [
      {personId, kind: 'spent', amount: -pointsSpent, voucherIssueId: issue.id},
    ]);
  }
  tx.announce('loyalty', [personId]);
  return issue;
}

/** Issues to every active customer of the tier who has no issue of the voucher, or to none. */
export async function issueVoucherToTier(
  tx: Write,
  voucherId: string,
  tierId: string,
) {
  const workspaceId = tx.workspace.id;
  const voucher = await vouchers.lock(tx, voucherId);
  await tiers.get(tx, tierId);
  if (voucher.pointsPrice) {
    throw refused(
      'A voucher with a price in points is issued to one customer at a time.',
    );
  }
  const customers = await tx.db
    .selectFrom('people')
    .select([
      'id',
      sql<boolean>`exists (select from voucher_issues
        where workspace_id = ${workspaceId} and voucher_id = ${voucherId}
          and person_id = people.id and revoked_at is null)`.as('hasVoucher'),
    ])
    .where('workspaceId', '=', workspaceId)
    .where(isActivePerson)
    .where(isInTier(tx, tierId))
    .execute();
  const personIds = customers
    .filter(({hasVoucher}) => !hasVoucher)
    .map(({id}) => id);

  await reserveIssues(tx, voucher, personIds.length);
  await sql`insert into voucher_issues (workspace_id, voucher_id, person_id)
    select ${workspaceId}, ${voucherId}, unnest(${personIds}::uuid[])`.execute(
    tx.db,
  );
  tx.announce('loyalty', personIds);
  return {
    issued: personIds.length,
    skipped: customers.length - personIds.length,
  };
}
