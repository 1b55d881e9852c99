import {object, string} from 'yup';
import {W, filter} from '../wire';
import type {RouteTable} from '../wire';
import {exportableLists} from './lists';

export const CSV_MEDIA_TYPE = 'text/csv; charset=utf-8';

// The chosen list's own query schema validates these.
const listFilters = Object.fromEntries(
  Object.values(exportableLists)
    .flatMap(({query}) => Object.keys(query.fields))
    .filter(name => name !== 'limit' && name !== 'cursor')
    .map(name => [name, string().typeError('Send this filter once.')]),
);

export const getListFileName = (list: string, today: string) =>
  `${list}-${today}.csv`;

export const getArchiveFileName = (today: string) => `workspace-${today}.zip`;

export const exportRoutes = {
  exportList: {
    method: 'GET',
    path: `${W}/exports/:list.csv`,
    summary:
      'Export a list; it takes that list’s filters, and `id` if the list belongs to a record',
    access: 'oversight:full',
    query: object({...listFilters, id: filter.id}),
    reply: CSV_MEDIA_TYPE,
  },
  exportWorkspace: {
    method: 'GET',
    path: `${W}/exports/workspace.zip`,
    summary: 'Download the whole workspace',
    access: 'settings:full',
    reply: 'application/zip',
  },
} as const satisfies RouteTable;
