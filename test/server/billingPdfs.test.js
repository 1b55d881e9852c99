import {describe, expect, test} from 'vitest';
import {
  REASON,
  createInvoice,
  createInvoiceFixture,
  createResident,
  createUnits,
  payInvoice,
  reversePayment,
  runBilling,
  voidInvoice,
} from '../support/billing';
import {downloadBytes} from '../support/exports';
import {readPdfText} from '../support/pdfs';
import {race, startTestServer} from '../support/testServer';

const server = await startTestServer();

const downloadText = async (user, path, query) =>
  readPdfText(await downloadBytes(user, path, query));

async function readMailedPdfs(email) {
  await server.runJobs();
  const attachments = server.mailbox
    .to(email)
    .flatMap(mail => mail.attachments ?? []);
  return Promise.all(attachments.map(({content}) => readPdfText(content)));
}

const backdateInvoice = (invoice, day) =>
  server.sql(
    'update invoices set issued_on = $1 where id = $2',
    day,
    invoice.id,
  );

describe('a partly paid invoice', async () => {
  const {owner, unit, invoice} = await createInvoiceFixture(server, {
    feeType: '<b>Levy</b> 陈',
  });
  await owner.patch('', {
    version: 1,
    address: '12 Jalan Ampang',
    paymentInstructions: 'Account 5140 1234',
  });
  await backdateInvoice(invoice, '2025-04-30');
  const {payment} = await payInvoice(owner, invoice, 4000, {
    reference: 'TRF 88',
  });
  const paths = {
    invoice: `/invoices/${invoice.id}/invoice.pdf`,
    receipt: `/payments/${payment.id}/receipt.pdf`,
    statement: `/debtors/${unit.id}/statement.pdf`,
  };

  test.each(Object.entries(paths))(
    'the %s has a number, the workspace’s details and the fee as text',
    async (_, path) => {
      expect(await downloadText(owner, path)).toMatch(
        /^\w+ (INV|RCT|STM)-\S+ Maple Court 12 Jalan Ampang .*<b>Levy<\/b> 陈.* How to pay Account 5140 1234/,
      );
    },
  );

  test('the invoice lists its payment and what is left', async () => {
    expect(await downloadText(owner, paths.invoice)).toContain(
      'RCT-000001 Payment (cash) -$40.00 Left to pay $60.00',
    );
  });

  test('the receipt shows the payment', async () => {
    expect(await downloadText(owner, paths.receipt)).toMatch(
      /Method Cash Reference TRF 88 .*INV-000001.* Received \$40\.00/,
    );
  });

  test('a statement opens with the balance before its first day', async () => {
    expect(
      await downloadText(owner, paths.statement, {from: '2025-05-01'}),
    ).toMatch(
      /Opening balance \$100\.00 18 May 2025 RCT-000001 .* Closing balance \$60\.00/,
    );
  });

  test('a statement closes with the balance on its last day', async () => {
    expect(
      await downloadText(owner, paths.statement, {to: '2025-04-30'}),
    ).toContain('Closing balance $100.00');
  });
});

test('a receipt prints the seal that covers its payment, and where to check it', async () => {
  const {owner, invoice} = await createInvoiceFixture(server);
  const {payment} = await payInvoice(owner, invoice, 4000);
  const text = await downloadText(owner, `/payments/${payment.id}/receipt.pdf`);
  const {head} = await owner.get('/audit/verify');
  expect(text).toContain(
    `${server.services.settings.PUBLIC_URL}/check?seal=${head}`,
  );
});

describe('after a reversal and a void', async () => {
  const {owner, invoice} = await createInvoiceFixture(server);
  const {payment} = await payInvoice(owner, invoice, 4000);
  const {payment: reversal} = await reversePayment(owner, payment);
  await voidInvoice(owner, invoice);

  test.each([
    ['Void invoice INV-000001', `/invoices/${invoice.id}/invoice.pdf`],
    ['Reversed receipt RCT-000001', `/payments/${payment.id}/receipt.pdf`],
    ['Reversal RCT-000002', `/payments/${reversal.id}/receipt.pdf`],
  ])('"%s" is the title, without the staff’s reason', async (title, path) => {
    const text = await downloadText(owner, path);
    expect(text).toContain(title);
    expect(text).not.toContain(REASON.reason);
  });

  test('the invoice cannot be mailed', async () => {
    expect(
      await server.refusal(() => owner.post(`/invoices/${invoice.id}/mail`)),
    ).toMatchObject({message: 'INV-000001 is void.'});
  });
});

test('a member finds no PDF of another debtor', async () => {
  const {owner, hire, unit, invoice} = await createInvoiceFixture(server);
  const {payment} = await payInvoice(owner, invoice, 4000);
  const member = await hire('member', {});
  for (const path of [
    `/invoices/${invoice.id}/invoice.pdf`,
    `/payments/${payment.id}/receipt.pdf`,
    `/debtors/${unit.id}/statement.pdf`,
  ]) {
    await expect(member.get(path)).rejects.toMatchObject({status: 404});
  }
});

describe('a resident who moved in after an invoice', async () => {
  const {owner, hire, unit, invoice} = await createInvoiceFixture(server);
  await backdateInvoice(invoice, '2025-04-30');
  const resident = await hire('member', {unitId: unit.id});
  await createInvoice(owner, {unitId: unit.id, amountMinor: 2500});
  const ownStatement =
    /Opening balance \$0\.00 18 May 2025 INV-000002 .* Closing balance \$25\.00/;

  test('downloads a statement without it', async () => {
    expect(
      await downloadText(resident, `/debtors/${unit.id}/statement.pdf`),
    ).toMatch(ownStatement);
  });

  test('is mailed a statement without it', async () => {
    await owner.post(`/debtors/${unit.id}/statement/mail`);
    expect(await readMailedPdfs(resident.email)).toEqual([
      expect.stringMatching(ownStatement),
    ]);
  });
});

describe('mail', () => {
  async function createMailFixture() {
    const fixture = await createInvoiceFixture(server);
    return {
      ...fixture,
      resident: await createResident(fixture.owner, fixture.unit),
    };
  }

  test('carries an invoice', async () => {
    const {owner, invoice, resident} = await createMailFixture();
    await owner.post(`/invoices/${invoice.id}/mail`);
    expect(await readMailedPdfs(resident.email)).toEqual([
      expect.stringContaining('Invoice INV-000001'),
    ]);
  });

  test('carries a receipt with its seal', async () => {
    const {owner, invoice, resident} = await createMailFixture();
    const {payment} = await payInvoice(owner, invoice, 4000);
    await owner.post(`/payments/${payment.id}/mail`);
    expect(await readMailedPdfs(resident.email)).toEqual([
      expect.stringMatching(/^Receipt RCT-000001 .*\/check\?seal=/),
    ]);
  });

  test('is audited with its recipients', async () => {
    const {owner, invoice, resident} = await createMailFixture();
    await owner.post(`/invoices/${invoice.id}/mail`);
    expect(await owner.list('/audit', {action: 'mailed'})).toMatchObject([
      {entityId: invoice.id, after: {recipients: [resident.email]}},
    ]);
  });

  test('is dropped if the resident moves out before it is sent', async () => {
    const {owner, invoice, resident} = await createMailFixture();
    await owner.post(`/invoices/${invoice.id}/mail`);
    await owner.patch(`/people/${resident.id}`, {
      version: resident.version,
      unitId: null,
    });
    expect(await readMailedPdfs(resident.email)).toEqual([]);
  });

  test('is dropped if the invoice is voided before it is sent', async () => {
    const {owner, invoice, resident} = await createMailFixture();
    await owner.post(`/invoices/${invoice.id}/mail`);
    await voidInvoice(owner, invoice);
    expect(await readMailedPdfs(resident.email)).toEqual([]);
  });

  test('is refused without an e-mail address', async () => {
    const {owner, invoice} = await createInvoiceFixture(server);
    expect(
      await server.refusal(() => owner.post(`/invoices/${invoice.id}/mail`)),
    ).toMatchObject({
      status: 409,
      message: expect.stringContaining('no e-mail address'),
    });
  });
});

describe('mailing a run', () => {
  async function createRunFixture() {
    const {owner} = await server.openOffice('property');
    const units = await createUnits(owner, ['A-1', 'A-2']);
    const resident = await createResident(owner, units[0]);
    const unreachable = await createResident(owner, units[1], {
      email: null,
      phone: '555 0100',
    });
    const run = await runBilling(owner);
    return {
      owner,
      resident,
      unreachable,
      mailRun: () => owner.post(`/billing-runs/${run.id}/mail`),
    };
  }

  test('names the debtors without an address', async () => {
    const {mailRun} = await createRunFixture();
    expect(await mailRun()).toMatchObject({
      mailCount: 1,
      unreachableDebtors: [{name: 'A-2', contacts: [{phone: '555 0100'}]}],
    });
  });

  test('five times at once sends a resident their own invoice once', async () => {
    const {mailRun, resident} = await createRunFixture();
    await race(5, mailRun);
    expect(await readMailedPdfs(resident.email)).toEqual([
      expect.stringContaining('Unit A-1'),
    ]);
  });

  test('again reaches only the addresses added since', async () => {
    const {owner, mailRun, unreachable} = await createRunFixture();
    await mailRun();
    await owner.patch(`/people/${unreachable.id}`, {
      version: unreachable.version,
      email: 'new@example.com',
    });
    expect(await mailRun()).toEqual({
      mailCount: 1,
      skippedCount: 1,
      unreachableDebtors: [],
    });
  });
});
