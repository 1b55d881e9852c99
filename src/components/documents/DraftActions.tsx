import {findSendProblem, routes} from '@hallkeep/contract';
import type {DocumentDetail} from '@hallkeep/contract';
import {useWrite} from '../../store/queries';
import {ActionButton, DeleteButton, FormButton, Section, Text} from '../common';

export function DraftActions({document}: {document: DocumentDetail}) {
  const send = useWrite(routes.sendDocument);
  const deleteDocument = useWrite(routes.deleteDocument);
  const {id, version, signers} = document;
  const sendProblem = findSendProblem(document);
  return (
    <>
      {signers.length > 0 && (
        <Section title="Signature fields">
          <Text size={14} tone="muted">
            {sendProblem ??
              'Every signer has a field, so this is ready to send.'}
          </Text>
          <FormButton
            label="Place fields"
            icon="signature-freehand"
            look={sendProblem ? 'primary' : 'outline'}
            to={['DocumentFields', {document}]}
          />
          {!sendProblem && (
            <ActionButton
              label="Send for signing"
              icon="send"
              confirm={{
                title: 'Send for signing?',
                message:
                  'Every signer is mailed a link. The document cannot be edited afterwards.',
              }}
              done="Document sent"
              onPress={() => send({id, body: {version}})}
            />
          )}
        </Section>
      )}
      <DeleteButton
        label="Delete draft"
        confirm={{
          title: 'Delete this draft?',
          message: 'Its PDF, signers and fields are deleted for good.',
        }}
        done="Draft deleted"
        onDelete={() => deleteDocument({id})}
      />
    </>
  );
}
