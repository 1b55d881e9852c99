import {routes} from '@hallkeep/contract';
import type {Post} from '@hallkeep/contract';
import {useWorkspace} from '../../providers/workspaceContext';
import {useWrite} from '../../store/queries';
import {ActionButton, ButtonRow} from '../common';
import {useRegistrationState} from '../posts/usePostStatus';

/** Registers the user's linked person, or cancels that registration. */
export function SignUpButton({activity}: {activity: Post}) {
  const {id, ownRegistration} = activity;
  const {personId} = useWorkspace();
  const state = useRegistrationState(activity);
  const createRegistration = useWrite(routes.createRegistration);
  const updateRegistration = useWrite(routes.updateRegistration);

  if (ownRegistration && !ownRegistration.attended && state !== 'ended') {
    const {id: registrationId, version} = ownRegistration;
    return (
      <ButtonRow>
        <ActionButton
          pill
          look="outline"
          label="Cancel my sign-up"
          confirm={{
            title: 'Give up your place?',
            message: 'You can sign up again only while sign-up is open.',
          }}
          done="Sign-up cancelled"
          onPress={() =>
            updateRegistration({
              id,
              registrationId,
              body: {version, status: 'cancelled'},
            })
          }
        />
      </ButtonRow>
    );
  }
  if (ownRegistration || !personId || state !== 'open') {
    return null;
  }
  return (
    <ButtonRow>
      <ActionButton
        pill
        label="Sign me up"
        done="You have a place"
        onPress={() => createRegistration({id, body: {}})}
      />
    </ButtonRow>
  );
}
