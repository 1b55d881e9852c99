import {describe, expect, test} from 'vitest';
import {
  can,
  exportableListNames,
  exportableLists,
  isNestedList,
  modules,
} from '@hallkeep/contract';
import {EXPORT_PAGE_SIZE} from '../../server/src/exports/iteratePages';
import {
  createInvoice,
  createInvoiceFixture,
  createUnit,
  insertUnits,
  payInvoice,
  reversePayment,
} from '../support/billing';
import {downloadCsv, downloadRows} from '../support/exports';
import {castBallot, createScheduledPoll, expirePoll} from '../support/polls';
import {startTestServer} from '../support/testServer';

const server = await startTestServer();

test('a file has a byte order mark, CRLF line ends and readable values', async () => {
  const {owner, invoice} = await createInvoiceFixture(server, {
    feeType: 'Café, "roof"',
  });
  await payInvoice(owner, invoice, 4050);
  expect(await downloadCsv(owner, 'invoices')).toBe(
    '\uFEFFInvoice,Billed to,Fee type,Period,Issued,Due date,Amount (USD),Paid (USD),Outstanding (USD),Status\r\n' +
      'INV-000001,A-1,"Café, ""roof""",May 2025,2025-05-18,2025-05-31,100.00,40.50,59.50,Partial\r\n',
  );
});

describe('text', async () => {
  const {owner} = await server.openOffice('property');
  async function exportLabel(label) {
    await createUnit(owner, {label});
    return (await downloadRows(owner, 'units')).map(({Unit}) => Unit);
  }

  test.each([
    '=SUM(A1)',
    '+1+1',
    '-2+3',
    '@cmd',
    "'=quoted",
    '=1\n+2',
    '007',
    '3-12',
    '601234567890',
  ])('%j is kept as text', async label => {
    expect(await exportLabel(label)).toContain(`'${label}`);
  });

  test.each(['101', 'A-10', "O'Neil", '陈'])('%j is unchanged', async label => {
    expect(await exportLabel(label)).toContain(label);
  });
});

test('a negative amount stays a number', async () => {
  const {owner, invoice} = await createInvoiceFixture(server);
  await reversePayment(owner, (await payInvoice(owner, invoice, 4000)).payment);
  const rows = await downloadRows(owner, 'payments');
  expect(rows.map(row => row['Amount (USD)'])).toEqual(['-40.00', '40.00']);
});

test('times are in the workspace’s zone', async () => {
  const {owner} = await server.openOffice('org', {
    timeZone: 'America/Los_Angeles',
  });
  expect(await downloadRows(owner, 'memberships')).toMatchObject([
    {Added: '2025-05-17 19:00'},
  ]);
});

test('the list’s filters apply', async () => {
  const {owner, unit} = await createInvoiceFixture(server, {
    dueDate: '2025-05-01',
  });
  await createInvoice(owner, {unitId: unit.id, dueDate: '2024-01-01'});
  expect(
    await downloadRows(owner, 'defaulters', {band: '90+', q: 'A-1'}),
  ).toMatchObject([{Invoice: 'INV-000002', Band: '90+ days'}]);
});

test('every page is exported once, in the list’s order', async () => {
  const office = await server.openOffice('property');
  const unitCount = 2 * EXPORT_PAGE_SIZE + 1;
  await insertUnits(office, unitCount);
  const rows = await downloadRows(office.owner, 'units', {limit: 5});
  expect(rows.map(({Unit}) => Unit)).toEqual(
    Array.from({length: unitCount}, (_, index) => `B-${index + 1}`),
  );
});

test('an export is audited with its filters', async () => {
  const {owner} = await server.openOffice('property');
  await downloadCsv(owner, 'invoices', {status: 'paid'});
  expect(await owner.list('/audit', {action: 'export'})).toMatchObject([
    {
      actorId: owner.userId,
      after: {name: 'invoices-2025-05-18.csv', status: 'paid'},
    },
  ]);
});

test.each(modules)('a %s exports its own lists and no others', async module => {
  const {owner} = await server.openOffice(module);
  for (const list of exportableListNames.filter(name => !isNestedList(name))) {
    const {statusCode} = await owner.raw('GET', `/exports/${list}.csv`);
    const isOwnList = can(
      {module, role: 'owner'},
      exportableLists[list].access,
    );
    expect(statusCode, list).toBe(isOwnList ? 200 : 403);
  }
});

describe('a refusal', async () => {
  const {owner} = await server.openOffice('property');
  const otherWorkspace = await createInvoiceFixture(server);

  test.each([
    ['an unknown list', 'constructor', {}, 404],
    ['an invalid filter', 'invoices', {status: 'lost'}, 400],
    ['a nested list without its id', 'statement', {}, 400],
    [
      'another workspace’s record',
      'statement',
      {id: otherWorkspace.unit.id},
      404,
    ],
  ])('of %s is not logged as an export', async (_, list, query, status) => {
    await expect(downloadCsv(owner, list, query)).rejects.toMatchObject({
      status,
    });
    expect(await owner.list('/audit', {action: 'export'})).toEqual([]);
  });
});

test.each([
  {anonymous: true, isClosed: true, expectedChoice: ''},
  {anonymous: false, isClosed: false, expectedChoice: ''},
  {anonymous: false, isClosed: true, expectedChoice: 'Yes'},
])(
  'a voter’s choice is $expectedChoice if anonymous=$anonymous and isClosed=$isClosed',
  async ({anonymous, isClosed, expectedChoice}) => {
    const office = await server.openOffice('org');
    const member = await office.hire('member', {name: 'Lena Ortiz'});
    const poll = await createScheduledPoll(office, {anonymous});
    await castBallot(member, poll, 0);
    if (isClosed) {
      await expirePoll(server, poll);
    }
    expect(await downloadRows(office.owner, 'voters', {id: poll.id})).toEqual([
      {Name: 'Lena Ortiz', Choice: expectedChoice},
    ]);
  },
);

test('the audit log is exported in words', async () => {
  const {owner, invoice} = await createInvoiceFixture(server);
  await payInvoice(owner, invoice, 4000);
  const [row] = await downloadRows(owner, 'audit', {entityId: invoice.id});
  expect(row).toMatchObject({
    'What happened': expect.stringContaining('invoice INV-000001 for A-1'),
    Details: 'Paid: $0.00 → $40.00 · Status: Unpaid → Partial',
  });
});
