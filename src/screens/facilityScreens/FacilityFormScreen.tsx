import {routes} from '@hallkeep/contract';
import type {Facility} from '@hallkeep/contract';
import {Card, TwoColumns} from '../../components/common';
import {DateField, NumberField, TextField} from '../../components/fields';
import {FormPage} from '../../components/pages';
import type {ScreenProps} from '../../navigator/navigation';
import {useSave} from '../../store/queries';

const defaults = {
  slotMinutes: 60,
  capacity: 1,
  openFrom: '08:00',
  openTo: '22:00',
};

export function FacilityFormScreen({
  route,
}: ScreenProps<{facility: Facility} | undefined>) {
  const facility = route.params?.facility;
  const save = useSave(routes.createFacility, routes.updateFacility, facility);
  return (
    <FormPage
      title={facility ? 'Edit facility' : 'New facility'}
      schema={routes.createFacility.body}
      initial={facility ?? defaults}
      onSubmit={save}
      done="Facility saved">
      <Card>
        <TextField
          name="name"
          label="Name"
          placeholder="Tennis court"
          autoFocus={!facility}
        />
        <NumberField
          name="capacity"
          label="Capacity"
          hint="How many bookings it takes at the same time."
        />
      </Card>
      <Card>
        <TwoColumns>
          <DateField name="openFrom" label="Opens" mode="time" />
          <DateField
            name="openTo"
            label="Closes"
            mode="time"
            hint="00:00 is midnight."
          />
        </TwoColumns>
        <NumberField
          name="slotMinutes"
          label="Slot length in minutes"
          hint="The calendar offers slots of this length."
        />
      </Card>
    </FormPage>
  );
}
