import {secondsInDay} from 'date-fns/constants';
import {countUse} from '../platform/rateLimits';
import type {Write} from '../platform/scopes';
import {alertOffice} from './alertOffice';

const countToday = (tx: Write, key: string, uses: number) =>
  countUse(tx, {key, uses, seconds: secondsInDay});

/** Counts a mail against the daily caps, and gives the seconds it must wait. */
export async function waitForCaps(tx: Write): Promise<number> {
  const {id} = tx.workspace;
  const {settings} = tx.services;
  const {createdBy} = await tx.db
    .selectFrom('workspaces')
    .select('createdBy')
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  const wait =
    (await countToday(
      tx,
      `mail ${id}`,
      settings.MAIL_DAILY_CAP_PER_WORKSPACE,
    )) ||
    (await countToday(
      tx,
      `mail ${createdBy}`,
      settings.MAIL_DAILY_CAP_PER_CREATOR,
    ));

  if (wait > 0) {
    await alertOffice(tx, {
      kind: 'mail_held',
      title: 'Some mail is waiting',
      body: 'The daily mail limit is reached. The rest goes out within a day.',
    });
  }
  return wait;
}
