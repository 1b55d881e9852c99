import {
  canRescheduleBooking,
  dayIn,
  formatDayInterval,
  routes,
} from '@hallkeep/contract';
import {ButtonRow, Facts, RowCard, SheetButton} from '../../components/common';
import {BookingStatusButtons} from '../../components/facilities/BookingStatusButtons';
import {getBookingPill} from '../../components/facilities/getBookingPill';
import {RescheduleSheet} from '../../components/facilities/RescheduleSheet';
import {RecordPage} from '../../components/pages';
import {ResidentLinkCards} from '../../components/units/ResidentLinkCards';
import {useStack} from '../../navigator/navigation';
import type {ScreenProps} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';
import {useRead} from '../../store/queries';
import {useNow} from '../../utils/time/useNow';

export function BookingScreen({route}: ScreenProps<{id: string}>) {
  const stack = useStack();
  const {can, zone, today, instant} = useWorkspace();
  const now = useNow();
  return (
    <RecordPage
      title="Booking"
      reading={useRead(routes.getBooking, route.params)}>
      {booking => (
        <>
          <RowCard
            title={formatDayInterval(booking, zone, today)}
            status={getBookingPill(booking, now)}>
            <Facts of={{Booked: instant(booking.createdAt)}} />
            {can('bookings:work') && canRescheduleBooking(booking, now) && (
              <ButtonRow>
                <SheetButton pill look="outline" label="Change time">
                  {close => (
                    <RescheduleSheet booking={booking} onClose={close} />
                  )}
                </SheetButton>
              </ButtonRow>
            )}
            <BookingStatusButtons booking={booking} now={now} />
          </RowCard>
          <RowCard
            icon="calendar-clock"
            title={booking.facilityName}
            details={['See its calendar']}
            onPress={() =>
              stack.navigate('Facility', {
                id: booking.facilityId,
                day: dayIn(booking.start, zone),
              })
            }
          />
          <ResidentLinkCards record={booking} />
        </>
      )}
    </RecordPage>
  );
}
