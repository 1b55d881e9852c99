import type {BodyOf, SignatureField, routes} from '@hallkeep/contract';
import {invalidField, refused} from '../platform/AppError';
import {files, readFileBytes, saveFile} from '../platform/files/fileStore';
import type {CallerWrite, Write} from '../platform/scopes';
import {inspectUpload} from './inspectUpload';
import {lockManagedDocument} from './lockManagedDocument';
import {documents} from './queries';

// Allows for floating-point error in a field that ends at the edge of its page.
const PAGE_EDGE = 1.000001;

type DraftChanges = BodyOf<typeof routes.updateDocument>;
type NewSigner = NonNullable<DraftChanges['signers']>[number];

export interface NewDocument {
  title: string;
  fileName: string;
  bytes: Buffer;
  /** The result of `inspectUpload`, if the caller already has it. */
  pageAspectRatios?: number[];
  signers?: NewSigner[];
  fields?: SignatureField[];
}

function validateFields(
  fields: SignatureField[],
  signerCount: number,
  pageCount: number,
) {
  fields.forEach(({signerIdx, page, x, y, width, height}, index) => {
    const path = `fields[${index}]`;
    if (signerIdx >= signerCount) {
      throw invalidField(`${path}.signerIdx`, 'This field has no signer.');
    }
    if (page > pageCount) {
      throw invalidField(`${path}.page`, `This PDF has no page ${page}.`);
    }
    if (x + width > PAGE_EDGE || y + height > PAGE_EDGE) {
      throw invalidField(path, `A field runs off the edge of page ${page}.`);
    }
  });
}

async function replaceSigners(
  tx: Write,
  documentId: string,
  signers: NewSigner[],
) {
  if (new Set(signers.map(({order}) => order)).size < signers.length) {
    throw invalidField('signers', 'Give each signer a different order.');
  }
  const documentKey = {workspaceId: tx.workspace.id, documentId};
  await tx.db
    .deleteFrom('documentSigners')
    .where(eb => eb.and(documentKey))
    .execute();
  if (signers.length > 0) {
    const rows = signers.map(({email, name, order}, signerIdx) => ({
      ...documentKey,
      signerIdx,
      signingOrder: order,
      email,
      name: name ?? null,
    }));
    await tx.db.insertInto('documentSigners').values(rows).execute();
  }
}

export async function lockDraft(tx: CallerWrite, id: string, version?: number) {
  const document = await lockManagedDocument(tx, id, version);
  if (document.status !== 'drafted') {
    throw refused('This document is no longer a draft.');
  }
  return document;
}

/** Stores a PDF as a draft, or refuses it with the cause. */
export async function createDocument(tx: Write, document: NewDocument) {
  const {title, fileName, bytes, signers = [], fields = []} = document;
  const pageAspectRatios =
    document.pageAspectRatios ?? (await inspectUpload(bytes));
  validateFields(fields, signers.length, pageAspectRatios.length);
  const file = await saveFile(tx, {
    name: fileName,
    mediaType: 'application/pdf',
    bytes,
  });
  const {id} = await documents.insert(tx, {
    title,
    fileId: file.id,
    fileHash: file.sha256,
    pageAspectRatios,
    fields: JSON.stringify(fields),
  });
  await replaceSigners(tx, id, signers);
  return documents.get(tx, id);
}

export async function updateDraft(
  tx: CallerWrite,
  id: string,
  changes: DraftChanges,
) {
  const draft = await lockDraft(tx, id, changes.version);
  const signerCount = (changes.signers ?? draft.signers).length;
  const fields =
    changes.fields ??
    draft.fields.filter(({signerIdx}) => signerIdx < signerCount);
  validateFields(fields, signerCount, draft.pageAspectRatios.length);
  if (changes.signers) {
    await replaceSigners(tx, id, changes.signers);
  }
  return documents.update(tx, id, {
    title: changes.title,
    fields: JSON.stringify(fields),
  });
}

export async function deleteDraft(tx: CallerWrite, id: string) {
  const {fileId} = await lockDraft(tx, id);
  await documents.remove(tx, id);
  await files.remove(tx, fileId);
}

export async function copyToDraft(tx: Write, id: string) {
  const source = await documents.get(tx, id);
  const copy = await createDocument(tx, {
    ...source,
    bytes: await readFileBytes(tx, source.fileId),
    signers: source.signers.map(signer => ({...signer, email: signer.email!})),
  });
  if (copy.fileHash !== source.fileHash) {
    throw refused('The stored PDF has changed. Upload the original again.');
  }
  return copy;
}
