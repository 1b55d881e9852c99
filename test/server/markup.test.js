import {expect, test} from 'vitest';
import {createInvoice, payInvoice} from '../support/billing';
import {
  createCompletedDocument,
  createSentDocument,
} from '../support/documents';
import {
  createMeeting,
  createOfficeTerm,
  renderMinutes,
} from '../support/meetings';
import {readPdfText} from '../support/pdfs';
import {createPostAs} from '../support/posts';
import {startTestServer} from '../support/testServer';

// Closes an HTML attribute and a PDF string.
const MARKUP = '"><u>)Tj';
const ESCAPED_MARKUP = '&quot;&gt;&lt;u&gt;)Tj';

const server = await startTestServer();
const office = await server.openOffice('org', {name: MARKUP});
const {owner} = office;
await owner.account.patch('/me', {displayName: MARKUP});
const person = await owner.post('/people', {
  name: MARKUP,
  email: 'person@example.com',
});
const invoice = await createInvoice(owner, {
  personId: person.id,
  feeType: MARKUP,
  dueDate: '2025-01-31',
});
const {payment} = await payInvoice(owner, invoice, 100, {reference: MARKUP});

const sendDocument = () => createSentDocument(office, {title: MARKUP});

const completeDocument = () =>
  createCompletedDocument(office, {title: MARKUP, signature: {name: MARKUP}});

async function cancelDocument() {
  const document = await sendDocument();
  await owner.post(`${document.path}/cancel`, {reason: MARKUP});
  return document;
}

function expectEscaped(html) {
  expect(html).toContain(ESCAPED_MARKUP);
  expect(html).not.toContain('<u>');
}

const mailingActions = {
  invitation: () =>
    owner.post('/memberships', {email: 'staff@example.com', role: 'staff'}),
  reminder: () => owner.post(`/invoices/${invoice.id}/reminders`),
  invoice: () => owner.post(`/invoices/${invoice.id}/mail`),
  receipt: () => owner.post(`/payments/${payment.id}/mail`),
  statement: () => owner.post(`/debtors/${person.id}/statement/mail`),
  announcement: () =>
    createPostAs(owner, {
      kind: 'announcement',
      mailAudience: 'everyone',
      title: MARKUP,
      body: MARKUP,
    }),
  'completed document': completeDocument,
  'cancelled document': cancelDocument,
};

test.each(Object.entries(mailingActions))(
  'markup stays text in %s mail',
  async (_, runAction) => {
    const previousCount = server.mailbox.mails.length;
    await runAction();
    await server.runJobs();
    const mails = server.mailbox.mails.slice(previousCount);
    expectEscaped(mails.map(({html}) => html).join());
  },
);

test.each([
  ['sent', sendDocument],
  ['completed', completeDocument],
  ['cancelled', cancelDocument],
])(
  'markup stays text on the page of a %s document',
  async (_, createDocument) => {
    const {links} = await createDocument();
    expectEscaped((await server.anonymous.raw('GET', links[0])).body);
  },
);

const pdfPathBuilders = {
  'a completed document': async () =>
    `${(await completeDocument()).path}/completed.pdf`,
  'an invoice': () => `/invoices/${invoice.id}/invoice.pdf`,
  'a receipt': () => `/payments/${payment.id}/receipt.pdf`,
  'a statement': () => `/debtors/${person.id}/statement.pdf`,
  async minutes() {
    await createOfficeTerm(office, {title: MARKUP}, {name: MARKUP});
    const meeting = await createMeeting(office, {
      title: MARKUP,
      agenda: [{text: MARKUP}],
    });
    return `${await renderMinutes(office, meeting)}/original.pdf`;
  },
};

test.each(Object.entries(pdfPathBuilders))(
  'markup stays text in the PDF of %s',
  async (_, buildPath) => {
    const {rawPayload} = await owner.raw('GET', await buildPath());
    expect(await readPdfText(rawPayload)).toContain(MARKUP);
  },
);
