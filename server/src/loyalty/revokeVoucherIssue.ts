import {refused} from '../platform/AppError';
import type {Write} from '../platform/scopes';
import {creditPoints} from './creditPoints';
import {unusableIssueMessages} from './redeemVoucherIssue';
import {voucherIssues, vouchers} from './voucherQueries';

export async function revokeVoucherIssue(tx: Write, issueId: string) {
  const {voucherId, personId, pointsSpent, redeemedAt, revokedAt} =
    await voucherIssues.lock(tx, issueId);
  if (redeemedAt) {
    throw refused(unusableIssueMessages.redeemed);
  }
  if (revokedAt) {
    throw refused(unusableIssueMessages.revoked);
  }
  const {issuedCount} = await vouchers.lock(tx, voucherId);
  await vouchers.update(tx, voucherId, {issuedCount: issuedCount - 1});
  await creditPoints(tx, [
    {personId, kind: 'returned', amount: pointsSpent, voucherIssueId: issueId},
  ]);
  tx.announce('loyalty', [personId]);
  return voucherIssues.update(tx, issueId, {revokedAt: tx.now});
}
