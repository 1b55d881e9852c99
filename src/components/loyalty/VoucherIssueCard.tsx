import {countOf, routes} from '@hallkeep/contract';
import type {VoucherIssue, VoucherIssueStatus} from '@hallkeep/contract';
import {useOpen} from '../../navigator/navigation';
import type {Destination} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';
import {useWrite} from '../../store/queries';
import {RowCard} from '../common';
import type {Status} from '../common';
import {RevokeButton} from './RevokeButton';

const statusPills: Record<VoucherIssueStatus, Status> = {
  usable: {label: 'Unused', tone: 'blue'},
  redeemed: {label: 'Used', tone: 'green'},
  expired: {label: 'Expired', tone: 'muted'},
  revoked: {label: 'Withdrawn', tone: 'muted'},
};

interface Props {
  issue: VoucherIssue;
  title: string;
  to: Destination;
}

function VoucherIssueCard({issue, title, to}: Props) {
  const open = useOpen();
  const {money, day, instant} = useWorkspace();
  const revokeIssue = useWrite(routes.revokeVoucherIssue);
  const {id, code, personName, pointsSpent, redeemedAt, revokedAt} = issue;
  return (
    <RowCard
      title={title}
      details={[
        redeemedAt ? instant(redeemedAt) : `Until ${day(issue.expiresAt)}`,
      ]}
      figure={money(issue.valueMinor)}
      status={statusPills[issue.status]}
      onPress={() => open(to)}
      trailing={
        !redeemedAt &&
        !revokedAt && (
          <RevokeButton
            name={code}
            personName={personName}
            message={
              pointsSpent > 0
                ? `They get their ${countOf(pointsSpent, 'point')} back.`
                : 'They can no longer use it.'
            }
            onRevoke={() => revokeIssue({id})}
          />
        )
      }
    />
  );
}

export function CustomerVoucherCard({item}: {item: VoucherIssue}) {
  return (
    <VoucherIssueCard
      issue={item}
      title={item.code}
      to={['Voucher', {id: item.voucherId}]}
    />
  );
}

export function VoucherHolderCard({item}: {item: VoucherIssue}) {
  return (
    <VoucherIssueCard
      issue={item}
      title={item.personName}
      to={['Person', {id: item.personId}]}
    />
  );
}
