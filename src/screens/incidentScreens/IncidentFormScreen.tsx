import {MAX_INCIDENT_PHOTOS, routes} from '@hallkeep/contract';
import type {Incident} from '@hallkeep/contract';
import {Card} from '../../components/common';
import {
  ImageField,
  RecordField,
  TextField,
  personSource,
  unitSource,
} from '../../components/fields';
import {LocationField} from '../../components/incidents/LocationField';
import {FormPage} from '../../components/pages';
import type {ScreenProps} from '../../navigator/navigation';
import {useSave} from '../../store/queries';

type Params = {incident?: Incident; unit?: {id: string; label: string}};

export function IncidentFormScreen({route}: ScreenProps<Params | undefined>) {
  const {incident, unit} = route.params ?? {};
  const save = useSave(routes.reportIncident, routes.updateIncident, incident);
  return (
    <FormPage
      title={incident ? 'Edit incident' : 'New incident'}
      submitLabel={incident ? 'Save' : 'Report incident'}
      schema={routes.reportIncident.body}
      initial={incident ?? {unitId: unit?.id ?? null}}
      onSubmit={save}
      done={incident ? 'Incident saved' : 'Incident reported'}>
      <Card>
        <TextField
          name="title"
          label="Title"
          placeholder="Leak in the car park"
          autoFocus={!incident}
        />
        <TextField name="description" label="Description" multiline />
      </Card>
      <Card>
        <RecordField
          optional
          name="unitId"
          label="Unit"
          placeholder="Common area"
          source={unitSource}
          initialTitle={incident?.unitLabel ?? unit?.label}
        />
        <RecordField
          optional
          name="personId"
          label="Resident"
          placeholder="None"
          hint="They can see this incident and follow its progress."
          source={personSource}
          initialTitle={incident?.personName}
        />
        <LocationField name="location" label="Location" />
      </Card>
      <Card>
        <ImageField
          name="photoUrls"
          label="Photos"
          maxCount={MAX_INCIDENT_PHOTOS}
        />
      </Card>
    </FormPage>
  );
}
