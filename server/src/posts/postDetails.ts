import {sql} from 'kysely';
import type {PostDelivery} from '@hallkeep/contract';
import {recordsIn} from '../platform/database/records';
import {activeRegistrations, posts} from './queries';

const delivery = sql<PostDelivery>`(
  select json_build_object(
    'recipient_count', count(*),
    'sent_count', count(*) filter (where m.status = 'sent'),
    'failing_count', count(*) filter (where m.status = 'failing'),
    'held_count', count(*) filter (where m.status = 'held'),
    'units', array(
      select json_build_object('id', u.id, 'label', u.label) from units u
      where u.workspace_id = posts.workspace_id and u.id = any(posts.mail_unit_ids)
      order by u.label))
  from mails m
  where m.workspace_id = posts.workspace_id and m.source_id = posts.id
    and m.status <> 'dropped')`;

/** `posts` with the fields that only the office may read. */
export const postDetails = recordsIn('posts', 'post', scope =>
  posts
    .select(scope)
    .select([
      'mailAudience',
      'mailUnitIds',
      delivery.as('delivery'),
      sql<number>`(select count(*) from ${activeRegistrations} and r.attended)`.as(
        'attendedCount',
      ),
    ]),
);

export type PostRow = Awaited<ReturnType<typeof postDetails.get>>;
