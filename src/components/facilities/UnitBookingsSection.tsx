import {routes} from '@hallkeep/contract';
import {useStack} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';
import {Button} from '../common';
import {ListSection} from '../pages';
import type {UnitReference} from '../units/UnitReference';
import {UnitBookingCard} from './UnitBookingCard';

export function UnitBookingsSection({unit}: {unit: UnitReference}) {
  const stack = useStack();
  const {can} = useWorkspace();
  return (
    <ListSection
      title="Bookings"
      route={routes.listBookings}
      input={{query: {unitId: unit.id, limit: 3}}}
      Card={UnitBookingCard}
      empty="No facility has been booked."
      onSeeAll={() =>
        stack.navigate('BookingList', {
          title: `Bookings of ${unit.label}`,
          query: {unitId: unit.id},
          filter: 'all',
        })
      }
      action={
        can('bookings:work') &&
        !unit.archived && (
          <Button
            look="link"
            label="Book"
            onPress={() => stack.navigate('FacilityList')}
          />
        )
      }
    />
  );
}
