import {MAX_TIERS, routes} from '@hallkeep/contract';
import {refused} from '../platform/AppError';
import {matches} from '../platform/database/filters';
import {readPage} from '../platform/database/paging';
import type {Domain} from '../platform/Domain';
import {handle} from '../platform/http/handle';
import {lockWorkspace} from '../workspaces/lockWorkspace';
import {adjustPoints} from './adjustPoints';
import {
  badgeAwards,
  badges,
  listBadgeAwards,
  listBadges,
  listCustomerBadges,
} from './badgeQueries';
import {
  creditAnniversariesJob,
  enqueueAnniversariesJob,
} from './creditAnniversaries';
import {assertCustomerActive} from './getCustomer';
import {issueVoucher, issueVoucherToTier} from './issueVoucher';
import {listPointsEntries} from './pointsQueries';
import {revokeVoucherIssue} from './revokeVoucherIssue';
import {createBadge, updateBadge} from './saveBadge';
import {listAllTiers, tiers} from './tierQueries';
import {
  listCustomerVouchers,
  listVoucherIssues,
  listVouchers,
  vouchers,
} from './voucherQueries';

const tierHandlers = [
  handle(routes.listTiers, (scope, {query}) =>
    readPage(tiers.select(scope).where(matches(query.q, 'name')), query, {
      minPoints: 'minPoints',
    }),
  ),
  handle(routes.getTier, (scope, {id}) => tiers.get(scope, id)),
  handle(routes.createTier, async (tx, {body}) => {
    await lockWorkspace(tx);
    if ((await listAllTiers(tx)).length >= MAX_TIERS) {
      throw refused(`A workspace can have ${MAX_TIERS} tiers at most.`);
    }
    return tiers.insert(tx, body);
  }),
  handle(routes.updateTier, (tx, {id, body}) => tiers.patch(tx, id, body)),
  handle(routes.deleteTier, async (tx, {id}) => {
    await tiers.remove(tx, id);
  }),
];

const pointsHandlers = [
  handle(routes.listPointsEntries, (scope, {id, query}) =>
    listPointsEntries(scope, id, query),
  ),
  handle(routes.adjustPoints, (tx, {id, body}) => adjustPoints(tx, id, body)),
];

const voucherHandlers = [
  handle(routes.listVouchers, (scope, {query}) => listVouchers(scope, query)),
  handle(routes.getVoucher, (scope, {id}) => vouchers.get(scope, id)),
  handle(routes.createVoucher, (tx, {body}) => vouchers.insert(tx, body)),
  handle(routes.updateVoucher, (tx, {id, body}) =>
    vouchers.patch(tx, id, body),
  ),
  handle(routes.listVoucherIssues, (scope, {id, query}) =>
    listVoucherIssues(scope, id, query),
  ),
  handle(routes.listCustomerVouchers, (scope, {id, query}) =>
    listCustomerVouchers(scope, id, query),
  ),
  handle(routes.issueVoucher, (tx, {id, body}) =>
    issueVoucher(tx, id, body.personId),
  ),
  handle(routes.issueVoucherToTier, (tx, {id, body}) =>
    issueVoucherToTier(tx, id, body.tierId),
  ),
  handle(routes.revokeVoucherIssue, (tx, {id}) => revokeVoucherIssue(tx, id)),
];

const badgeHandlers = [
  handle(routes.listBadges, (scope, {query}) => listBadges(scope, query)),
  handle(routes.getBadge, (scope, {id}) => badges.get(scope, id)),
  handle(routes.createBadge, (tx, {body}) => createBadge(tx, body)),
  handle(routes.updateBadge, (tx, {id, body}) => updateBadge(tx, id, body)),
  handle(routes.listBadgeAwards, (scope, {id, query}) =>
    listBadgeAwards(scope, id, query),
  ),
  handle(routes.listCustomerBadges, (scope, {id, query}) =>
    listCustomerBadges(scope, id, query),
  ),
  handle(routes.awardBadge, async (tx, {id, body: {personId}}) => {
    const badge = await badges.get(tx, id);
    if (badge.archived) {
      throw refused(`${badge.name} is archived.`);
    }
    await assertCustomerActive(tx, personId);
    tx.announce('loyalty', [personId]);
    return badgeAwards.insert(tx, {badgeId: id, personId});
  }),
  handle(routes.revokeBadgeAward, async (tx, {id}) => {
    const {personId} = await badgeAwards.remove(tx, id);
    tx.announce('loyalty', [personId]);
  }),
];

export const loyaltyDomain: Domain = {
  handlers: [
    ...tierHandlers,
    ...pointsHandlers,
    ...voucherHandlers,
    ...badgeHandlers,
  ],
  jobs: [enqueueAnniversariesJob, creditAnniversariesJob],
  constraints: {
    one_tier_per_name: {
      field: 'name',
      message: 'There is already a tier with this name.',
    },
    one_tier_per_threshold: {
      field: 'minPoints',
      message: 'Another tier starts at this number of points.',
    },
    one_voucher_per_code: {
      field: 'code',
      message: 'There is already a voucher with this code.',
    },
    issues_within_quantity: {
      field: 'quantity',
      message: 'More than this have already been issued.',
    },
    one_badge_per_name: {
      field: 'name',
      message: 'There is already a badge with this name.',
    },
    one_award_per_person_and_badge: {
      message: 'This customer already has this badge.',
    },
    points_are_safe_integers: {
      message: 'This customer cannot hold that many points.',
    },
  },
};
