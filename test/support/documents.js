import {createPdf} from './pdfs';
import {unique} from './unique';

export const DEFAULT_FIELD = {
  page: 1,
  x: 0.1,
  y: 0.2,
  width: 0.3,
  height: 0.08,
};

export const createSignerEmails = count =>
  Array.from({length: count}, () => `${unique('signer')}@example.com`);

export async function uploadDocument(
  user,
  {bytes, title = 'Lease', fileName = 'lease.pdf'} = {},
) {
  const file = new File([bytes ?? (await createPdf())], fileName);
  return user.post('/documents', {title}, {file});
}

/** A draft that is ready to send. Each signer gets a field unless `fields` is given. */
export async function createDraft(
  user,
  {emails = createSignerEmails(1), fields, ...upload} = {},
) {
  const {id, version} = await uploadDocument(user, upload);
  return user.patch(`/documents/${id}`, {
    version,
    signers: emails.map((email, index) => ({email, order: index + 1})),
    fields:
      fields ??
      emails.map((_, signerIdx) => ({
        ...DEFAULT_FIELD,
        signerIdx,
        y: 0.2 + signerIdx / 10,
      })),
  });
}

/** Sends a new document as the owner. `links` are the paths mailed to its signers. */
export async function createSentDocument({owner, server}, options) {
  const {id} = await createDraft(owner, options);
  const path = `/documents/${id}`;
  const document = await owner.post(`${path}/send`);
  await server.runJobs();
  const emails = document.signers.map(({email}) => email);
  const links = emails.map(email => server.mailbox.findSigningPath(email));
  return {...document, path, emails, links};
}

export const signByLink = (server, link, body) =>
  server.anonymous.post(link, {name: 'Mira Tan', consent: true, ...body});

/** Has every signer sign with `signature`. `completedPdf` is the sealed file. */
export async function createCompletedDocument(
  office,
  {signature, ...options} = {},
) {
  const {owner, server} = office;
  const sent = await createSentDocument(office, options);
  for (const link of sent.links) {
    await signByLink(server, link, signature);
  }
  await server.runJobs();
  const {rawPayload} = await owner.raw('GET', `${sent.path}/completed.pdf`);
  return {...sent, ...(await owner.get(sent.path)), completedPdf: rawPayload};
}
