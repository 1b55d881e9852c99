import {beforeEach, describe, expect, test} from 'vitest';
import {shiftDay} from '@hallkeep/contract';
import {
  createInvoice,
  createInvoiceFixture,
  createResident,
  createUnit,
  payInvoice,
} from '../support/billing';
import {NOW, race, startTestServer} from '../support/testServer';

const server = await startTestServer();
beforeEach(() => server.clock.set(NOW));

const getDueDate = daysOverdue => shiftDay('2025-05-18', -daysOverdue);

const remindInvoice = (user, invoice) =>
  user.post(`/invoices/${invoice.id}/reminders`);

/** An invoice that is 45 days overdue, and a resident of its unit. */
async function createOverdueFixture(residentFields) {
  const fixture = await createInvoiceFixture(server, {dueDate: getDueDate(45)});
  const resident = await createResident(
    fixture.owner,
    fixture.unit,
    residentFields,
  );
  const addInvoice = (daysOverdue, unit = fixture.unit) =>
    createInvoice(fixture.owner, {
      unitId: unit.id,
      dueDate: getDueDate(daysOverdue),
    });
  return {...fixture, resident, addInvoice};
}

async function deliverMails({email}) {
  await server.runJobs();
  return server.mailbox.to(email);
}

describe('ageing', async () => {
  const {owner, invoice, addInvoice} = await createOverdueFixture();
  await payInvoice(owner, invoice, 4000);
  await payInvoice(owner, await addInvoice(20), 10_000);
  await Promise.all(
    [0, 1, 30, 31, 60, 61, 90, 91].map(days => addInvoice(days)),
  );

  test('lists open invoices by days overdue, each in its band', async () => {
    const defaulters = await owner.list('/defaulters');
    expect(
      defaulters.map(({daysOverdue, band}) => [daysOverdue, band]),
    ).toEqual([
      [91, '90+'],
      [90, '61-90'],
      [61, '61-90'],
      [60, '31-60'],
      [45, '31-60'],
      [31, '31-60'],
      [30, '1-30'],
      [1, '1-30'],
    ]);
  });

  test.each([
    ['1-30', [30, 1]],
    ['31-60', [60, 45, 31]],
    ['61-90', [90, 61]],
    ['90%2B', [91]],
    ['90+', [91]],
  ])('filters by band=%s', async (band, expectedDays) => {
    const defaulters = await owner.list(`/defaulters?band=${band}`);
    expect(defaulters.map(({daysOverdue}) => daysOverdue)).toEqual(
      expectedDays,
    );
  });

  test('totals the outstanding amount of each band', async () => {
    expect((await owner.get('/defaulters/totals')).bands).toEqual([
      {band: '1-30', invoiceCount: 2, outstandingMinor: 20_000},
      {band: '31-60', invoiceCount: 3, outstandingMinor: 26_000},
      {band: '61-90', invoiceCount: 2, outstandingMinor: 20_000},
      {band: '90+', invoiceCount: 1, outstandingMinor: 10_000},
    ]);
  });
});

test.each([
  ['2025-03-31T23:30:00-07:00', []],
  ['2025-04-01T00:00:00-07:00', [{daysOverdue: 1}]],
])(
  'due 31 March in Los Angeles, at %s the defaulters are %j',
  async (now, expected) => {
    server.clock.set(now);
    const {owner} = await createInvoiceFixture(
      server,
      {dueDate: '2025-03-31'},
      {timeZone: 'America/Los_Angeles'},
    );
    expect(await owner.list('/defaulters')).toMatchObject(expected);
  },
);

describe('a reminder', () => {
  test('mails the outstanding amount and the payment instructions', async () => {
    const {owner, invoice, resident, version} = await createOverdueFixture();
    await owner.patch('', {version, paymentInstructions: 'Account 123-456'});
    await payInvoice(owner, invoice, 4000);
    await remindInvoice(owner, invoice);
    const [mail] = await deliverMails(resident);
    expect(mail.text).toContain(
      'INV-000001 (Maintenance, May 2025): $60.00, due 3 Apr 2025',
    );
    expect(mail.text).toContain('Account 123-456');
  });

  test('requested ten times at once sends one mail', async () => {
    const {owner, invoice, resident} = await createOverdueFixture();
    const {won} = await race(10, () => remindInvoice(owner, invoice));
    expect(won).toMatchObject([{recipients: [resident.email]}]);
    expect(await deliverMails(resident)).toHaveLength(1);
  });

  test('is blocked for a rolling 24 hours', async () => {
    const {owner, invoice} = await createOverdueFixture();
    await remindInvoice(owner, invoice);
    server.clock.advance({hours: 23, minutes: 59});
    expect(
      await server.refusal(() => remindInvoice(owner, invoice)),
    ).toMatchObject({status: 409});
    server.clock.advance({minutes: 1});
    await remindInvoice(owner, invoice);
    expect(await owner.list(`/invoices/${invoice.id}/reminders`)).toHaveLength(
      2,
    );
  });

  test('without an e-mail address is recorded and returns the phone number', async () => {
    const {owner, invoice} = await createOverdueFixture({
      email: null,
      phone: '012-345 6789',
    });
    expect(await remindInvoice(owner, invoice)).toMatchObject({
      recipients: [],
      unreachableDebtors: [{name: 'A-1', contacts: [{phone: '012-345 6789'}]}],
    });
  });

  test('goes once to an address that relatives share', async () => {
    const {owner, unit, invoice, resident} = await createOverdueFixture();
    await createResident(owner, unit, {email: resident.email});
    await remindInvoice(owner, invoice);
    expect(await deliverMails(resident)).toHaveLength(1);
  });

  test('is dropped if the invoice is paid before the mail is sent', async () => {
    const {owner, invoice, resident} = await createOverdueFixture();
    await remindInvoice(owner, invoice);
    await payInvoice(owner, invoice, 10_000);
    expect(await deliverMails(resident)).toEqual([]);
  });

  test('is refused on the due date', async () => {
    const {owner, invoice} = await createInvoiceFixture(server, {
      dueDate: getDueDate(0),
    });
    expect(
      await server.refusal(() => remindInvoice(owner, invoice)),
    ).toMatchObject({status: 409});
  });
});

describe('reminding a band', () => {
  const remindBand = user =>
    user.post('/defaulters/reminders', {band: '31-60'});

  test('sends each debtor one mail that covers the band’s invoices', async () => {
    const {owner, resident, addInvoice} = await createOverdueFixture();
    await addInvoice(50);
    await addInvoice(5);
    await addInvoice(50, await createUnit(owner, {label: 'Vacant'}));
    expect(await remindBand(owner)).toMatchObject({
      remindedInvoiceCount: 3,
      mailCount: 1,
      unreachableDebtors: [{name: 'Vacant'}],
    });
    expect(await deliverMails(resident)).toMatchObject([
      {text: expect.stringContaining('$200.00 overdue for A-1')},
    ]);
  });

  test('skips invoices that were reminded in the last 24 hours', async () => {
    const {owner, invoice, addInvoice} = await createOverdueFixture();
    await addInvoice(50);
    await remindInvoice(owner, invoice);
    expect(await remindBand(owner)).toMatchObject({
      remindedInvoiceCount: 1,
      skippedInvoiceCount: 1,
    });
  });

  test('omits from a mail the invoices issued before its recipient moved in', async () => {
    const {owner, unit, addInvoice} = await createOverdueFixture();
    server.clock.advance({days: 1});
    const newResident = await createResident(owner, unit);
    await addInvoice(50);
    await remindBand(owner);
    const [mail] = await deliverMails(newResident);
    expect(mail.text.match(/INV-\d+/g)).toEqual(['INV-000002']);
  });
});

describe('a follow-up note', () => {
  const addNote = (user, invoice, note) =>
    user.post(`/invoices/${invoice.id}/follow-ups`, {note});

  test('records its author and time', async () => {
    const {owner, invoice} = await createOverdueFixture();
    await addNote(owner, invoice, 'No answer');
    expect(
      await owner.list(`/invoices/${invoice.id}/follow-ups`),
    ).toMatchObject([{note: 'No answer', byUserId: owner.userId, at: NOW}]);
  });

  test('shows in the defaulter list if it is the latest', async () => {
    const {owner, invoice} = await createOverdueFixture();
    await addNote(owner, invoice, 'No answer');
    await addNote(owner, invoice, 'Will pay on Friday');
    expect(await owner.list('/defaulters')).toMatchObject([
      {lastNote: 'Will pay on Friday'},
    ]);
  });

  test('cannot be deleted by other staff', async () => {
    const {owner, hire, invoice} = await createOverdueFixture();
    const staff = await hire('staff');
    const {id} = await addNote(owner, invoice, 'No answer');
    expect(
      await server.refusal(() => staff.delete(`/follow-ups/${id}`)),
    ).toMatchObject({status: 403});
  });
});
