import {countRows, rowsOf} from '../dashboard/Gauges';
import type {Gauges} from '../dashboard/Gauges';
import {hasTermStatus} from './queries';

export const committeeGauges: Gauges = {
  permission: 'polls:read',
  steps: scope => ({committee: rowsOf(scope, 'officeTerms')}),
  overview: scope => ({
    currentOfficeTerms: countRows(
      scope,
      'officeTerms',
      hasTermStatus(scope, 'current'),
    ),
  }),
};
