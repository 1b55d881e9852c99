import {countRows, rowsOf} from '../dashboard/Gauges';
import type {Gauges} from '../dashboard/Gauges';
import {equals} from '../platform/database/filters';

export const unitGauges: Gauges = {
  permission: 'units:read',
  steps: scope => ({units: rowsOf(scope, 'units')}),
  overview: scope => ({
    units: countRows(scope, 'units', equals('archived', false)),
  }),
};
