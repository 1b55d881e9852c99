import type {DocumentSigner, DocumentStatus, SignerStatus} from './records';

interface SigningProgress {
  status: DocumentStatus;
  signers: DocumentSigner[];
}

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
