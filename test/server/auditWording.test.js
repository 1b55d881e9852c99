import {describe, expect, test} from 'vitest';
import {
  changedFields,
  describeEntry,
  entityWordings,
  routes,
} from '@hallkeep/contract';
import {seedDemo} from '../../dev/demo/seedDemo';
import {describeWorkspace} from '../../src/providers/workspaceContext';
import {
  createInvoiceFixture,
  payInvoice,
  reversePayment,
} from '../support/billing';
import {uploadImageAs} from '../support/images';
import {startTestServer} from '../support/testServer';

const UNREADABLE_PATTERNS = {
  id: /[\da-f]{8}-[\da-f]{4}-|a removed record/,
  hash: /[\da-f]{64}/,
  'ISO date': /\s\d{4}-\d\d-\d\d/,
  JSON: /[{}]|\[object|\b(null|undefined|NaN)\b/,
  'raw enum': /\b[a-z]+_[a-z]+\b|: [a-z]+([A-Z][a-z]+)*$/,
};

const server = await startTestServer();
const {cast} = await seedDemo(server);
const {items: workspaces} = await cast.owner.call(routes.listWorkspaces, {});

async function listAllEntries(workspaceId, cursor = '') {
  const query = {limit: 200, cursor};
  const {items, nextCursor} = await cast.owner.call(routes.listAudit, {
    workspaceId,
    query,
  });
  return nextCursor
    ? [...items, ...(await listAllEntries(workspaceId, nextCursor))]
    : items;
}

function renderLines(entry, workspace) {
  const fieldLines = changedFields(entry, workspace).flatMap(
    ({label, before, after}) =>
      [before, after].filter(Boolean).map(value => `${label}: ${value}`),
  );
  return [describeEntry(entry, workspace), ...fieldLines];
}

test('every audited table has its wording', async () => {
  const tables = await server.sql(
    "select tgrelid::regclass::text as name from pg_trigger where tgname = 'audit_insert'",
  );
  expect(tables.filter(({name}) => !entityWordings[name])).toEqual([]);
});

describe.each(workspaces)('the demo of $module', async workspace => {
  const input = {workspaceId: workspace.id};
  const lines = (await listAllEntries(workspace.id)).flatMap(entry =>
    renderLines(entry, describeWorkspace(workspace, '2025-05-18')),
  );

  test.each(Object.entries(UNREADABLE_PATTERNS))(
    'shows no %s in its log',
    (_, pattern) => {
      expect(lines.length).toBeGreaterThan(100);
      expect(lines.filter(line => pattern.test(line))).toEqual([]);
    },
  );

  test('has an intact history', async () => {
    expect(await cast.owner.call(routes.verifyHistory, input)).toMatchObject({
      intact: true,
    });
  });

  test('has balanced books', async () => {
    expect(await cast.owner.call(routes.checkBooks, input)).toMatchObject({
      balanced: true,
    });
  });
});

describe('a sentence', () => {
  async function describeLatestEntry(office, query) {
    const [entry] = await office.owner.list('/audit', query);
    const workspace = describeWorkspace(office, office.today());
    return describeEntry({...entry, actorName: 'Ana'}, workspace);
  }

  test('names the payment that was reversed', async () => {
    const office = await createInvoiceFixture(server);
    const {payment} = await payInvoice(office.owner, office.invoice, 4000);
    await reversePayment(office.owner, payment);
    expect(await describeLatestEntry(office, {entity: 'payments'})).toBe(
      'Ana reversed payment RCT-000001 on INV-000001',
    );
  });

  test('leaves the API’s details out of a refusal', async () => {
    const office = await server.openOffice('property');
    await (await office.hire('guard')).raw('GET', '/invoices');
    expect(await describeLatestEntry(office, {action: 'denied'})).toBe(
      'Ana was not permitted to list invoices',
    );
  });
});

test('an entry names a record that was deleted later', async () => {
  const {owner} = await server.openOffice('business');
  const image = await uploadImageAs(owner);
  const badge = await owner.post('/badges', {
    name: 'Regular',
    iconUrl: image.url,
  });
  await owner.patch(`/badges/${badge.id}`, {version: 1, iconUrl: null});
  await server.sql('delete from files where id = $1', image.id);
  const [entry] = await owner.list('/audit', {entityId: badge.id});
  expect(entry.names).toEqual({[image.id]: 'photo.png'});
});
