import {routes} from '@hallkeep/contract';
import {Card} from '../../components/common';
import {TextField} from '../../components/fields';
import {FormPage} from '../../components/pages';
import {useUser} from '../../store/hooks';
import {useWrite} from '../../store/queries';

export function JoinWorkspaceScreen() {
  const joinWorkspace = useWrite(routes.joinWorkspace);
  return (
    <FormPage
      title="Join with a code"
      submitLabel="Join"
      schema={routes.joinWorkspace.body}
      initial={{name: useUser()?.displayName}}
      onSubmit={body => joinWorkspace({body})}>
      <Card>
        <TextField
          name="code"
          label="Join code"
          kind="code"
          hint="Your shop, building or association can give you one."
          autoFocus
        />
        <TextField
          name="name"
          label="Your name"
          kind="name"
          hint="As the office knows you."
        />
      </Card>
    </FormPage>
  );
}
