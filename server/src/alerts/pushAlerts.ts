import type {NotNull} from 'kysely';
import {amongIds} from '../platform/database/filters';
import {defineJob} from '../platform/jobs/defineJob';
import {selectVisibleAlerts} from './queries';

export const pushAlertsJob = defineJob<{workspaceId: string; ids: string[]}>({
  name: 'push_alerts',
  async run({db, push}, {workspaceId, ids}) {
    const messages = await selectVisibleAlerts(db)
      .clearSelect()
      .innerJoin('users', 'users.id', 'alerts.userId')
      .select(['alerts.id as alertId', 'title', 'body', 'pushToken as token'])
      .where('alerts.workspaceId', '=', workspaceId)
      .where(amongIds('alerts.id', ids))
      .where('read', '=', false)
      .where('pushToken', 'is not', null)
      .where('pushSessionId', 'is not', null)
      .$narrowType<{token: NotNull}>()
      .execute();
    if (messages.length > 0) {
      await push?.send(messages);
    }
  },
});
