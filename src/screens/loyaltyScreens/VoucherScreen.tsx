import {routes} from '@hallkeep/contract';
import type {Voucher} from '@hallkeep/contract';
import {
  ArchiveButton,
  Facts,
  ProgressBar,
  RowCard,
  SheetButton,
} from '../../components/common';
import {IssueToTierSheet} from '../../components/loyalty/IssueToTierSheet';
import {IssueVoucherSheet} from '../../components/loyalty/IssueVoucherSheet';
import {
  formatIssuedCount,
  formatPointsPrice,
  getVoucherPill,
} from '../../components/loyalty/VoucherCard';
import {VoucherHolderCard} from '../../components/loyalty/VoucherIssueCard';
import {ListSection, RecordPage} from '../../components/pages';
import {useStack} from '../../navigator/navigation';
import type {ScreenProps} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';
import {useRead, useWrite} from '../../store/queries';

function IssueButtons({voucher}: {voucher: Voucher}) {
  if (voucher.archived || voucher.status !== 'available') {
    return null;
  }
  return (
    <>
      <SheetButton label="Issue to a customer">
        {close => <IssueVoucherSheet voucher={voucher} onClose={close} />}
      </SheetButton>
      {!voucher.pointsPrice && (
        <SheetButton look="outline" label="Issue to a tier">
          {close => <IssueToTierSheet voucher={voucher} onClose={close} />}
        </SheetButton>
      )}
    </>
  );
}

export function VoucherScreen({route}: ScreenProps<{id: string}>) {
  const stack = useStack();
  const {can, money, day} = useWorkspace();
  const canEdit = can('catalogue:full');
  const updateVoucher = useWrite(routes.updateVoucher);
  return (
    <RecordPage
      title="Voucher"
      reading={useRead(routes.getVoucher, route.params)}
      sections={
        <ListSection
          title="Holders"
          route={routes.listVoucherIssues}
          input={{id: route.params.id, query: {limit: 5}}}
          Card={VoucherHolderCard}
          empty="Nobody has been issued this voucher."
          onSeeAll={() => stack.navigate('VoucherHolderList', route.params)}
        />
      }
      renderEnd={voucher =>
        canEdit && (
          <ArchiveButton
            record={voucher}
            update={updateVoucher}
            effect="It can no longer be issued, and its holders cannot use it until it is restored."
          />
        )
      }
      onEdit={canEdit && (voucher => stack.navigate('VoucherForm', {voucher}))}>
      {voucher => (
        <>
          <RowCard
            icon="ticket-percent"
            title={voucher.code}
            details={[formatIssuedCount(voucher)]}
            status={getVoucherPill(voucher)}>
            <ProgressBar
              label="Issued"
              fraction={voucher.issuedCount / voucher.quantity}
            />
            <Facts
              of={{
                Value: money(voucher.valueMinor),
                Price: formatPointsPrice(voucher),
                'Last day': day(voucher.expiresAt),
              }}
            />
          </RowCard>
          <IssueButtons voucher={voucher} />
        </>
      )}
    </RecordPage>
  );
}
