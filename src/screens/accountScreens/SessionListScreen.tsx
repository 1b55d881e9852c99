import {routes} from '@hallkeep/contract';
import {SessionCard} from '../../components/account/SessionCard';
import {Notice} from '../../components/common';
import {ListPage} from '../../components/pages';

export function SessionListScreen() {
  return (
    <ListPage
      title="Signed-in devices"
      route={routes.listSessions}
      searchHint="Device name"
      Card={SessionCard}
      summary={
        <Notice message="Sign out any device that you have lost or do not recognise." />
      }
      empty={{
        icon: 'cellphone-link',
        title: 'No devices',
        message: 'A device appears here when you sign in on it.',
      }}
    />
  );
}
