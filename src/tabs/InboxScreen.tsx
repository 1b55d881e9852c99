import {routes} from '@hallkeep/contract';
import {AlertCard} from '../components/alerts/AlertCard';
import {ActionIconButton} from '../components/common';
import {ListPage} from '../components/pages';
import {useRead, useWrite} from '../store/queries';

export function InboxScreen() {
  const unreadCount = useRead(routes.countUnreadAlerts, {}).data?.count;
  const markAllRead = useWrite(routes.markAllAlertsRead);
  return (
    <ListPage
      title="Inbox"
      route={routes.listAlerts}
      searchHint="Search alerts"
      filters={[{label: 'All'}, {label: 'Unread', query: {read: false}}]}
      Card={AlertCard}
      renderActions={() => (
        <ActionIconButton
          icon="check-all"
          label="Mark all read"
          disabled={!unreadCount}
          onPress={() => markAllRead({})}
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
