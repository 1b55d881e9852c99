import {countRows, rowsOf} from '../dashboard/Gauges';
import type {Gauges} from '../dashboard/Gauges';
import {equals} from '../platform/database/filters';
import {isPromotionApplicable} from './queries';

export const catalogueGauges: Gauges = {
  permission: 'catalogue:read',
  steps: scope => ({catalogue: rowsOf(scope, 'catalogItems')}),
  overview: scope => ({
    activeItems: countRows(scope, 'catalogItems', equals('status', 'active')),
    lowStockItems: countRows(scope, 'catalogItems', equals('lowStock', true)),
    runningPromotions: countRows(
      scope,
      'promotions',
      isPromotionApplicable(scope),
    ),
  }),
};
