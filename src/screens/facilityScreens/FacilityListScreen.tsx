import {routes} from '@hallkeep/contract';
import {FacilityCard} from '../../components/facilities/FacilityCard';
import {ListPage} from '../../components/pages';
import {useStack} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';

export function FacilityListScreen() {
  const stack = useStack();
  const {can} = useWorkspace();
  return (
    <ListPage
      title="Facilities"
      route={routes.listFacilities}
      searchHint="Facility name"
      filters={[
        {label: 'In use'},
        {label: 'Archived', query: {archived: true}},
      ]}
      Card={FacilityCard}
      add={
        can('facilities:full') && {
          label: 'Add a facility',
          onPress: () => stack.navigate('FacilityForm'),
        }
      }
      empty={{
        icon: 'calendar-clock',
        title: 'No facilities yet',
        message: 'Each hall, court or pool that you add gets its own calendar.',
      }}
    />
  );
}
