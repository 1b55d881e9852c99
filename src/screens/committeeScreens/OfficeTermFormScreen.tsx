import {routes} from '@hallkeep/contract';
import type {OfficeTerm} from '@hallkeep/contract';
import {Card, DeleteButton} from '../../components/common';
import {
  CheckField,
  DateField,
  RecordField,
  TextField,
  personSource,
} from '../../components/fields';
import {FormPage} from '../../components/pages';
import type {ScreenProps} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';
import {useSave, useWrite} from '../../store/queries';

export function OfficeTermFormScreen({
  route,
}: ScreenProps<{term: OfficeTerm} | undefined>) {
  const term = route.params?.term;
  const {today} = useWorkspace();
  const save = useSave(routes.createOfficeTerm, routes.updateOfficeTerm, term);
  const deleteTerm = useWrite(routes.deleteOfficeTerm);
  return (
    <FormPage
      title={term ? 'Edit term' : 'New office holder'}
      schema={routes.createOfficeTerm.body}
      initial={term ?? {startsOn: today, signsMinutes: true}}
      onSubmit={save}
      done="Term saved">
      <Card>
        <RecordField
          name="personId"
          label="Member"
          source={personSource}
          initialTitle={term?.personName}
        />
        <TextField name="title" label="Office" placeholder="Secretary" />
        <CheckField
          name="signsMinutes"
          label="Signs the minutes"
          hint="Minutes prepared during this term go to them for signing."
        />
      </Card>
      <Card>
        <DateField name="startsOn" label="First day" />
        <DateField
          optional
          name="endsOn"
          label="Last day"
          placeholder="No end date"
        />
      </Card>
      {term && (
        <DeleteButton
          label="Delete term"
          confirm={{
            title: 'Delete this term?',
            message:
              'Delete only a mistake. To keep a finished term on record, set its last day.',
          }}
          done="Term deleted"
          onDelete={() => deleteTerm({id: term.id})}
        />
      )}
    </FormPage>
  );
}
