import {MAX_PAGE_SIZE, buildDayInterval, routes} from '@hallkeep/contract';
import {useWorkspace} from '../../providers/workspaceContext';
import {useWrite} from '../../store/queries';
import {SheetButton} from '../common';
import {CheckField, InstantField, TextField} from '../fields';
import {FormSheet, ListSection} from '../pages';
import {ClosureCard} from './ClosureCard';

interface Props {
  facilityId: string;
  /** A new closure defaults to the whole of this day. */
  day: string;
}

export function ClosuresSection({facilityId: id, day}: Props) {
  const {can, zone, today} = useWorkspace();
  const createClosure = useWrite(routes.createClosure, {keyByContent: true});
  const addButton = (
    <SheetButton look="link" label="Add closure">
      {close => (
        <FormSheet
          title="Add closure"
          schema={routes.createClosure.body}
          initial={buildDayInterval(day, '00:00', '23:59', zone)}
          onSubmit={body => createClosure({id, body})}
          done="Closure added"
          onClose={close}>
          <TextField
            name="reason"
            label="Reason"
            placeholder="Resurfacing"
            hint="Residents see this."
          />
          <InstantField name="start" label="From" min={today} />
          <InstantField name="end" label="Until" min={today} />
          <CheckField
            name="cancelBookings"
            label="Cancel bookings in this period"
            hint="Residents who use the app get an alert."
          />
        </FormSheet>
      )}
    </SheetButton>
  );
  return (
    <ListSection
      title="Closures"
      route={routes.listClosures}
      input={{id, query: {limit: MAX_PAGE_SIZE}}}
      Card={ClosureCard}
      empty="No closure is planned."
      action={can('facilities:full') && addButton}
    />
  );
}
