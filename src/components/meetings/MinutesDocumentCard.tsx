import {routes} from '@hallkeep/contract';
import type {DocumentStatus} from '@hallkeep/contract';
import {useStack} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';
import {useWrite} from '../../store/queries';
import {ActionButton, RowCard} from '../common';

const signingText = {title: 'Out for signing', detail: 'See who has signed'};

const statusTexts: Record<DocumentStatus, typeof signingText> = {
  drafted: {title: 'Ready to send', detail: 'Read the file first'},
  pending: signingText,
  signed: signingText,
  completed: {title: 'Signed and sealed', detail: 'See the signatures'},
  cancelled: {title: 'Signing was cancelled', detail: 'See the reason'},
};

interface Props {
  documentId: string;
  status: DocumentStatus;
}

export function MinutesDocumentCard({documentId: id, status}: Props) {
  const stack = useStack();
  const {can} = useWorkspace();
  const sendDocument = useWrite(routes.sendDocument);
  const deleteDocument = useWrite(routes.deleteDocument);
  const {title, detail} = statusTexts[status];
  return (
    <RowCard
      icon="file-sign"
      tone={status === 'completed' ? 'green' : 'purple'}
      title={title}
      details={[detail]}
      onPress={() => stack.navigate('Document', {id})}>
      {status === 'drafted' && can('polls:full') && (
        <>
          <ActionButton
            label="Send for signing"
            confirm={{
              title: 'Send the minutes?',
              message:
                'Each signer gets a link by e-mail. Once all have signed, this meeting can no longer be changed.',
            }}
            done="Minutes sent"
            onPress={() => sendDocument({id, body: {}})}
          />
          <ActionButton
            look="link"
            label="Discard to make changes"
            confirm={{
              title: 'Discard this file?',
              message:
                'The meeting and all that you wrote here stay. An uploaded PDF must be uploaded again.',
            }}
            onPress={() => deleteDocument({id})}
          />
        </>
      )}
    </RowCard>
  );
}
