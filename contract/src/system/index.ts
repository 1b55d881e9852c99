import {is} from '../wire';
import type {RouteTable} from '../wire';

export const systemRoutes = {
  health: {
    method: 'GET',
    path: '/health',
    summary: 'Answers 200 while the database does',
    access: 'public',
    reply: is.shape({healthy: is.flag}),
  },
  openApi: {
    method: 'GET',
    path: '/openapi.json',
    summary: 'Describe every route',
    access: 'public',
    reply: 'application/json',
  },
} as const satisfies RouteTable;
