import type {Topic} from '../access';
import {W} from '../wire';
import type {RouteTable} from '../wire';

export const HEARTBEAT_SECONDS = 15;

/** The data of a `change` event: which kinds of record to fetch again. */
export interface ChangeEvent {
  topics: Topic[];
}

export const liveRoutes = {
  streamEvents: {
    method: 'GET',
    path: `${W}/events`,
    summary: 'Hear which kinds of record change, as server-sent events',
    access: 'anyRole',
    reply: 'text/event-stream',
  },
} as const satisfies RouteTable;
