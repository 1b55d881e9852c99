import {countOf, formatNumber} from '@hallkeep/contract';
import type {Voucher, VoucherStatus} from '@hallkeep/contract';
import {useStack} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';
import {RowCard, archivedStatus} from '../common';
import type {Status} from '../common';

export const voucherPills: Record<VoucherStatus, Status> = {
  available: {label: 'Available', tone: 'green'},
  exhausted: {label: 'All issued', tone: 'yellow'},
  expired: {label: 'Expired', tone: 'muted'},
};

export const getVoucherPill = ({archived, status}: Voucher) =>
  archived ? archivedStatus : voucherPills[status];

export const formatIssuedCount = ({issuedCount, quantity}: Voucher) =>
  `${formatNumber(issuedCount)} of ${formatNumber(quantity)} issued`;

export const formatPointsPrice = ({pointsPrice}: Voucher) =>
  pointsPrice ? countOf(pointsPrice, 'point') : 'Free';

export function VoucherCard({item}: {item: Voucher}) {
  const stack = useStack();
  const {money, day} = useWorkspace();
  return (
    <RowCard
      icon="ticket-percent"
      title={item.code}
      details={[
        formatPointsPrice(item),
        formatIssuedCount(item),
        `until ${day(item.expiresAt)}`,
      ]}
      figure={money(item.valueMinor)}
      status={getVoucherPill(item)}
      onPress={() => stack.navigate('Voucher', {id: item.id})}
    />
  );
}
