import {routes} from '@hallkeep/contract';
import type {Person} from '@hallkeep/contract';
import {Card} from '../../components/common';
import {TextField} from '../../components/fields';
import {FormPage} from '../../components/pages';
import {RoleField} from '../../components/team/RoleField';
import type {ScreenProps} from '../../navigator/navigation';
import {useWrite} from '../../store/queries';

export function InviteScreen({
  route,
}: ScreenProps<{person: Person} | undefined>) {
  const person = route.params?.person;
  const invite = useWrite(routes.invite);
  return (
    <FormPage
      title={`Invite ${person?.name ?? 'someone'}`}
      submitLabel="Send invitation"
      schema={routes.invite.body}
      initial={{
        email: person?.email,
        personId: person?.id,
        role: person ? 'member' : 'staff',
      }}
      onSubmit={body => invite({body})}
      done="Invitation sent">
      <Card>
        <TextField
          name="email"
          label="E-mail"
          kind="email"
          hint="They sign in with this address."
        />
        <RoleField />
      </Card>
    </FormPage>
  );
}
