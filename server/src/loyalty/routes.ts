import {routes} from '@hallkeep/contract';
import {readPage} from '../platform/database/paging';
import {matches} from '../platform/database/search';
import type {Domain} from '../platform/Domain';
import {handle} from '../platform/http/handle';
import {adjustPoints} from './adjustPoints';
import {awardBadge, revokeBadgeAward} from './awardBadge';
import {
  badges,
  listBadgeAwards,
  listBadges,
  listCustomerBadges,
} from './badgeQueries';
import {
  creditAnniversariesJob,
  enqueueAnniversariesJob,
} from './creditAnniversaries';
import {issueVoucher, issueVoucherToTier} from './issueVoucher';
import {listPointsEntries} from './pointsQueries';
import {revokeVoucherIssue} from './revokeVoucherIssue';
import {createBadge, updateBadge} from './saveBadge';
import {createTier, deleteTier, updateTier} from './saveTier';
import {tiers} from './tierQueries';
import {
  getVoucherIssue,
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
  handle(routes.createTier, (tx, {body}) => createTier(tx, body)),
  handle(routes.updateTier, (tx, {id, body}) => updateTier(tx, id, body)),
  handle(routes.deleteTier, (tx, {id}) => deleteTier(tx, id)),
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
  handle(routes.createVoucher, (tx, {body}) => {
    tx.announce('loyalty', 'everyone');
    return vouchers.insert(tx, body);
  }),
  handle(routes.updateVoucher, (tx, {id, body}) => {
    tx.announce('loyalty', 'everyone');
    return vouchers.patch(tx, id, body);
  }),
  handle(routes.listVoucherIssues, (scope, {id, query}) =>
    listVoucherIssues(scope, id, query),
  ),
  handle(routes.getVoucherIssue, (scope, {id, issueId}) =>
    getVoucherIssue(scope, id, issueId),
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
  handle(routes.awardBadge, (tx, {id, body}) =>
    awardBadge(tx, id, body.personId),
  ),
  handle(routes.revokeBadgeAward, (tx, {id}) => revokeBadgeAward(tx, id)),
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
