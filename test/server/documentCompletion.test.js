import {hash} from 'node:crypto';
import {PDF, PdfArray, PdfDict, PdfName, PdfNumber} from '@libpdf/core';
import {describe, expect, test} from 'vitest';
import {completeDocumentJob} from '../../server/src/signing/completeDocument';
import {
  DEFAULT_FIELD,
  createCompletedDocument,
  createSentDocument,
  createSignerEmails,
  signByLink,
} from '../support/documents';
import {PNG_BYTES} from '../support/images';
import {createPdf, readPdfItems, readPdfText} from '../support/pdfs';
import {verifySeals} from '../support/pdfSeals';
import {NOW, startTestServer} from '../support/testServer';

const VALID_SEAL = {isValid: true, coversWholeFile: true};

const server = await startTestServer();
const serverWithCertificate = await startTestServer({
  SEAL_CERTIFICATE_PATH: 'test/fixtures/testSeal.p12',
  SEAL_CERTIFICATE_PASSWORD: 'test-only',
});
const office = await server.openOffice('org');
const {owner} = office;

const createBox = numbers =>
  new PdfArray(numbers.map(number => PdfNumber.of(number)));

const createPdfWithBox = (boxName, numbers, rotate) =>
  createPdf([{rotate}], pdf =>
    pdf.getPage(0).dict.set(boxName, createBox(numbers)),
  );

/** A page whose rotation comes from an inner node of the page tree, and its CropBox from the root. */
const createPdfWithInheritedGeometry = () =>
  createPdf([{}], pdf => {
    const page = pdf.getPage(0);
    const rootRef = pdf.getCatalog().getRef('Pages');
    const innerRef = pdf.register(
      PdfDict.of({
        Type: PdfName.of('Pages'),
        Parent: rootRef,
        Kids: PdfArray.of(page.ref),
        Count: PdfNumber.of(1),
        Rotate: PdfNumber.of(90),
      }),
    );
    page.dict.set('Parent', innerRef);
    pdf.getObject(rootRef).set('Kids', PdfArray.of(innerRef));
    pdf.getObject(rootRef).set('CropBox', createBox([40, 400, 400, 840]));
  });

const findItem = async (bytes, text) =>
  (await readPdfItems(bytes)).find(item => item.text === text);

async function countCompletions({path, emails}) {
  const trail = await owner.list(`${path}/trail`);
  const mails = server.mailbox.to(emails[0]);
  return {
    trailEntries: trail.filter(({action}) => action === 'completed').length,
    mails: mails.filter(({subject}) => subject.startsWith('Completed')).length,
  };
}

async function createDocumentAwaitingSeal() {
  const sent = await createSentDocument(office);
  await signByLink(server, sent.links[0]);
  return sent;
}

describe('a document completed by two signers', async () => {
  const completed = await createCompletedDocument(office, {
    emails: createSignerEmails(2),
    signature: {name: 'Łucja Nguyễn 陈'},
  });
  const {completedPdf, emails} = completed;
  const checkHash = async sha256 =>
    (await server.anonymous.post('/check/document', {hash: sha256})).match;

  test('has one valid PAdES seal, applied last', async () => {
    expect(await verifySeals(completedPdf)).toMatchObject([VALID_SEAL]);
    expect(completedPdf.includes('/ETSI.CAdES.detached')).toBe(true);
  });

  test('shows a name in mixed scripts legibly', async () => {
    expect(await readPdfText(completedPdf)).toContain(
      'Łucja Nguyễn 陈 Signed 18 May 2025, 10:00',
    );
  });

  test('has a certificate with signers, times, IP addresses and the original hash', async () => {
    const text = await readPdfText(completedPdf);
    for (const expected of [
      ...emails,
      'Sent 18 May 2025, 10:00 UTC+08:00',
      'IP address 127.0.0.1',
      completed.fileHash,
    ]) {
      expect(text).toContain(expected);
    }
  });

  test('is mailed as a link to every signer and the sender', async () => {
    for (const email of [...emails, owner.email]) {
      const {text} = server.mailbox
        .to(email)
        .find(({subject}) => subject === 'Completed: Lease');
      const [path] = text.match(/\/sign\/\S+$/);
      const {rawPayload} = await server.anonymous.raw(
        'GET',
        `${path}/document.pdf`,
      );
      expect(hash('sha256', rawPayload)).toBe(completed.completedHash);
    }
  });

  test('is recognised by its hash', async () => {
    expect(await checkHash(hash('sha256', completedPdf))).toEqual({
      workspaceName: office.name,
      completedAt: NOW,
      signerCount: 2,
    });
  });

  test('is not recognised by the hash of its unsigned original', async () => {
    expect(await checkHash(completed.fileHash)).toBeNull();
  });
});

test.each([
  ...[0, 90, 180, 270].map(rotate => [
    `rotation ${rotate} and an offset CropBox`,
    () => createPdfWithBox('CropBox', [100, 150, 412, 592], rotate),
  ]),
  [
    'MediaBox [0 842 595 0]',
    () => createPdfWithBox('MediaBox', [0, 842, 595, 0]),
  ],
  ['inherited geometry', createPdfWithInheritedGeometry],
])(
  'a signature on a page with %s is upright and inside its field',
  async (_, createBytes) => {
    const {completedPdf} = await createCompletedDocument(office, {
      bytes: await createBytes(),
    });
    const signature = await findItem(completedPdf, 'Mira Tan');
    const {x, y, width, height} = DEFAULT_FIELD;
    expect(signature).toMatchObject({page: 1, isUpright: true});
    expect((signature.x + signature.right) / 2).toBeCloseTo(x + width / 2);
    expect(signature.y).toBeGreaterThan(y);
    expect(signature.y).toBeLessThan(y + height);
  },
);

test('appending the certificate preserves what pages inherit from the page tree', async () => {
  const bytes = await createPdfWithInheritedGeometry();
  const {completedPdf} = await createCompletedDocument(office, {bytes});
  const expectedItem = await findItem(bytes, 'Tenancy agreement');
  expect(expectedItem.isUpright).toBe(false);
  expect(await findItem(completedPdf, 'Tenancy agreement')).toEqual(
    expectedItem,
  );
});

test.each([
  [
    'only an owner password',
    () => createPdf([{}], pdf => pdf.setProtection({ownerPassword: 'owner'})),
  ],
  [
    'an empty signature field',
    () =>
      createPdf([{}], pdf =>
        pdf.getOrCreateForm().createSignatureField('Tenant'),
      ),
  ],
  [
    'bytes before its header',
    async () => Buffer.concat([Buffer.alloc(600, ' '), await createPdf()]),
  ],
  [
    'bytes after its end',
    async () => Buffer.concat([await createPdf(), Buffer.alloc(4096, 'x')]),
  ],
])('a PDF with %s is sealed', async (_, createBytes) => {
  const {completedPdf} = await createCompletedDocument(office, {
    bytes: await createBytes(),
  });
  expect(await verifySeals(completedPdf)).toMatchObject([VALID_SEAL]);
  expect(await readPdfText(completedPdf)).toContain('Tenancy agreement');
});

describe('a completed form', async () => {
  const bytes = await createPdf([{}], pdf => {
    const form = pdf.getOrCreateForm();
    const box = {x: 50, width: 200, height: 60};
    const rentField = form.createTextField('Rent', {defaultValue: '1,200'});
    pdf.getPage(0).drawField(rentField, {...box, y: 100});
    pdf.getPage(0).drawField(form.createTextField('Notes'), {...box, y: 300});
    pdf
      .getPage(0)
      .drawField(form.createTextField('Sign here'), {...box, y: 610});
  });
  const {completedPdf} = await createCompletedDocument(office, {bytes});
  const form = (await PDF.load(completedPdf)).getForm();

  test('keeps its values, read-only', () => {
    const rentField = form.getTextField('Rent');
    expect([rentField.getValue(), rentField.isReadOnly()]).toEqual([
      '1,200',
      true,
    ]);
  });

  test('hides only the empty field that would cover the signature', () => {
    const hiddenFields = form
      .getTextFields()
      .filter(field => field.getWidgets()[0].isHidden());
    expect(hiddenFields.map(({name}) => name)).toEqual(['Sign here']);
  });
});

test('a drawn signature is stamped as an image in place of the name', async () => {
  const signature = {signaturePng: PNG_BYTES.toString('base64')};
  const {completedPdf} = await createCompletedDocument(office, {signature});
  expect(completedPdf.includes('/Subtype /Image')).toBe(true);
  expect(await findItem(completedPdf, 'Mira Tan')).toBeUndefined();
});

test('the seal uses the certificate named in settings', async () => {
  const {completedPdf} = await createCompletedDocument(
    await serverWithCertificate.openOffice('business'),
  );
  expect(await verifySeals(completedPdf)).toEqual([
    {...VALID_SEAL, commonName: 'Test seal'},
  ]);
});

test('the generated private key is stored encrypted', async () => {
  const [{stored}] = await server.sql(
    'select encrypted_key_pair as stored from seal_keys',
  );
  expect(stored.includes('PRIVATE KEY')).toBe(false);
  expect(
    server.services.secrets
      .decrypt('document seal', stored)
      .includes('PRIVATE KEY'),
  ).toBe(true);
});

test('sealing that fails once is retried, and completes exactly once', async () => {
  const document = await createDocumentAwaitingSeal();
  await server.sql('alter table seal_keys rename to unavailable_seal_keys');
  await server.runJobs();
  await server.sql('alter table unavailable_seal_keys rename to seal_keys');
  expect((await owner.get(document.path)).status).toBe('signed');

  await server.runJobs();
  expect(await countCompletions(document)).toEqual({trailEntries: 1, mails: 1});
});

test('two concurrent runs of the job complete once', async () => {
  const document = await createDocumentAwaitingSeal();
  const payload = {workspaceId: office.id, documentId: document.id};
  await Promise.all([
    completeDocumentJob.run(server.services, payload),
    server.runJobs(),
  ]);
  await server.runJobs();
  expect(await countCompletions(document)).toEqual({trailEntries: 1, mails: 1});
});

test('a hash mismatch blocks completion and alerts the sender', async () => {
  const {id, path} = await createDocumentAwaitingSeal();
  await server.sql(
    `update file_chunks set bytes = bytes || '\\x0a'
    where file_id = (select file_id from documents where id = $1)`,
    id,
  );
  await server.runJobs();
  expect(await owner.get(path)).toMatchObject({
    status: 'signed',
    hashMismatch: true,
    completedHash: null,
  });
  expect(await owner.account.list('/alerts')).toContainEqual(
    expect.objectContaining({kind: 'document_blocked', entityId: id}),
  );
});
