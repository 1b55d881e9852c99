import {routes} from '@hallkeep/contract';
import {AlertCard} from '../components/alerts/AlertCard';
import {IconButton} from '../components/common';
import {ListPage} from '../components/pages';
import {useIsOffline} from '../store/hooks';
import {useRead, useWrite} from '../store/queries';
import {useTask} from '../utils/feedback/useTask';

export function InboxScreen() {
  const isOffline = useIsOffline();
  const unreadCount = useRead(routes.countUnreadAlerts, {}).data?.count;
  const markAllRead = useWrite(routes.markAllAlertsRead);
  const {run} = useTask();
  return (
    <ListPage
      title="Inbox"
      route={routes.listAlerts}
      searchHint="Search alerts"
      filters={[{label: 'All'}, {label: 'Unread', query: {read: false}}]}
      Card={AlertCard}
      renderActions={() => (
        <IconButton
          icon="check-all"
          label="Mark all read"
          disabled={isOffline || !unreadCount}
          onPress={() => run(() => markAllRead({}))}
        />
      )}
      empty={{
        icon: 'inbox',
        title: 'No alerts yet',
        message: 'What needs your attention appears here as it happens.',
      }}
    />
  );
}
