import {hash} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import {
  DEFAULT_FIELD,
  createCompletedDocument,
  createDraft,
  createSentDocument,
  createSignerEmails,
  uploadDocument,
} from '../support/documents';
import {createPdf} from '../support/pdfs';
import {race, startTestServer} from '../support/testServer';

const server = await startTestServer();
const office = await server.openOffice('property');
const {owner} = office;

const patchDraft = ({id, version}, changes) =>
  owner.patch(`/documents/${id}`, {version, ...changes});

const createProtectedPdf = options =>
  createPdf([{}], pdf =>
    pdf.setProtection({ownerPassword: 'owner', ...options}),
  );

describe('uploading', () => {
  test('the bytes and an accented file name arrive whole', async () => {
    const bytes = await createPdf();
    const draft = await uploadDocument(owner, {
      bytes,
      fileName: 'Mesyuarat é.pdf',
    });
    expect(draft).toMatchObject({
      status: 'drafted',
      fileName: 'Mesyuarat é.pdf',
      fileHash: hash('sha256', bytes),
    });
    expect((await owner.account.raw('GET', draft.fileUrl)).rawPayload).toEqual(
      bytes,
    );
  });

  test('page shapes are reported with rotation applied', async () => {
    const size = {size: undefined, width: 200, height: 400};
    const bytes = await createPdf([size, {...size, rotate: 90}]);
    expect((await uploadDocument(owner, {bytes})).pageAspectRatios).toEqual([
      0.5, 2,
    ]);
  });

  test.each([
    [
      'a 21 MB file',
      413,
      /larger than 20 MB/,
      async () => Buffer.concat([await createPdf()], 21 * 2 ** 20),
    ],
    [
      'a renamed JPEG',
      400,
      /not a PDF/,
      () => Buffer.from('ffd8ffe000104a46494600', 'hex'),
    ],
    [
      'a truncated PDF',
      400,
      /incomplete/,
      async () => (await createPdf([{}, {}, {}])).subarray(0, 900),
    ],
    [
      'a PDF without objects',
      400,
      /damaged/,
      () => Buffer.from('%PDF-1.7\n%%EOF'),
    ],
    [
      'a PDF with a password',
      400,
      /needs a password/,
      () => createProtectedPdf({userPassword: 'secret'}),
    ],
    [
      'a PDF that forbids changes',
      400,
      /forbids changes/,
      () => createProtectedPdf({permissions: {modify: false}}),
    ],
    [
      'a digitally signed PDF',
      400,
      /already digitally signed/,
      async () => (await createCompletedDocument(office)).completedPdf,
    ],
  ])('%s is refused with its cause', async (_, status, cause, createBytes) => {
    const bytes = await createBytes();
    expect(
      await server.refusal(() => uploadDocument(owner, {bytes})),
    ).toMatchObject({
      status,
      message: expect.stringMatching(cause),
    });
  });
});

describe('editing a draft', () => {
  test('placing fields leaves it drafted and editable', async () => {
    const draft = await createDraft(owner);
    await server.runJobs();
    expect(await patchDraft(draft, {title: 'Renewal'})).toMatchObject({
      status: 'drafted',
      title: 'Renewal',
      fields: draft.fields,
    });
  });

  test('placing fields mails nobody', async () => {
    const draft = await createDraft(owner);
    await patchDraft(draft, {title: 'Renewal'});
    await server.runJobs();
    expect(server.mailbox.to(draft.signers[0].email)).toEqual([]);
  });

  test.each([
    ['a missing page', {page: 2}, 'fields[0].page'],
    ['a missing signer', {signerIdx: 1}, 'fields[0].signerIdx'],
    ['a box past the edge', {x: 0.9}, 'fields[0]'],
    ['a position in points', {x: 120}, 'fields[0].x'],
  ])('a field with %s is refused', async (_, change, path) => {
    const draft = await createDraft(owner);
    const fields = [{...DEFAULT_FIELD, signerIdx: 0, ...change}];
    const error = await server.refusal(() => patchDraft(draft, {fields}));
    expect(Object.keys(error.fields)).toEqual([path]);
  });

  test('two signers cannot have the same order', async () => {
    const draft = await createDraft(owner);
    const signers = createSignerEmails(2).map(email => ({email, order: 1}));
    expect(
      await server.refusal(() => patchDraft(draft, {signers})),
    ).toMatchObject({status: 400});
  });

  test('removing the signers removes their fields', async () => {
    const draft = await createDraft(owner);
    expect((await patchDraft(draft, {signers: []})).fields).toEqual([]);
  });

  test('a change of signers makes the previous version stale', async () => {
    const draft = await createDraft(owner);
    await patchDraft(draft, {signers: [{email: 'new@example.com', order: 1}]});
    const send = () =>
      owner.post(`/documents/${draft.id}/send`, {version: draft.version});
    expect(await server.refusal(send)).toMatchObject({code: 'stale'});
  });

  test('deleting it deletes its file', async () => {
    const {id} = await createDraft(owner, {fileName: 'deleted.pdf'});
    await owner.delete(`/documents/${id}`);
    expect(
      await server.sql("select from files where name = 'deleted.pdf'"),
    ).toEqual([]);
  });
});

describe('sending', () => {
  test('needs a signer', async () => {
    const {id} = await uploadDocument(owner);
    const {message} = await server.refusal(() =>
      owner.post(`/documents/${id}/send`),
    );
    expect(message).toBe('Add a signer before sending.');
  });

  test('names a signer who has no field', async () => {
    const emails = createSignerEmails(2);
    const {id} = await createDraft(owner, {
      emails,
      fields: [{...DEFAULT_FIELD, signerIdx: 0}],
    });
    const {message} = await server.refusal(() =>
      owner.post(`/documents/${id}/send`),
    );
    expect(message).toContain(emails[1]);
  });

  test('five concurrent sends mail every signer once', async () => {
    const emails = createSignerEmails(2);
    const {id} = await createDraft(owner, {emails});
    await race(5, () => owner.post(`/documents/${id}/send`));
    await server.runJobs();
    expect(emails.map(email => server.mailbox.to(email).length)).toEqual([
      1, 1,
    ]);
  });

  test.each([
    ['edited', sent => patchDraft(sent, {title: 'Other'})],
    ['deleted', sent => owner.delete(sent.path)],
  ])('a sent document cannot be %s', async (_, change) => {
    const sent = await createSentDocument(office);
    expect(await server.refusal(() => change(sent))).toMatchObject({
      status: 409,
    });
  });

  test('a cancelled document can be copied to a new draft', async () => {
    const {path, fileHash, fields, emails} = await createSentDocument(office);
    await owner.post(`${path}/cancel`);
    expect(await owner.post(`${path}/copy`)).toMatchObject({
      status: 'drafted',
      fileHash,
      fields,
      signers: [{email: emails[0]}],
    });
  });
});

describe('listing', async () => {
  const listOffice = await server.openOffice('business');
  await createDraft(listOffice.owner, {title: 'Café lease'});
  await createSentDocument(listOffice, {title: 'Supply contract'});

  test.each([
    [{status: 'drafted'}, ['Café lease']],
    [{outForSigning: true}, ['Supply contract']],
    [{q: 'cafe'}, ['Café lease']],
    [{}, ['Supply contract', 'Café lease']],
  ])('%j finds %j', async (query, expectedTitles) => {
    const documents = await listOffice.owner.list('/documents', query);
    expect(documents.map(({title}) => title)).toEqual(expectedTitles);
  });

  test('the dashboard counts documents that are out for signing', async () => {
    expect((await listOffice.owner.get('/dashboard')).pendingSignatures).toBe(
      1,
    );
  });
});

test('the overview counts a document only when the caller signs next', async () => {
  const signingOffice = await server.openOffice('business');
  const {email} = signingOffice.owner;
  const [otherEmail] = createSignerEmails(1);
  await createSentDocument(signingOffice, {emails: [email, otherEmail]});
  await createSentDocument(signingOffice, {emails: [otherEmail, email]});

  const overview = await signingOffice.owner.get('/overview');
  expect(overview.documentsAwaitingSignature).toBe(1);
});

describe('a member', async () => {
  const member = await office.hire('member');
  const [otherEmail] = createSignerEmails(1);
  const ownDraft = await createDraft(owner, {emails: [member.email]});
  const unrelated = await createSentDocument(office);
  const shared = await createSentDocument(office, {
    emails: [otherEmail, member.email],
  });
  await server.anonymous.get(shared.links[0]);

  test('lists only sent documents that they sign', async () => {
    expect(await member.list('/documents')).toMatchObject([{id: shared.id}]);
  });

  test.each(['', '/trail', '/original.pdf', '/signature-request'])(
    'cannot read "%s" of any other document',
    async suffix => {
      for (const {id} of [ownDraft, unrelated]) {
        expect(
          (await member.raw('GET', `/documents/${id}${suffix}`)).statusCode,
        ).toBe(404);
      }
    },
  );

  test.each(['', '/trail'])(
    'gets no e-mail or IP address of another signer from "%s"',
    async suffix => {
      const {body, statusCode} = await member.raw('GET', shared.path + suffix);
      expect(statusCode).toBe(200);
      expect(body).not.toContain(otherEmail);
      expect(body).not.toContain('127.0.0.1');
    },
  );
});
