import {
  findDueSigner,
  getDocumentPermission,
  isOutForSigning,
  routes,
  sortSigners,
} from '@hallkeep/contract';
import type {DocumentDetail} from '@hallkeep/contract';
import {useStack} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';
import {useUser} from '../../store/hooks';
import {useWrite} from '../../store/queries';
import {ActionButton, Notice, Section} from '../common';
import {ReasonButton} from '../pages';
import {DownloadCompletedButton} from './DownloadCompletedButton';
import {OpenSigningPageButton} from './OpenSigningPageButton';
import {SignerCard} from './SignerCard';

export function SentDocumentSections({document}: {document: DocumentDetail}) {
  const stack = useStack();
  const user = useUser();
  const canManage = useWorkspace().can(getDocumentPermission(document));
  const cancel = useWrite(routes.cancelDocument);
  const copy = useWrite(routes.copyDocument);
  const {id, status} = document;
  const dueSigner = findDueSigner(document);

  async function openCopy() {
    const draft = await copy({id});
    stack.replace('Document', {id: draft.id});
  }

  return (
    <>
      {document.hashMismatch && (
        <Notice
          tone="red"
          message="The stored PDF changed after it was uploaded, so it cannot be sealed. Send the original again as a new document."
        />
      )}
      {dueSigner && dueSigner.email === user?.email && (
        <OpenSigningPageButton documentId={id} label="Read and sign" />
      )}
      {status === 'completed' && (
        <DownloadCompletedButton document={document} />
      )}
      <Section title="Signers">
        {sortSigners(document.signers).map(signer => (
          <SignerCard key={signer.id} document={document} signer={signer} />
        ))}
      </Section>
      {canManage && isOutForSigning(document) && (
        <ReasonButton
          label="Cancel document"
          warning="Nobody can sign it afterwards, and every signer is mailed your reason. This cannot be undone."
          done="Document cancelled"
          onSubmit={body => cancel({id, body})}
        />
      )}
      {canManage && !isOutForSigning(document) && !document.hashMismatch && (
        <ActionButton
          label="Copy to a new draft"
          icon="content-copy"
          look="outline"
          done="Draft created"
          onPress={openCopy}
        />
      )}
    </>
  );
}
