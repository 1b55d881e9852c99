import {
  canReplaceLink,
  getDocumentPermission,
  getSignerStatus,
  routes,
} from '@hallkeep/contract';
import type {DocumentDetail, DocumentSigner} from '@hallkeep/contract';
import {signerStatusPills} from '../../constants/documents';
import {useWorkspace} from '../../providers/workspaceContext';
import {useWrite} from '../../store/queries';
import {ActionButton, Avatar, ButtonRow, RowCard} from '../common';

interface Props {
  document: DocumentDetail;
  signer: DocumentSigner;
}

/** A signer of a document that has been sent. */
export function SignerCard({document, signer}: Props) {
  const {can, instant} = useWorkspace();
  const canManage = can(getDocumentPermission(document));
  const remind = useWrite(routes.remindSigner);
  const replaceLink = useWrite(routes.replaceSigningLink);
  const {displayName, email, signedAt, viewedAt} = signer;
  const status = getSignerStatus(document, signer);
  const viewDetail = viewedAt ? `Viewed ${instant(viewedAt)}` : 'Not viewed';
  const activity = signedAt ? instant(signedAt) : viewDetail;
  // A member is not sent the other signers' addresses.
  const showsEmail = email !== null && email !== displayName;
  return (
    <RowCard
      leading={<Avatar name={displayName} />}
      title={displayName}
      details={[showsEmail ? `${email}\n${activity}` : activity]}
      status={signerStatusPills[status]}>
      {canManage && canReplaceLink(document, signer) && (
        <ButtonRow>
          <ActionButton
            pill
            look={signedAt ? 'link' : 'outline'}
            label="Send new link"
            confirm={{
              title: 'Send a new link?',
              message: `Earlier links sent to ${email} will stop working.`,
            }}
            done="New link sent"
            onPress={() => replaceLink({id: document.id, signerId: signer.id})}
          />
          {status === 'due' && (
            <ActionButton
              pill
              label="Remind"
              done="Reminder sent"
              onPress={() => remind({id: document.id})}
            />
          )}
        </ButtonRow>
      )}
    </RowCard>
  );
}
