import {AREA_PLACES, routes} from '@hallkeep/contract';
import type {Unit} from '@hallkeep/contract';
import {Card} from '../../components/common';
import {NumberField, TextField} from '../../components/fields';
import {FormPage} from '../../components/pages';
import type {ScreenProps} from '../../navigator/navigation';
import {useSave} from '../../store/queries';

export function UnitFormScreen({route}: ScreenProps<{unit: Unit} | undefined>) {
  const unit = route.params?.unit;
  const save = useSave(routes.createUnit, routes.updateUnit, unit);
  return (
    <FormPage
      title={unit ? 'Edit unit' : 'New unit'}
      schema={routes.createUnit.body}
      initial={unit}
      onSubmit={save}
      done="Unit saved">
      <Card>
        <TextField
          name="label"
          label="Label"
          kind="code"
          placeholder="A-2-01"
          autoFocus={!unit}
        />
        <NumberField
          name="areaSqm"
          label="Area in m²"
          hint="Needed only for fees charged by area."
          places={AREA_PLACES}
        />
      </Card>
    </FormPage>
  );
}
