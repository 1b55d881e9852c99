import {describe, expect, test} from 'vitest';
import {
  createUnits,
  insertUnits,
  payInvoice,
  reversePayment,
  runBilling,
  voidInvoice,
} from '../support/billing';
import {createShop} from '../support/business';
import {beginTransaction} from '../support/seals';
import {startTestServer} from '../support/testServer';

const server = await startTestServer();

/** Four 100.00 invoices: 1 has 40.00 paid, 2 has a reversed payment, 3 is void and 4 is unpaid. */
async function createBilledOffice() {
  const office = await server.openOffice('property');
  const {owner} = office;
  await createUnits(owner, ['A-1', 'A-2', 'A-3', 'A-4']);
  await runBilling(owner);
  const invoices = await owner.list('/invoices');
  await payInvoice(owner, invoices[0], 4000);
  await reversePayment(
    owner,
    (await payInvoice(owner, invoices[1], 2500)).payment,
  );
  await voidInvoice(owner, invoices[2]);
  return office;
}

/** Lena keeps one of two 30.00 sales, and one of two vouchers that cost 10 points. */
async function createTradingShop() {
  const shop = await createShop(server);
  await shop.createTier('Base', 0);
  const {id: personId} = await shop.createCustomer();
  const item = await shop.createItem({stock: 10});
  await shop.recordSale({item, personId, qty: 3});
  await shop.refundOrder(await shop.recordSale({item, personId, qty: 3}));
  const voucher = await shop.createVoucher({code: 'GIFT', pointsPrice: 10});
  await shop.issueVoucher(personId, voucher);
  const issue = await shop.issueVoucher(personId, voucher);
  await shop.owner.post(`/voucher-issues/${issue.id}/revoke`);
  return shop;
}

const checkBooks = ({owner}) => owner.get('/audit/books');

async function listDifferencesAfter(createOffice, statement) {
  const office = await createOffice();
  await server.sql(`${statement} and workspace_id = $1`, office.id);
  const {balanced, checks} = await checkBooks(office);
  expect(balanced).toBe(false);
  return checks
    .flatMap(({differences}) => differences)
    .map(({message}) => message);
}

describe('billing', () => {
  test('payments, reversals and voids balance', async () => {
    expect(await checkBooks(await createBilledOffice())).toMatchObject({
      balanced: true,
      checks: [
        {name: 'paid_amounts', checkedCount: 4},
        {name: 'billing_run_totals', checkedCount: 1},
        {name: 'invoice_numbers', checkedCount: 4},
        {name: 'receipt_numbers', checkedCount: 3},
        {name: 'incident_numbers', checkedCount: 0},
      ],
    });
  });

  test.each([
    [
      'update invoices set paid_minor = 9000 where number = 1',
      'INV-000001 shows $90.00 paid, but its payments total $40.00.',
    ],
    [
      'update invoices set amount_minor = 100 where number = 4',
      'Maintenance 2025-05 shows $300.00 billed, but its invoices total $201.00.',
    ],
    ['delete from invoices where number = 3', 'INV-000003 is missing.'],
    [
      'delete from invoices where number >= 3',
      'INV-000003 to INV-000004 are missing.',
    ],
    [
      "update counters set last_number = 1 where name = 'receipts'",
      'RCT-000003 is followed by RCT-000002, which is already used.',
    ],
  ])('"%s" is named', async (statement, message) => {
    expect(await listDifferencesAfter(createBilledOffice, statement)).toContain(
      message,
    );
  });

  test('all differences are counted and the first 20 are listed', async () => {
    const office = await server.openOffice('property');
    await insertUnits(office, 25);
    await runBilling(office.owner);
    await server.sql(
      'update invoices set paid_minor = 1 where workspace_id = $1',
      office.id,
    );
    const [paidAmounts] = (await checkBooks(office)).checks;
    expect(paidAmounts.differenceCount).toBe(25);
    expect(paidAmounts.differences).toHaveLength(20);
  });
});

describe('business', () => {
  test('sales, refunds, spending and revoking balance', async () => {
    expect(await checkBooks(await createTradingShop())).toMatchObject({
      balanced: true,
    });
  });

  test.each([
    [
      'update points_accounts set points = 99 where true',
      'Lena Ortiz shows 99 points earned, but the points history gives 30.',
    ],
    [
      'delete from points_accounts where true',
      'Lena Ortiz shows 0 points to spend, but the points history gives 20.',
    ],
    [
      'update catalog_items set stock = 9 where true',
      'Flat white shows 9 in stock, but its stock history gives 7.',
    ],
    [
      'update vouchers set issued_count = 2 where true',
      'GIFT shows 2 issued, but its list of holders gives 1.',
    ],
    [
      'update orders set points_earned = 5 where number = 1',
      'Order #1 shows 5 points earned, but the points history gives 30.',
    ],
    ['update orders set number = 3 where number = 1', '#1 is missing.'],
  ])('"%s" is named', async (statement, message) => {
    expect(await listDifferencesAfter(createTradingShop, statement)).toContain(
      message,
    );
  });

  test('a change that commits during the check is outside its snapshot', async () => {
    const shop = await createTradingShop();
    const transaction = await beginTransaction(server);
    // Stock is checked last, so the lock pauses the check after its snapshot is taken.
    await transaction.query('lock table catalog_items');
    const report = checkBooks(shop);
    const listBlockedLocks = () =>
      server.sql(
        'select from pg_stat_activity where $1 = any(pg_blocking_pids(pid))',
        transaction.processID,
      );
    await expect.poll(listBlockedLocks, {timeout: 30_000}).toHaveLength(1);
    await transaction.query(
      'update catalog_items set stock = 0 where workspace_id = $1',
      [shop.id],
    );
    await transaction.query('commit');
    expect(await report).toMatchObject({balanced: true});
  });
});
