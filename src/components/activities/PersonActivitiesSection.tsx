import {routes} from '@hallkeep/contract';
import {useStack} from '../../navigator/navigation';
import {ListSection} from '../pages';
import {PersonRegistrationCard} from './PersonRegistrationCard';

export function PersonActivitiesSection({personId}: {personId: string}) {
  const stack = useStack();
  return (
    <ListSection
      title="Activities"
      route={routes.listPersonRegistrations}
      input={{id: personId, query: {limit: 3}}}
      Card={PersonRegistrationCard}
      empty="No sign-ups yet."
      onSeeAll={() => stack.navigate('PersonActivityList', {id: personId})}
    />
  );
}
