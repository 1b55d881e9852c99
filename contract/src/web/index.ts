import type {RouteTable} from '../wire';

export const webRoutes = {
  getWebAsset: {
    method: 'GET',
    path: '/assets/:version/:name',
    summary: 'Download a script, stylesheet or font of the public pages',
    access: 'public',
    reply: 'application/octet-stream',
  },
} as const satisfies RouteTable;
