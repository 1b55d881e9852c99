import {moduleNames, modules, routes} from '@hallkeep/contract';
import {Card} from '../../components/common';
import {RadioField, TextField} from '../../components/fields';
import {FormPage} from '../../components/pages';
import {PlaceFields} from '../../components/workspaces/PlaceFields';
import {modulePurposes} from '../../constants/modules';
import {useAppDispatch} from '../../store/hooks';
import {useWrite} from '../../store/queries';
import {workspaceOpened} from '../../store/slices/sessionSlice';

const moduleOptions = modules.map(value => ({
  value,
  label: moduleNames[value],
  hint: modulePurposes[value],
}));

export function CreateWorkspaceScreen() {
  const dispatch = useAppDispatch();
  const create = useWrite(routes.createWorkspace);
  return (
    <FormPage
      title="New workspace"
      submitLabel="Create workspace"
      schema={routes.createWorkspace.body}
      initial={{timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone}}
      onSubmit={body => create({body})}
      onSaved={workspace => dispatch(workspaceOpened(workspace))}>
      <Card>
        <TextField
          name="name"
          label="Name"
          kind="name"
          placeholder="Shop, building or club"
        />
        <RadioField name="module" label="Module" options={moduleOptions} />
      </Card>
      <Card>
        <PlaceFields />
      </Card>
    </FormPage>
  );
}
