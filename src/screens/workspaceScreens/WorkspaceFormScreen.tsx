import {routes} from '@hallkeep/contract';
import {Card} from '../../components/common';
import {TextField} from '../../components/fields';
import {FormPage} from '../../components/pages';
import {PlaceFields} from '../../components/workspaces/PlaceFields';
import {useWorkspace} from '../../providers/workspaceContext';
import {useEdit} from '../../store/queries';

export function WorkspaceFormScreen() {
  const workspace = useWorkspace();
  const save = useEdit(routes.updateWorkspace, workspace);
  return (
    <FormPage
      title="Edit settings"
      schema={routes.updateWorkspace.body}
      initial={workspace}
      onSubmit={save}
      done="Settings saved">
      <Card>
        <TextField name="name" label="Name" kind="name" />
        <PlaceFields />
      </Card>
      <Card>
        <TextField name="address" label="Address" multiline />
        {workspace.can('invoices:read') && (
          <TextField
            name="paymentInstructions"
            label="How to pay"
            hint="Shown on invoices and reminders."
            multiline
          />
        )}
      </Card>
    </FormPage>
  );
}
