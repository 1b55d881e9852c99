import type {DocumentSigner, DocumentSummary} from '@hallkeep/contract';

// Each export returns the changes to PATCH into a draft.

export interface SignerDetails {
  email: string;
  name?: string | null;
}

const toSignerInput = ({email, name, order}: DocumentSigner) => ({
  // Null only for members, who cannot read drafts.
  email: email!,
  name,
  order,
});

export function addSigner({signers}: DocumentSummary, details: SignerDetails) {
  const lastOrder = Math.max(0, ...signers.map(({order}) => order));
  return {
    signers: [
      ...signers.map(toSignerInput),
      {...details, order: lastOrder + 1},
    ],
  };
}

export const editSigner = (
  {signers}: DocumentSummary,
  edited: DocumentSigner,
  details: SignerDetails,
) => ({
  signers: signers.map(signer =>
    signer.id === edited.id
      ? {...details, order: signer.order}
      : toSignerInput(signer),
  ),
});

/** Swaps only `order`, so every field's `signerIdx` still names its signer. */
export function swapSigners(
  {signers}: DocumentSummary,
  first: DocumentSigner,
  second: DocumentSigner,
) {
  const newOrders = {[first.id]: second.order, [second.id]: first.order};
  return {
    signers: signers.map(signer => ({
      ...toSignerInput(signer),
      order: newOrders[signer.id] ?? signer.order,
    })),
  };
}

export function removeSigner(
  {signers, fields}: DocumentSummary,
  removed: DocumentSigner,
) {
  const removedIdx = signers.findIndex(({id}) => id === removed.id);
  return {
    signers: signers.filter(({id}) => id !== removed.id).map(toSignerInput),
    fields: fields
      .filter(({signerIdx}) => signerIdx !== removedIdx)
      .map(field =>
        field.signerIdx > removedIdx
          ? {...field, signerIdx: field.signerIdx - 1}
          : field,
      ),
  };
}
