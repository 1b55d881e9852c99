import {routes} from '@hallkeep/contract';
import {Card} from '../../components/common';
import {TextField} from '../../components/fields';
import {FormPage} from '../../components/pages';
import {useAppDispatch, useUser} from '../../store/hooks';
import {useWrite} from '../../store/queries';
import {userChanged} from '../../store/slices/sessionSlice';

export function ProfileScreen() {
  const dispatch = useAppDispatch();
  const update = useWrite(routes.updateMe);
  return (
    <FormPage
      title="Your name"
      schema={routes.updateMe.body}
      initial={{displayName: useUser()?.displayName}}
      onSubmit={async body => dispatch(userChanged(await update({body})))}>
      <Card>
        <TextField
          name="displayName"
          label="Name"
          kind="name"
          hint="Your teams see it beside what you do."
          autoFocus
        />
      </Card>
    </FormPage>
  );
}
