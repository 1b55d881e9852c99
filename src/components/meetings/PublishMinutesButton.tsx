import {routes} from '@hallkeep/contract';
import type {Meeting} from '@hallkeep/contract';
import {useWrite} from '../../store/queries';
import {ActionButton} from '../common';

export function PublishMinutesButton({meeting}: {meeting: Meeting}) {
  const {id, version, minutesPublished} = meeting;
  const updateMeeting = useWrite(routes.updateMeeting);
  const togglePublished = () =>
    updateMeeting({id, body: {version, minutesPublished: !minutesPublished}});
  return minutesPublished ? (
    <ActionButton
      look="link"
      label="Hide from members"
      done="Minutes hidden"
      onPress={togglePublished}
    />
  ) : (
    <ActionButton
      look="outline"
      label="Publish to members"
      confirm={{
        title: 'Publish the minutes?',
        message:
          'Every member can then download the sealed file, with the names of those present and the signers’ e-mail and IP addresses.',
      }}
      done="Minutes published"
      onPress={togglePublished}
    />
  );
}
