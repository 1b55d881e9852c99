import {sql} from 'kysely';
import {countRows, rowsOf, valuesOf} from '../dashboard/Gauges';
import type {Gauges} from '../dashboard/Gauges';
import {duringDays, equals} from '../platform/database/filters';
import {hasVoucherStatus} from './voucherQueries';

const notArchived = equals('archived', false);

export const loyaltyGauges: Gauges = {
  permission: 'orders:read',
  // Spending points counts as redeeming. Redeeming a voucher is counted with its order.
  engaged: (scope, days) => [
    valuesOf('personId')(
      scope,
      'voucherIssues',
      sql`points_spent > 0`,
      duringDays(scope, 'createdAt', days),
    ),
  ],
  steps: scope => ({tiers: rowsOf(scope, 'tiers')}),
  overview: scope => ({
    tiers: countRows(scope, 'tiers'),
    availableVouchers: countRows(
      scope,
      'vouchers',
      notArchived,
      hasVoucherStatus(scope, 'available'),
    ),
    badges: countRows(scope, 'badges', notArchived),
  }),
};
