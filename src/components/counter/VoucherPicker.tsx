import {routes} from '@hallkeep/contract';
import {useWorkspace} from '../../providers/workspaceContext';
import {useRead} from '../../store/queries';
import {Chips, Notice} from '../common';
import {FieldFrame} from '../fields';
import {useCart} from './useCart';

const noVoucher = {value: '', label: 'None'};

export function VoucherPicker({personId}: {personId: string}) {
  const {money} = useWorkspace();
  const {voucher, setVoucher} = useCart();
  const {data, failure, refresh} = useRead(routes.listCustomerVouchers, {
    id: personId,
    query: {status: 'usable'},
  });
  if (failure && !data) {
    return (
      <Notice
        tone="yellow"
        message="Their vouchers did not load."
        action={{label: 'Retry', onPress: refresh}}
      />
    );
  }
  const issues = data?.items ?? [];
  if (issues.length === 0 && !voucher) {
    return null;
  }
  const options = issues.map(({id, code, valueMinor}) => ({
    value: id,
    label: `${code} · ${money(valueMinor)}`,
  }));
  return (
    <FieldFrame label="Voucher">
      <Chips
        label="Voucher"
        options={[noVoucher, ...options]}
        value={voucher?.id ?? noVoucher.value}
        onPick={issueId => setVoucher(issues.find(({id}) => id === issueId))}
      />
    </FieldFrame>
  );
}
