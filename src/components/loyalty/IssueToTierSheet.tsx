import {countOf, formatNumber, routes} from '@hallkeep/contract';
import type {ReplyOf, Voucher} from '@hallkeep/contract';
import {useWrite} from '../../store/queries';
import {toast} from '../../utils/feedback/toast';
import {RecordField} from '../fields';
import {FormSheet} from '../pages';
import {tierSource} from './loyaltySources';
import {formatIssuedCount} from './VoucherCard';

function showResult({
  issued,
  skipped,
}: ReplyOf<typeof routes.issueVoucherToTier>) {
  const message = `Issued to ${countOf(issued, 'customer')}`;
  toast.done(
    skipped > 0
      ? `${message}; ${formatNumber(skipped)} already had it`
      : message,
  );
}

export function IssueToTierSheet({
  voucher,
  onClose,
}: {
  voucher: Voucher;
  onClose(): void;
}) {
  const issueToTier = useWrite(routes.issueVoucherToTier);
  return (
    <FormSheet
      title="Issue to a tier"
      subtitle={`${voucher.code} · ${formatIssuedCount(voucher)}`}
      submitLabel="Issue to everyone in it"
      schema={routes.issueVoucherToTier.body}
      onSubmit={body => issueToTier({id: voucher.id, body})}
      onSaved={showResult}
      onClose={onClose}>
      <RecordField
        name="tierId"
        label="Tier"
        hint="Each active customer in it gets one, unless they have had this voucher."
        source={tierSource}
      />
    </FormSheet>
  );
}
