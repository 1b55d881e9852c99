import {sql} from 'kysely';
import {countRows, rowsOf, valuesOf} from '../dashboard/Gauges';
import type {Gauges} from '../dashboard/Gauges';
import {duringDays, onDays} from '../platform/database/filters';
import {isOpen} from './queries';
import {buildSalesTable} from './salesQueries';

export const orderGauges: Gauges = {
  permission: 'orders:read',
  figures: (scope, days) => ({
    completedOrders: countRows(scope, 'orders', onDays('completedOn', days)),
  }),
  daily: (scope, days) => ({
    salesMinor: sql`select day, sign * total_minor from ${buildSalesTable(scope, days)}`,
  }),
  engaged: (scope, days) => [
    valuesOf('personId')(
      scope,
      'orders',
      sql`person_id is not null`,
      duringDays(scope, 'createdAt', days),
    ),
  ],
  steps: scope => ({sale: rowsOf(scope, 'orders')}),
  overview: scope => ({
    openOrders: countRows(scope, 'orders', isOpen),
    placedOrders: countRows(scope, 'orders', sql`status = 'placed'`),
  }),
};
