import {countOf, inWords, routes} from '@hallkeep/contract';
import type {MailError, MailStatus, OutgoingMail} from '@hallkeep/contract';
import type {Tone} from '../../constants/theme';
import {useWorkspace} from '../../providers/workspaceContext';
import {useWrite} from '../../store/queries';
import {ActionButton, ButtonRow, RowCard, Text} from '../common';

const statusTones: Partial<Record<MailStatus, Tone>> = {
  failing: 'red',
  held: 'yellow',
};

const errorMessages: Record<MailError, string> = {
  recipient_refused: 'The address was refused. Check how it is spelt.',
  message_refused: 'The mail server refused the message.',
  server_unavailable: 'The mail server is not available.',
};

function describeDelay({status, lastError, failureCount}: OutgoingMail) {
  if (lastError) {
    return `${errorMessages[lastError]} Tried ${countOf(failureCount, 'time')}.`;
  }
  return status === 'held'
    ? 'The daily mail limit is reached. This goes out when the limit resets.'
    : 'Waiting for its turn.';
}

export function UnsentMailCard({item}: {item: OutgoingMail}) {
  const {instant} = useWorkspace();
  const retryMail = useWrite(routes.retryMail);
  const cancelMail = useWrite(routes.cancelMail);
  const {id, recipient, status} = item;
  const tone = statusTones[status] ?? 'blue';
  return (
    <RowCard
      icon="email-outline"
      tone={tone}
      title={inWords(item.kind)}
      details={[instant(item.createdAt)]}
      status={{label: inWords(status), tone}}>
      <Text weight="semibold">{recipient}</Text>
      <Text size={14} tone="muted">
        {describeDelay(item)}
      </Text>
      <ButtonRow>
        {status !== 'queued' && (
          <ActionButton
            pill
            label="Try again"
            done="Trying again"
            onPress={() => retryMail({id})}
          />
        )}
        <ActionButton
          pill
          look="danger"
          label="Don’t send"
          confirm={{
            title: 'Give up on this mail?',
            message: `${recipient} will not receive it.`,
          }}
          done="Mail cancelled"
          onPress={() => cancelMail({id})}
        />
      </ButtonRow>
    </RowCard>
  );
}
