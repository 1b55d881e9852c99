import {routes} from '@hallkeep/contract';
import type {Person, PersonStatus} from '@hallkeep/contract';
import {useEdit} from '../../store/queries';
import type {Option} from '../common';
import {ChoiceField} from '../fields';
import {FormSheet} from '../pages';

const statusOptions: Option<PersonStatus>[] = [
  {value: 'active', label: 'Active', hint: 'They take part in everything.'},
  {
    value: 'suspended',
    label: 'Suspended',
    hint: 'Their access and announcement mail pause until you restore them. Upcoming sign-ups are cancelled.',
  },
  {
    value: 'left',
    label: 'Left',
    hint: 'Their records stay. To use the app again they need a new invitation.',
  },
];

export function PersonStatusSheet({
  person,
  onClose,
}: {
  person: Person;
  onClose(): void;
}) {
  const saveStatus = useEdit(routes.updatePerson, person);
  return (
    <FormSheet
      title="Change status"
      subtitle={person.name}
      submitLabel="Save"
      schema={routes.updatePerson.body.pick(['status'])}
      initial={{status: person.status}}
      onSubmit={saveStatus}
      onClose={onClose}>
      <ChoiceField name="status" label="Status" options={statusOptions} />
    </FormSheet>
  );
}
