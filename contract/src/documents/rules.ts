import type {Permission} from '../access';
import type {
  DocumentDetail,
  DocumentSigner,
  DocumentStatus,
  DocumentSummary,
  SignerStatus,
} from './records';

// File systems allow 255 bytes in a name, and a character takes up to four.
const MAX_FILE_NAME_TITLE_LENGTH = 60;

type SigningProgress = Pick<DocumentSummary, 'status' | 'signers'>;
type SignerFields = Pick<DocumentSummary, 'signers' | 'fields'>;

/** What a user needs to edit, send, follow up or cancel the document. */
export const getDocumentPermission = ({
  isMinutes,
}: Pick<DocumentDetail, 'isMinutes'>): Permission =>
  isMinutes ? 'polls:full' : 'documents:work';

export const isOutForSigning = ({status}: {status: DocumentStatus}) =>
  status === 'pending' || status === 'signed';

export const sortSigners = <Signer extends {order: number}>(
  signers: readonly Signer[],
) => [...signers].sort((a, b) => a.order - b.order);

/** The signer whose turn it is, if any. */
export const findDueSigner = (document: SigningProgress) =>
  isOutForSigning(document)
    ? sortSigners(document.signers).find(({signedAt}) => !signedAt)
    : undefined;

export function getSignerStatus(
  document: SigningProgress,
  signer: DocumentSigner,
): SignerStatus {
  if (signer.signedAt) {
    return 'signed';
  }
  if (signer.declinedAt) {
    return 'declined';
  }
  if (document.status === 'cancelled') {
    return 'cancelled';
  }
  return findDueSigner(document)?.id === signer.id ? 'due' : 'waiting';
}

/** Signers may share an address, so this prefers the next one who has not signed. */
export function findSignerByEmail(document: SigningProgress, email: string) {
  const matches = sortSigners(document.signers).filter(
    signer => signer.email === email,
  );
  return matches.find(({signedAt}) => !signedAt) ?? matches[0];
}

export const getSignerFields = (
  {signers, fields}: SignerFields,
  signer: {id: string},
) => fields.filter(({signerIdx}) => signers[signerIdx]?.id === signer.id);

/** Why a draft cannot be sent yet, or undefined when it can. */
export function findSendProblem(draft: SignerFields) {
  if (draft.signers.length === 0) {
    return 'Add a signer before sending.';
  }
  const signer = sortSigners(draft.signers).find(
    each => getSignerFields(draft, each).length === 0,
  );
  return (
    signer &&
    `Place a signature field for ${signer.displayName} before sending.`
  );
}

/** True while the signer has something to sign, or a completed file to download. */
export const canReplaceLink = (
  document: SigningProgress,
  signer: DocumentSigner,
) =>
  document.status === 'completed' ||
  (isOutForSigning(document) && !signer.signedAt);

export const getCompletedFileName = ({title}: {title: string}) =>
  `${[...title].slice(0, MAX_FILE_NAME_TITLE_LENGTH).join('')} (signed).pdf`;
