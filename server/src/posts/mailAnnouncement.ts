import {sql} from 'kysely';
import {formatInstant} from '@hallkeep/contract';
import type {Post} from '@hallkeep/contract';
import {defineLetter, queueMail} from '../outbox/letters';
import {isActivePerson} from '../people/queries';
import {always, amongIds} from '../platform/database/filters';
import type {WorkspaceScope, Write} from '../platform/scopes';
import type {PostRow} from './postDetails';
import {isOnWall, posts} from './queries';

/** "31 May 2025, 14:00 · Main hall", or an empty string if the post has neither. */
export const formatDateAndVenue = (
  {workspace}: WorkspaceScope,
  {eventAt, venue}: Post,
) =>
  [eventAt && formatInstant(eventAt, workspace.timeZone), venue]
    .filter(Boolean)
    .join(' · ');

export const announcementLetter = defineLetter(
  'announcement',
  async (tx, postId) => {
    const post = await posts
      .select(tx)
      .where('id', '=', postId)
      .where(isOnWall)
      .executeTakeFirst();
    return (
      post && {
        subject: `${tx.workspace.name}: ${post.title}`,
        paragraphs: [formatDateAndVenue(tx, post), post.body].filter(Boolean),
      }
    );
  },
);

/** Queues one mail for each address of the audience that does not have one for this post. */
export async function mailAnnouncement(tx: Write, post: PostRow) {
  const isInAudience =
    post.mailAudience === 'units'
      ? sql`people.id in (select person_id from residencies
          where workspace_id = ${tx.workspace.id} and starts_on <= ${tx.today}
            and ${amongIds('unitId', post.mailUnitIds)})`
      : always;
  const {rows} = await sql<{email: string}>`
    select email from people
    where workspace_id = ${tx.workspace.id} and email is not null
      and ${isActivePerson} and ${isInAudience}
    except
    select recipient from mails
    where workspace_id = ${tx.workspace.id} and source_id = ${post.id}
      and status <> 'dropped'`.execute(tx.db);
  await queueMail(
    tx,
    announcementLetter,
    rows.map(({email}) => ({sourceId: post.id, to: email})),
  );
}
