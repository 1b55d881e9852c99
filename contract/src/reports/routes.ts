import {CSV_MEDIA_TYPE} from '../exports';
import {W, dayRangeFilter} from '../wire';
import type {RouteTable} from '../wire';
import {reportNames} from './definitions';
import {reportRecord} from './records';

export const reportRoutes = {
  getReport: {
    method: 'GET',
    path: `${W}/reports/:report`,
    summary: `Read a report; \`report\` is one of ${reportNames.join(', ')}`,
    access: 'dashboard:read',
    topics: ['catalogue', 'invoices', 'loyalty', 'orders', 'people', 'units'],
    query: dayRangeFilter,
    reply: reportRecord,
  },
  exportReport: {
    method: 'GET',
    path: `${W}/reports/:report/export.csv`,
    summary: 'Export a report',
    access: 'oversight:full',
    query: dayRangeFilter,
    reply: CSV_MEDIA_TYPE,
  },
} as const satisfies RouteTable;
