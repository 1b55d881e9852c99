import {routes} from '@hallkeep/contract';
import type {QueryOf} from '@hallkeep/contract';
import {BookingCard} from '../../components/facilities/BookingCard';
import {ListPage} from '../../components/pages';
import {useStack} from '../../navigator/navigation';
import type {ScreenProps} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';

const filters = {
  upcoming: {label: 'Upcoming', query: {upcoming: true, cancelled: false}},
  requests: {label: 'To approve', query: {upcoming: true, status: 'requested'}},
  past: {label: 'Past', query: {upcoming: false, cancelled: false}},
  cancelled: {label: 'Cancelled', query: {status: 'cancelled'}},
  all: {label: 'All', query: {}},
} as const;

type Params = {
  title?: string;
  /** Applies under every chip. */
  query?: QueryOf<typeof routes.listBookings>;
  filter?: keyof typeof filters;
};

export function BookingListScreen({route}: ScreenProps<Params | undefined>) {
  const {title = 'Bookings', query, filter = 'upcoming'} = route.params ?? {};
  const stack = useStack();
  const {can} = useWorkspace();
  return (
    <ListPage
      title={title}
      route={routes.listBookings}
      input={{query}}
      searchHint="Resident, unit or facility"
      filters={Object.values(filters)}
      startOn={filters[filter].query}
      Card={BookingCard}
      add={
        can('bookings:workOwn') && {
          label: 'Book a facility',
          onPress: () => stack.navigate('FacilityList'),
        }
      }
      empty={{
        icon: 'calendar-check',
        title: 'No upcoming bookings',
        message: 'Bookings and residents’ requests appear here.',
      }}
    />
  );
}
