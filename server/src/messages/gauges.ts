import {sql} from 'kysely';
import {countRows} from '../dashboard/Gauges';
import type {Gauges} from '../dashboard/Gauges';

export const messageGauges: Gauges = {
  permission: 'messages:read',
  overview: scope => ({
    unreadThreads: countRows(scope, 'threads', sql`office_unread_count > 0`),
  }),
};
