import {MAX_PAGE_SIZE, routes} from '@hallkeep/contract';
import type {Person} from '@hallkeep/contract';
import {useStack} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';
import {SheetButton} from '../common';
import {OrderRowCard} from '../orders/OrderRowCard';
import {Deferred, ListSection} from '../pages';
import {AdjustPointsSheet} from './AdjustPointsSheet';
import {AwardBadgeSheet} from './AwardBadgeSheet';
import {CustomerBadgeCard} from './BadgeAwardCard';
import {IssueVoucherSheet} from './IssueVoucherSheet';
import {PointsEntryCard} from './PointsEntryCard';
import {PointsSummaryCard} from './PointsSummaryCard';
import {CustomerVoucherCard} from './VoucherIssueCard';

const preview = {limit: 3};

/** The business part of a person's page. */
export function CustomerSection({
  personId: id,
  person,
}: {
  personId: string;
  person?: Person;
}) {
  const stack = useStack();
  const {can} = useWorkspace();
  const isActive = person?.status === 'active' && !person.archived;
  return (
    <>
      <PointsSummaryCard person={person} />
      <ListSection
        title="Vouchers"
        route={routes.listCustomerVouchers}
        input={{id, query: preview}}
        Card={CustomerVoucherCard}
        empty="No vouchers yet."
        onSeeAll={() => stack.navigate('CustomerVoucherList', {id})}
        action={
          isActive && (
            <SheetButton look="link" label="Issue">
              {close => <IssueVoucherSheet person={person} onClose={close} />}
            </SheetButton>
          )
        }
      />
      <ListSection
        title="Badges"
        route={routes.listCustomerBadges}
        input={{id, query: {limit: MAX_PAGE_SIZE}}}
        Card={CustomerBadgeCard}
        empty="No badges yet."
        action={
          isActive && (
            <SheetButton look="link" label="Award">
              {close => <AwardBadgeSheet person={person} onClose={close} />}
            </SheetButton>
          )
        }
      />
      <ListSection
        title="Orders"
        route={routes.listOrders}
        input={{query: {...preview, personId: id}}}
        Card={OrderRowCard}
        empty="No orders yet."
        onSeeAll={() => stack.navigate('OrderList', {personId: id})}
      />
      <Deferred>
        <ListSection
          title="Points history"
          route={routes.listPointsEntries}
          input={{id, query: preview}}
          Card={PointsEntryCard}
          empty="No points yet."
          onSeeAll={() => stack.navigate('PointsHistory', {id})}
          action={
            person &&
            can('orders:full') && (
              <SheetButton look="link" label="Adjust">
                {close => <AdjustPointsSheet person={person} onClose={close} />}
              </SheetButton>
            )
          }
        />
      </Deferred>
    </>
  );
}
