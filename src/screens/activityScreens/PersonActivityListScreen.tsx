import {routes} from '@hallkeep/contract';
import {PersonRegistrationCard} from '../../components/activities/PersonRegistrationCard';
import {ListPage} from '../../components/pages';
import {postIcons} from '../../constants/posts';
import type {ScreenProps} from '../../navigator/navigation';

export function PersonActivityListScreen({route}: ScreenProps<{id: string}>) {
  return (
    <ListPage
      title="Their activities"
      route={routes.listPersonRegistrations}
      input={route.params}
      searchHint="Activity"
      Card={PersonRegistrationCard}
      empty={{
        icon: postIcons.event,
        title: 'No sign-ups yet',
        message: 'Add them from an activity’s sign-up list.',
      }}
    />
  );
}
