import {
  countOf,
  findDueSigner,
  isOutForSigning,
  sortSigners,
} from '@hallkeep/contract';
import type {DocumentSummary} from '@hallkeep/contract';
import {documentStatusPills} from '../../constants/documents';
import {useWorkspace} from '../../providers/workspaceContext';
import {ProgressBar, ProgressSteps, RowCard} from '../common';

// More steps than this do not fit a phone that is 320 points wide.
const MAX_SIGNER_STEPS = 3;
const MAX_STEP_LABEL_LENGTH = 7;

interface Props {
  document: DocumentSummary;
  onPress?(): void;
}

function describeProgress(document: DocumentSummary) {
  const dueSigner = findDueSigner(document);
  if (dueSigner) {
    return `Waiting for ${dueSigner.displayName}`;
  }
  if (document.status === 'signed') {
    return document.hashMismatch ? 'Cannot be completed' : 'Being sealed';
  }
  const decliner = document.signers.find(({declinedAt}) => declinedAt);
  return decliner
    ? `Declined by ${decliner.displayName}`
    : countOf(document.signers.length, 'signer');
}

function formatStepLabel(displayName: string) {
  const [firstWord = ''] = displayName.split(/[\s@]/);
  const characters = [...firstWord];
  return characters.length > MAX_STEP_LABEL_LENGTH
    ? `${characters.slice(0, MAX_STEP_LABEL_LENGTH - 2).join('')}…`
    : firstWord;
}

function SignerSteps({signers}: Pick<DocumentSummary, 'signers'>) {
  const signedCount = signers.filter(({signedAt}) => signedAt).length;
  if (signers.length > MAX_SIGNER_STEPS) {
    return (
      <ProgressBar label="Signatures" fraction={signedCount / signers.length} />
    );
  }
  const signerSteps = sortSigners(signers).map(
    ({displayName}) =>
      ({label: formatStepLabel(displayName), icon: 'draw-pen'}) as const,
  );
  return (
    <ProgressSteps
      steps={[
        {label: 'Sent', icon: 'send'},
        ...signerSteps,
        {label: 'Sealed', icon: 'seal-variant'},
      ]}
      reached={1 + signedCount}
    />
  );
}

export function DocumentProgressCard({document, onPress}: Props) {
  const {instant} = useWorkspace();
  const {completedAt, sentAt, createdAt} = document;
  return (
    <RowCard
      title={document.title}
      details={[
        `${describeProgress(document)}\n${instant(completedAt ?? sentAt ?? createdAt)}`,
      ]}
      status={documentStatusPills[document.status]}
      onPress={onPress}>
      {isOutForSigning(document) && <SignerSteps signers={document.signers} />}
    </RowCard>
  );
}
