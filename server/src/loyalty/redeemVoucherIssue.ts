import {refused} from '../platform/AppError';
import type {Write} from '../platform/scopes';
import {voucherIssues} from './voucherQueries';

export const unusableIssueMessages = {
  redeemed: 'This voucher has already been used.',
  expired: 'This voucher has expired.',
  revoked: 'This voucher has been withdrawn.',
};

/** Marks an issue as used by `personId`, who must be its holder. */
export async function redeemVoucherIssue(
  tx: Write,
  issueId: string,
  personId: string | null,
) {
  const issue = await voucherIssues.lock(tx, issueId);
  if (issue.personId !== personId) {
    throw refused(
      `Only ${issue.personName} can use this voucher.`,
      'voucherIssueId',
    );
  }
  if (issue.status !== 'usable') {
    throw refused(unusableIssueMessages[issue.status], 'voucherIssueId');
  }
  tx.announce('loyalty', [personId]);
  return voucherIssues.update(tx, issueId, {redeemedAt: tx.now});
}

export async function undoVoucherRedemption(tx: Write, issueId: string) {
  const {personId} = await voucherIssues.update(tx, issueId, {
    redeemedAt: null,
  });
  tx.announce('loyalty', [personId]);
}
