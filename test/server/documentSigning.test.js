import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {listAlertKinds} from '../support/alerts';
import {
  createCompletedDocument,
  createDraft,
  createSentDocument,
  createSignerEmails,
  signByLink,
} from '../support/documents';
import {PNG_BYTES} from '../support/images';
import {holds} from '../support/properties';
import {NOW, race, startTestServer} from '../support/testServer';

const server = await startTestServer();
const office = await server.openOffice('property');
const {owner} = office;
const {anonymous, mailbox} = server;

const sendToTwoSigners = () =>
  createSentDocument(office, {emails: createSignerEmails(2)});
const getStatus = async path => (await owner.get(path)).status;
const listTrailActions = async path =>
  (await owner.list(`${path}/trail`)).map(({action}) => action);
const listSubjects = email => mailbox.to(email).map(({subject}) => subject);
describe('signing', () => {
  test('signer 2 cannot sign first', async () => {
    const {links} = await sendToTwoSigners();
    expect(
      await server.refusal(() => signByLink(server, links[1])),
    ).toMatchObject({
      status: 409,
      message: 'It is not your turn to sign yet.',
    });
  });

  test('`order` decides the turn, not the index in `signers`', async () => {
    const emails = createSignerEmails(2);
    const {id, version} = await createDraft(owner, {emails});
    const signers = emails.map((email, index) => ({email, order: 2 - index}));
    await owner.patch(`/documents/${id}`, {version, signers});
    await owner.post(`/documents/${id}/send`);
    await server.runJobs();
    expect(
      await signByLink(server, mailbox.findSigningPath(emails[1])),
    ).toEqual({status: 'signed'});
  });

  test('the next signer gets a second mail in their turn', async () => {
    const {links, emails} = await sendToTwoSigners();
    await signByLink(server, links[0]);
    await server.runJobs();
    expect(listSubjects(emails[1])).toEqual([
      'For your signature soon: Lease',
      'Your turn to sign: Lease',
    ]);
  });

  test('a double submit signs once', async () => {
    const {links, path} = await sendToTwoSigners();
    const {won} = await race(4, () => signByLink(server, links[0]));
    expect(won).toHaveLength(1);
    expect(await listTrailActions(path)).toEqual(['create', 'sent', 'signed']);
  });

  test.each([
    ['no consent', {consent: false}, 'consent'],
    ['an invisible name', {name: '\u200b'}, 'name'],
    ['a typed name that the fonts lack', {name: 'አበበ ቢቂላ'}, 'name'],
    [
      'an image that is not a PNG',
      {signaturePng: 'bm90IGEgUE5H'},
      'signaturePng',
    ],
    [
      'a truncated PNG',
      {signaturePng: PNG_BYTES.subarray(0, 45).toString('base64')},
      'signaturePng',
    ],
  ])('a signature with %s is refused', async (_, body, fieldName) => {
    const {links} = await createSentDocument(office);
    const {fields} = await server.refusal(() =>
      signByLink(server, links[0], body),
    );
    expect(Object.keys(fields)).toEqual([fieldName]);
  });

  test('the status follows any sequence of signatures and cancellations', () => {
    const actions = fc.array(fc.constantFrom(0, 0, 1, 1, 'cancel'), {
      minLength: 2,
      maxLength: 5,
    });
    return holds(
      fc.asyncProperty(actions, async sequence => {
        const {links, path} = await sendToTwoSigners();
        const statusBySignedCount = ['pending', 'signed', 'completed'];
        let signedCount = 0;
        let isCancelled = false;
        for (const action of sequence) {
          if (action === 'cancel') {
            await race(1, () => owner.post(`${path}/cancel`));
            isCancelled ||= signedCount < 2;
          } else {
            await race(1, () => signByLink(server, links[action]));
            signedCount += !isCancelled && action === signedCount ? 1 : 0;
          }
          await server.runJobs();
          expect(await getStatus(path)).toBe(
            isCancelled ? 'cancelled' : statusBySignedCount[signedCount],
          );
        }
      }),
      6,
    );
  });
});

describe('opening a link', () => {
  test('records one view and no signature for repeated loads', async () => {
    const {links, path} = await createSentDocument(office);
    await race(3, () => anonymous.get(links[0]));
    expect(await owner.get(path)).toMatchObject({
      status: 'pending',
      signers: [{viewedAt: NOW, signedAt: null}],
    });
    expect(await listTrailActions(path)).toEqual(['create', 'sent', 'viewed']);
  });

  test('still accepts a signature after repeated loads', async () => {
    const {links} = await createSentDocument(office);
    await race(3, () => anonymous.get(links[0]));
    expect(await signByLink(server, links[0])).toEqual({status: 'signed'});
  });

  test('before its turn shows the document without the form', async () => {
    const {links} = await sendToTwoSigners();
    const page = await anonymous.get(links[1]);
    expect(page).toContain('It is not your turn yet');
    expect(page).not.toContain('<form');
    expect(await anonymous.get(`${links[1]}/document.pdf`)).toMatch(/^%PDF-/);
  });

  test('after signing says so', async () => {
    const {links} = await sendToTwoSigners();
    await signByLink(server, links[0]);
    expect(await anonymous.get(links[0])).toContain('You have signed');
  });

  test('with an unknown token gets a plain page', async () => {
    expect(await anonymous.raw('GET', '/sign/unknown')).toMatchObject({
      statusCode: 404,
      body: expect.stringContaining('This link is not valid'),
    });
  });

  test('keeps markup in a title as text', async () => {
    const {links} = await createSentDocument(office, {title: '<img src=x>"'});
    const page = await anonymous.get(links[0]);
    expect(page).toContain('&lt;img src=x&gt;&quot;');
    expect(page).not.toContain('<img');
  });

  test('forbids inline code and sends no referrer', async () => {
    const {links} = await createSentDocument(office);
    const {headers} = await anonymous.raw('GET', links[0]);
    expect(headers['content-security-policy']).toContain("default-src 'none'");
    expect(headers['content-security-policy']).not.toContain('unsafe-inline');
    expect(headers['referrer-policy']).toBe('no-referrer');
  });

  test('the asset route serves nothing outside its directory', async () => {
    const {statusCode} = await anonymous.raw(
      'GET',
      '/assets/1/..%2FpdfWorker.js',
    );
    expect(statusCode).toBe(404);
  });
});

describe('declining', async () => {
  const {id, path, links, emails} = await sendToTwoSigners();
  await anonymous.post(`${links[0]}/decline`, {reason: 'Wrong rent'});
  await server.runJobs();

  test('cancels the document', async () => {
    expect(await getStatus(path)).toBe('cancelled');
  });

  test('records the reason in the trail', async () => {
    expect((await owner.list(`${path}/trail`)).at(-1)).toMatchObject({
      action: 'declined',
      signerEmail: emails[0],
      reason: 'Wrong rent',
    });
  });

  test('alerts the sender', async () => {
    expect(await listAlertKinds(owner, id)).toEqual(['document_declined']);
  });

  test('mails the other signers without the reason', () => {
    const {subject, text} = mailbox.to(emails[1]).at(-1);
    expect(subject).toBe('Cancelled: Lease');
    expect(text).not.toContain('Wrong rent');
  });
});

describe('cancelling', () => {
  test('closes the page, the file and the signature of a link', async () => {
    const {path, links} = await createSentDocument(office);
    await owner.post(`${path}/cancel`, {reason: 'Sent in error'});
    expect((await anonymous.raw('GET', links[0])).body).toContain(
      'Sent in error',
    );
    expect(
      (await anonymous.raw('GET', `${links[0]}/document.pdf`)).statusCode,
    ).toBe(409);
    expect(
      await server.refusal(() => signByLink(server, links[0])),
    ).toMatchObject({status: 409});
  });

  test('is refused after completion', async () => {
    const {path} = await createCompletedDocument(office);
    expect(
      await server.refusal(() => owner.post(`${path}/cancel`)),
    ).toMatchObject({status: 409});
  });

  test('between the last signature and the seal prevents completion', async () => {
    const {path, links} = await createSentDocument(office);
    await signByLink(server, links[0]);
    await owner.post(`${path}/cancel`);
    await server.runJobs();
    expect(await owner.get(path)).toMatchObject({
      status: 'cancelled',
      completedHash: null,
    });
  });

  test.each(['signature', 'seal'])(
    'in a race with the last %s ends in one consistent state',
    async concurrentStep => {
      const {path, links, emails} = await createSentDocument(office);
      const signing = race(1, () => signByLink(server, links[0]));
      if (concurrentStep === 'seal') {
        await signing;
      }
      await Promise.all([
        signing.then(server.runJobs),
        race(1, () => owner.post(`${path}/cancel`)),
      ]);
      await server.runJobs();

      const {status, completedHash} = await owner.get(path);
      const isOutcome = text => /^(completed|cancelled)/i.test(text);
      expect((await listTrailActions(path)).filter(isOutcome)).toEqual([
        status,
      ]);
      expect(
        listSubjects(emails[0])
          .filter(isOutcome)
          .map(subject => subject.toLowerCase()),
      ).toEqual([`${status}: lease`]);
      expect(completedHash !== null).toBe(status === 'completed');
    },
  );
});

describe('a signer with an account', () => {
  const createOwnLink = (user, documentId) =>
    user.account.post('/me/signing-links', {
      workspaceId: office.id,
      documentId,
    });

  test('is alerted only when their turn comes', async () => {
    const guard = await office.hire('guard');
    const {id, links} = await createSentDocument(office, {
      emails: [...createSignerEmails(1), guard.email],
    });
    expect(await listAlertKinds(guard, id)).toEqual([]);
    await signByLink(server, links[0]);
    expect(await listAlertKinds(guard, id)).toEqual(['signature_due']);
  });

  test('is alerted when they are also the sender', async () => {
    const {id} = await createSentDocument(office, {emails: [owner.email]});
    expect(await listAlertKinds(owner, id)).toEqual(['signature_due']);
  });

  test('signs through a link from the app, whatever their role', async () => {
    const guard = await office.hire('guard');
    const {id} = await createSentDocument(office, {emails: [guard.email]});
    const {url} = await createOwnLink(guard, id);
    expect(await signByLink(server, new URL(url).pathname)).toEqual({
      status: 'signed',
    });
  });

  test('gets no link to a document that does not list them, even as owner', async () => {
    const {id} = await createSentDocument(office);
    expect(await server.refusal(() => createOwnLink(owner, id))).toMatchObject({
      status: 404,
    });
  });
});

describe('reminders and new links', () => {
  test('ten concurrent reminders send one mail, to the signer who is due', async () => {
    const {path, emails} = await sendToTwoSigners();
    await race(10, () => owner.post(`${path}/reminders`));
    await server.runJobs();
    expect(emails.map(email => mailbox.to(email).length)).toEqual([2, 1]);
  });

  test('a reminder is allowed again after 24 hours', async () => {
    const {path} = await createSentDocument(office);
    await owner.post(`${path}/reminders`);
    server.clock.advance({hours: 24});
    await owner.post(`${path}/reminders`);
    expect(await listTrailActions(path)).toEqual([
      'create',
      'sent',
      'reminded',
      'reminded',
    ]);
  });

  test('a new link replaces the old one', async () => {
    const {path, links, emails, signers} = await createSentDocument(office);
    await owner.post(`${path}/signers/${signers[0].id}/link`);
    await server.runJobs();
    expect(
      await server.refusal(() => signByLink(server, links[0])),
    ).toMatchObject({status: 409});
    expect(
      await signByLink(server, mailbox.findSigningPath(emails[0])),
    ).toEqual({status: 'signed'});
  });

  test('a link expires after 30 days', async () => {
    const {links} = await createSentDocument(office);
    server.clock.advance({days: 30});
    expect((await anonymous.raw('GET', links[0])).body).toContain(
      'This link has expired',
    );
    expect(
      await server.refusal(() => signByLink(server, links[0])),
    ).toMatchObject({status: 409});
  });

  test('no table stores the token of a link', async () => {
    const {links} = await createSentDocument(office);
    const [{dump}] = await server.sql(
      "select schema_to_xml('public', true, false, '')::text as dump",
    );
    expect(dump).toContain('<token_hash>');
    expect(dump.includes(links[0].replace('/sign/', ''))).toBe(false);
  });
});
