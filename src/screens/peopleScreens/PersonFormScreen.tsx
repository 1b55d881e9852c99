import {
  canChangePersonStatus,
  personNouns,
  relations,
  routes,
} from '@hallkeep/contract';
import type {Person} from '@hallkeep/contract';
import {Card, optionsOf} from '../../components/common';
import {
  ChoiceField,
  DateField,
  RecordField,
  SelectField,
  TextField,
  unitSource,
} from '../../components/fields';
import {FormPage} from '../../components/pages';
import {InviteAsField} from '../../components/people/InviteAsField';
import type {ScreenProps} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';
import {useSave} from '../../store/queries';

const statusOptions = optionsOf(['active', 'suspended', 'left']);

type Params = {person?: Person; unit?: {id: string; label: string}};

export function PersonFormScreen({route}: ScreenProps<Params | undefined>) {
  const {person, unit} = route.params ?? {};
  const workspace = useWorkspace();
  const {module, today} = workspace;
  const save = useSave(routes.createPerson, routes.updatePerson, person);
  return (
    <FormPage
      title={`${person ? 'Edit' : 'New'} ${personNouns[module]}`}
      schema={routes.createPerson.body}
      initial={person ?? {joinedAt: today, unitId: unit?.id, relation: 'owner'}}
      onSubmit={save}
      done="Saved">
      <Card>
        <TextField name="name" label="Name" kind="name" autoFocus={!person} />
        <TextField
          name="phone"
          label="Phone"
          kind="phone"
          placeholder="Optional"
        />
        <TextField
          name="email"
          label="E-mail"
          kind="email"
          placeholder="Optional"
        />
        <DateField name="joinedAt" label="Joined" />
        {person &&
          person.status !== 'waiting' &&
          canChangePersonStatus(workspace, person) && (
            <SelectField name="status" label="Status" options={statusOptions} />
          )}
      </Card>
      {module === 'property' && !person && (
        <Card>
          <RecordField
            optional
            name="unitId"
            label="Unit"
            source={unitSource}
            initialTitle={unit?.label}
          />
          <ChoiceField
            name="relation"
            label="Owner or tenant"
            options={optionsOf(relations)}
          />
        </Card>
      )}
      {!person && <InviteAsField />}
    </FormPage>
  );
}
