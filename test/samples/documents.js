import {
  createCompletedDocument,
  createDraft,
  createSentDocument,
  signByLink,
} from '../support/documents';
import {PNG_BYTES} from '../support/images';
import {createPdf} from '../support/pdfs';

async function createDraftRequest({owner}) {
  const {id} = await createDraft(owner);
  return {id};
}

async function createSentRequest(office, caller) {
  const {id} = await createSentDocument(office, {emails: [caller.email]});
  return {id};
}

export const listDocuments = () => ({query: {q: 'lease'}});
export const getDocument = createSentRequest;
export const listDocumentTrail = createSentRequest;
export const downloadOriginalDocument = createSentRequest;
export const getSignatureRequest = createSentRequest;
export const cancelDocument = createSentRequest;
export const remindSigner = createSentRequest;
export const copyDocument = createDraftRequest;
export const deleteDocument = createDraftRequest;
export const sendDocument = createDraftRequest;

export const createDocument = async () => ({
  body: {title: 'Lease'},
  file: new File([await createPdf()], 'lease.pdf'),
});

export async function updateDocument({owner}) {
  const {id, version} = await createDraft(owner);
  return {id, body: {version, title: 'Lease renewal'}};
}

export async function downloadCompletedDocument(office, caller) {
  const {id} = await createCompletedDocument(office, {emails: [caller.email]});
  return {id};
}

export async function downloadSignatureImage(office) {
  const {id, signers, links} = await createSentDocument(office);
  const signaturePng = PNG_BYTES.toString('base64');
  await signByLink(office.server, links[0], {signaturePng});
  return {id, signerId: signers[0].id};
}

export async function replaceSigningLink(office) {
  const {id, signers} = await createSentDocument(office);
  return {id, signerId: signers[0].id};
}
