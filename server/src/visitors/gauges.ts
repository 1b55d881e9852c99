import {countRows} from '../dashboard/Gauges';
import type {Gauges} from '../dashboard/Gauges';
import {equals} from '../platform/database/filters';

export const visitorGauges: Gauges = {
  permission: 'visitors:read',
  overview: scope => ({
    expectedVisitors: countRows(
      scope,
      'visitors',
      equals('status', 'expected'),
      equals('expectedDate', scope.today),
    ),
  }),
};
