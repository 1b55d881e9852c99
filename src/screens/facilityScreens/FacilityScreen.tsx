import {useState} from 'react';
import {routes} from '@hallkeep/contract';
import {ArchiveButton, Notice} from '../../components/common';
import {BookingCard} from '../../components/facilities/BookingCard';
import {ClosuresSection} from '../../components/facilities/ClosuresSection';
import {DayStrip} from '../../components/facilities/DayStrip';
import {
  formatCapacity,
  formatOpeningHours,
} from '../../components/facilities/facilityDisplay';
import {SlotGrid} from '../../components/facilities/SlotGrid';
import {ListSection, RecordPage} from '../../components/pages';
import {useStack} from '../../navigator/navigation';
import type {ScreenProps} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';
import {useRead, useWrite} from '../../store/queries';

/** The booking calendar of one facility. */
export function FacilityScreen({
  route,
}: ScreenProps<{id: string; day?: string}>) {
  const {id} = route.params;
  const stack = useStack();
  const workspace = useWorkspace();
  const [day, setDay] = useState(route.params.day ?? workspace.today);
  const reading = useRead(routes.getFacility, {id});
  const availability = useRead(routes.getAvailability, {id, query: {day}});
  const update = useWrite(routes.updateFacility);
  const canEdit = workspace.can('facilities:full');
  const dayQuery = {facilityId: id, from: day, to: day};
  const title = reading.data?.name ?? 'Facility';

  const sections = (
    <>
      <ListSection
        title="Bookings"
        route={routes.listBookings}
        input={{query: {...dayQuery, cancelled: false, limit: 20}}}
        Card={BookingCard}
        empty="No bookings on this day."
        onSeeAll={() =>
          stack.navigate('BookingList', {
            title: `${title}, ${workspace.day(day)}`,
            query: dayQuery,
            filter: 'all',
          })
        }
      />
      <ClosuresSection facilityId={id} day={day} />
    </>
  );
  return (
    <RecordPage
      title={title}
      sections={sections}
      reading={reading}
      renderEnd={facility =>
        canEdit && (
          <ArchiveButton
            record={facility}
            update={update}
            effect="It will take no more bookings. Its past bookings stay."
          />
        )
      }
      onEdit={
        canEdit && (facility => stack.navigate('FacilityForm', {facility}))
      }>
      {facility => (
        <>
          <Notice
            icon="clock-outline"
            message={
              facility.archived
                ? 'Archived. It takes no bookings.'
                : `${formatOpeningHours(facility)} · ${formatCapacity(facility)}`
            }
          />
          <DayStrip selectedDay={day} onSelect={setDay} />
          <SlotGrid facility={facility} availability={availability} />
        </>
      )}
    </RecordPage>
  );
}
