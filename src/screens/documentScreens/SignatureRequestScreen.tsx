import {routes} from '@hallkeep/contract';
import type {SignerStatus} from '@hallkeep/contract';
import {Notice, RowCard} from '../../components/common';
import {OpenSigningPageButton} from '../../components/documents/OpenSigningPageButton';
import {RecordPage} from '../../components/pages';
import type {ScreenProps} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';
import {useRead} from '../../store/queries';

const prompts: Record<
  SignerStatus | 'completed',
  {message: string; buttonLabel?: string}
> = {
  waiting: {
    message: 'Others sign before you. We will tell you when it is your turn.',
    buttonLabel: 'Read the document',
  },
  due: {
    message: 'It is your turn. The signing page opens in your browser.',
    buttonLabel: 'Read and sign',
  },
  signed: {
    message:
      'You have signed. We will mail you the sealed copy when it is completed.',
  },
  completed: {
    message: 'Everyone has signed.',
    buttonLabel: 'Get the completed PDF',
  },
  declined: {message: 'You declined to sign this document.'},
  cancelled: {
    message: 'This document was cancelled, so there is nothing to sign.',
  },
};

export function SignatureRequestScreen({route}: ScreenProps<{id: string}>) {
  const {instant} = useWorkspace();
  return (
    <RecordPage
      title="Your signature"
      reading={useRead(routes.getSignatureRequest, route.params)}>
      {({id, title, status, signerStatus, senderName, sentAt}) => {
        const {message, buttonLabel} =
          prompts[status === 'completed' ? status : signerStatus];
        return (
          <>
            <RowCard
              icon="file-sign"
              title={title}
              details={[`From ${senderName}`, sentAt && instant(sentAt)]}
            />
            <Notice message={message} />
            {!!buttonLabel && (
              <OpenSigningPageButton documentId={id} label={buttonLabel} />
            )}
          </>
        );
      }}
    </RecordPage>
  );
}
