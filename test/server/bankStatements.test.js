import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {
  createInvoice,
  createUnits,
  payInvoice,
  reversePayment,
  voidInvoice,
} from '../support/billing';
import {commitImport, listBankLines, uploadImport} from '../support/imports';
import {holds} from '../support/properties';
import {race, startTestServer} from '../support/testServer';

const server = await startTestServer();

const UNIT_CREDIT = '2025-05-16,TRANSFER A-1,100.00';

/** Units A-1 and A-1-02 (Omar Reyes) owe 100.00 each, and unit 12 owes 55.00. */
async function createFixture() {
  const {owner} = await server.openOffice('property');
  const units = await createUnits(owner, ['A-1', 'A-1-02', '12']);
  await owner.post('/people', {name: 'Omar Reyes', unitId: units[1].id});
  const invoices = [];
  for (const [index, amountMinor] of [10_000, 10_000, 5500].entries()) {
    invoices.push(
      await createInvoice(owner, {unitId: units[index].id, amountMinor}),
    );
  }
  return {owner, units, invoices};
}

const uploadStatement = (owner, ...lines) =>
  uploadImport(owner, 'bank-statement', ['Date,Description,Amount', ...lines]);

const proposeMatches = async (owner, ...lines) =>
  listBankLines(owner, await uploadStatement(owner, ...lines));

const recordStatement = async (owner, ...lines) =>
  commitImport(owner, await uploadStatement(owner, ...lines));

const assignLine = (owner, {id, version}, body) =>
  owner.patch(`/bank-lines/${id}`, {version, ...body});

const sharedFixture = await createFixture();

describe('proposals', () => {
  const {owner} = sharedFixture;

  test.each([
    ['inv000002 MAY,40', 'A-1-02', 'invoiceNumber'],
    ['FEE a-1-02,40', 'A-1-02', 'unit'],
    ['FEE A102,40', 'A-1-02', 'unit'],
    ['UNIT 12,40', '12', 'unit'],
    ['REYES OMAR,40', 'A-1-02', 'name'],
    ['FROM O. REYES,40', 'A-1-02', 'name'],
    ['DEPOSIT,55', '12', 'amount'],
  ])('"%s" is matched to %s by %s', async (cells, debtorName, reason) => {
    expect(await proposeMatches(owner, `2025-05-16,${cells}`)).toMatchObject([
      {status: 'matched', debtorName, reason},
    ]);
  });

  test.each([
    ['an amount that several owe', 'DEPOSIT,100', null],
    ['a date that resembles a unit label', 'DEPOSIT 12 MAY,40', null],
    ['more than is owed', 'A-1,100.01', 'exceedsBalance'],
  ])('%s stays unmatched', async (_, cells, reason) => {
    expect(await proposeMatches(owner, `2025-05-16,${cells}`)).toMatchObject([
      {status: 'unmatched', reason},
    ]);
  });

  test.each([
    ['Date,Details,Debit,Credit', '9.00,', ',5.00'],
    ['Date,Details,Amount', '-9.00', '+5.00'],
    ['Date,Details,Amount', '9.00 DR', '5.00 CR'],
    ['Date,Details,Amount,Type', '9.00,Debit', '5.00,Credit'],
  ])(
    'under "%s", %s is ignored as money out',
    async (header, debit, credit) => {
      const statement = await uploadImport(owner, 'bank-statement', [
        header,
        `2025-05-16,OUT,${debit}`,
        `2025-05-16,IN,${credit}`,
      ]);
      expect(await listBankLines(owner, statement)).toMatchObject([
        {amountMinor: 500},
      ]);
    },
  );

  test('a proposal records no payment', async () => {
    await uploadStatement(owner, UNIT_CREDIT);
    expect(await owner.list('/payments')).toEqual([]);
  });
});

describe('confirming', () => {
  test('records matched credits as transfers on their own dates', async () => {
    const {owner} = await createFixture();
    await recordStatement(owner, UNIT_CREDIT, '2025-05-16,DEPOSIT,7');
    expect(await owner.list('/payments')).toMatchObject([
      {
        debtorName: 'A-1',
        amountMinor: 10_000,
        method: 'transfer',
        paidOn: '2025-05-16',
        reference: 'TRANSFER A-1',
      },
    ]);
  });

  test.each([
    ['the oldest invoice', 'A-1', [10_000, 2000]],
    ['the named invoice', 'INV-000001', [2000, 10_000]],
  ])('pays %s first', async (_, description, expectedPaid) => {
    const {owner, units} = await createFixture();
    const unitId = units[0].id;
    await createInvoice(owner, {unitId, dueDate: '2025-01-31'});
    await recordStatement(owner, `2025-05-16,${description},120`);
    const invoices = await owner.list('/invoices', {unitId});
    expect(invoices.map(({paidMinor}) => paidMinor)).toEqual(expectedPaid);
  });

  test('a credit that no longer fits returns to unmatched', async () => {
    const {owner, invoices} = await createFixture();
    const statement = await uploadStatement(owner, UNIT_CREDIT);
    await voidInvoice(owner, invoices[0]);
    await commitImport(owner, statement);
    expect(await listBankLines(owner, statement)).toMatchObject([
      {status: 'unmatched', reason: 'exceedsBalance'},
    ]);
  });
});

describe('matching by hand', () => {
  test('a credit matched after the first confirmation is recorded by the next', async () => {
    const {owner, units} = await createFixture();
    const statement = await recordStatement(
      owner,
      UNIT_CREDIT,
      '2025-05-16,DEPOSIT,7',
    );
    const [line] = await listBankLines(owner, statement, {status: 'unmatched'});
    await assignLine(owner, line, {debtorId: units[2].id});
    await commitImport(owner, statement);
    expect(await owner.list('/payments')).toMatchObject([
      {debtorName: '12', amountMinor: 700},
      {debtorName: 'A-1'},
    ]);
  });

  test('an unmatched proposal is not recorded', async () => {
    const {owner} = await createFixture();
    const [line] = await proposeMatches(owner, UNIT_CREDIT);
    await assignLine(owner, line, {debtorId: null});
    await commitImport(owner, {id: line.importId});
    expect(await owner.list('/payments')).toEqual([]);
  });

  test('refuses a debtor whose balance the other credits use up', async () => {
    const {owner, units} = sharedFixture;
    const [, line] = await proposeMatches(
      owner,
      UNIT_CREDIT,
      '2025-05-16,DEPOSIT,7',
    );
    const {message} = await server.refusal(() =>
      assignLine(owner, line, {debtorId: units[0].id}),
    );
    expect(message).toBe(
      'This is more than the $0.00 that A-1 has left to pay.',
    );
  });

  test('refuses to change a recorded credit', async () => {
    const {owner} = await createFixture();
    const [line] = await listBankLines(
      owner,
      await recordStatement(owner, UNIT_CREDIT),
    );
    expect(
      await server.refusal(() => assignLine(owner, line, {debtorId: null})),
    ).toMatchObject({status: 409});
  });
});

describe('duplicates', () => {
  const SMALL_CREDIT = '2025-05-16,TRANSFER A-1,10.00';

  test('identical lines in one statement are separate payments', async () => {
    const {owner} = await createFixture();
    await recordStatement(owner, SMALL_CREDIT, SMALL_CREDIT);
    expect(await owner.list('/payments')).toHaveLength(2);
  });

  test('an overlapping statement proposes only its new lines', async () => {
    const {owner} = await createFixture();
    await recordStatement(owner, SMALL_CREDIT);
    expect(
      await proposeMatches(owner, SMALL_CREDIT, SMALL_CREDIT),
    ).toMatchObject([
      {status: 'duplicate'},
      {status: 'matched', keyedIn: false},
    ]);
  });

  test('a reworded line is flagged as a possible duplicate', async () => {
    const {owner} = await createFixture();
    await recordStatement(owner, SMALL_CREDIT);
    expect(
      await proposeMatches(owner, '2025-05-16,CLEARED A-1,10.00'),
    ).toMatchObject([{status: 'unmatched', reason: 'possibleDuplicate'}]);
  });

  test('any overlapping statements, confirmed at once, record each line once', () =>
    holds(
      fc.asyncProperty(
        fc.array(fc.subarray([1, 2, 3, 4, 5], {minLength: 1}), {
          minLength: 2,
          maxLength: 3,
        }),
        async daysByStatement => {
          const {owner} = await createFixture();
          const statements = await Promise.all(
            daysByStatement.map(days =>
              uploadStatement(
                owner,
                ...days.map(day => `2025-05-0${day},A-1,10`),
              ),
            ),
          );
          await race(statements.length, index =>
            commitImport(owner, statements[index]),
          );
          expect(await owner.list('/payments')).toHaveLength(
            new Set(daysByStatement.flat()).size,
          );
        },
      ),
      6,
    ));
});

describe('keyed-in payments', () => {
  test('confirming a keyed-in payment adds none', async () => {
    const {owner, invoices} = await createFixture();
    await payInvoice(owner, invoices[0], 4000);
    const {counts} = await recordStatement(owner, '2025-05-16,A-1,40');
    expect(counts).toMatchObject({create: 0, update: 1});
    expect(await owner.list('/payments')).toHaveLength(1);
  });

  test('a payment is found by its reference', async () => {
    const {owner, invoices} = await createFixture();
    await payInvoice(owner, invoices[0], 10_000, {reference: 'TRF 8821'});
    expect(
      await proposeMatches(owner, '2025-05-16,INWARD TRF8821,100'),
    ).toMatchObject([{debtorName: 'A-1', reason: 'reference', keyedIn: true}]);
  });

  test('a lump sum is matched as one payment', async () => {
    const {owner, units} = await createFixture();
    await createInvoice(owner, {unitId: units[0].id});
    await owner.post(`/debtors/${units[0].id}/payments`, {
      amountMinor: 15_000,
      method: 'transfer',
    });
    expect(await proposeMatches(owner, '2025-05-16,A-1,150')).toMatchObject([
      {status: 'matched', keyedIn: true},
    ]);
  });

  test('a payment accounts for one credit only', async () => {
    const {owner, invoices} = await createFixture();
    await payInvoice(owner, invoices[0], 4000);
    await recordStatement(owner, '2025-05-16,A-1,40');
    expect(await proposeMatches(owner, '2025-05-17,A-1,40')).toMatchObject([
      {status: 'matched', keyedIn: false},
    ]);
  });

  test('a payment keyed in after the preview is not doubled', async () => {
    const {owner, invoices} = await createFixture();
    const statement = await uploadStatement(owner, '2025-05-16,A-1,40');
    await payInvoice(owner, invoices[0], 4000);
    await commitImport(owner, statement);
    expect(await owner.list('/payments')).toHaveLength(1);
  });

  test('a payment reversed after the preview unmatches its credit', async () => {
    const {owner, invoices} = await createFixture();
    const {payment} = await payInvoice(owner, invoices[0], 4000);
    const statement = await uploadStatement(owner, '2025-05-16,A-1,40');
    await reversePayment(owner, payment);
    await commitImport(owner, statement);
    expect(await listBankLines(owner, statement)).toMatchObject([
      {status: 'unmatched', reason: 'paymentChanged'},
    ]);
  });

  test('asNewPayment records the credit beside the keyed-in payment', async () => {
    const {owner, invoices} = await createFixture();
    await payInvoice(owner, invoices[0], 4000);
    const [line] = await proposeMatches(owner, '2025-05-16,A-1,40');
    await assignLine(owner, line, {
      debtorId: line.debtorId,
      asNewPayment: true,
    });
    await commitImport(owner, {id: line.importId});
    expect(await owner.list('/payments')).toHaveLength(2);
  });
});

describe('a line that the bank reworded', () => {
  test('is not recorded twice when both statements were uploaded first', async () => {
    const {owner} = await createFixture();
    const first = await uploadStatement(owner, '2025-05-16,TRF A-1,40');
    const second = await uploadStatement(owner, '2025-05-16,TRANSFER A-1,40');
    await commitImport(owner, first);
    await commitImport(owner, second);
    expect(await owner.list('/payments')).toHaveLength(1);
  });

  test('is not proposed for another debtor who owes the same amount', async () => {
    const {owner} = await createFixture();
    await recordStatement(owner, UNIT_CREDIT);
    expect(await proposeMatches(owner, '2025-05-16,GIRO,100')).toMatchObject([
      {status: 'unmatched', reason: 'possibleDuplicate'},
    ]);
  });
});
