import {sql} from 'kysely';
import {countRows} from '../dashboard/Gauges';
import type {Gauges} from '../dashboard/Gauges';
import {feedTime, filterEventsByDate, isOnWall} from './queries';

export const postGauges: Gauges = {
  permission: 'posts:read',
  overview: scope => ({
    draftPosts: countRows(
      scope,
      'posts',
      sql`status = 'draft' and not archived`,
    ),
    upcomingEvents: countRows(
      scope,
      'posts',
      isOnWall,
      filterEventsByDate(scope, 'upcoming'),
    ),
    latestPostTitle: sql`select title from posts
      where workspace_id = ${scope.workspace.id} and ${isOnWall}
      order by ${feedTime} desc, id desc limit 1`,
  }),
};
