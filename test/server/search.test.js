import {describe, expect, test} from 'vitest';
import {
  MAX_INDEXED_IDS,
  MAX_LOADED_IDS,
} from '../../server/src/platform/database/buildIdFilter';
import {
  createInvoiceFixture,
  createResident,
  createUnit,
  insertUnits,
  payInvoice,
  runBilling,
  voidInvoice,
} from '../support/billing';
import {startTestServer} from '../support/testServer';

const server = await startTestServer();

describe.each([MAX_INDEXED_IDS, MAX_INDEXED_IDS + 1, MAX_LOADED_IDS + 2])(
  'a filter that matches %i units',
  async unitCount => {
    const office = await server.openOffice('property');
    const {owner} = office;
    await insertUnits(office, unitCount);
    await createResident(owner, await createUnit(owner, {label: 'Annex'}), {
      email: null,
    });
    await runBilling(owner);

    async function countRows(path, query) {
      const {items, nextCursor} = await owner.get(path, {...query, limit: 200});
      return (
        items.length +
        (nextCursor ? await countRows(path, {...query, cursor: nextCursor}) : 0)
      );
    }

    test('finds the invoices of exactly those units', async () => {
      expect(await countRows('/invoices', {q: 'b-'})).toBe(unitCount);
    });

    test('lists exactly those units as vacant', async () => {
      expect(await countRows('/units', {vacant: true})).toBe(unitCount);
    });
  },
);

describe('searching units', async () => {
  const {owner} = await server.openOffice('property');

  test('a two-character term ignores case and accents', async () => {
    const {id} = await createUnit(owner, {label: 'Étage 1'});
    expect(await owner.list('/units', {q: 'ET'})).toMatchObject([{id}]);
  });

  test('a two-character term matches inside a label', async () => {
    const {id} = await createUnit(owner, {label: 'A72'});
    expect(await owner.list('/units', {q: '72'})).toMatchObject([{id}]);
  });

  test('a renamed unit is found by its new label', async () => {
    const {id, version} = await createUnit(owner, {label: 'Annex'});
    await owner.patch(`/units/${id}`, {version, label: 'Lodge'});
    expect(await owner.list('/units', {q: 'lodge'})).toMatchObject([{id}]);
  });

  test('the gate finds a Chinese label without its separators', async () => {
    const {id} = await createUnit(owner, {label: '东楼-3-05'});
    expect(await owner.list('/unit-labels', {q: '东楼305'})).toMatchObject([
      {id},
    ]);
  });
});

describe('searching people', async () => {
  const {owner} = await server.openOffice('org');
  for (const name of [
    'Anna Berg',
    'Daniel Tan',
    'Marie-Ange Roy',
    'J. (Jo) Lim',
    '王小明',
    '김민수',
    '第5分会',
    'Yamada\u3000Ko',
    'Sara\u00a0Wu',
  ]) {
    await owner.post('/people', {name});
  }

  test.each([
    [
      'a short term matches word starts only',
      'ÁN',
      ['Anna Berg', 'Marie-Ange Roy'],
    ],
    ['initials match word starts', 'd t', ['Daniel Tan']],
    ['a longer term matches inside a word', 'nie', ['Daniel Tan']],
    [
      'a short word beside a longer one matches inside a word',
      'berg nn',
      ['Anna Berg'],
    ],
    ['a dot is not a wildcard', 'a.', []],
    ['an unbalanced bracket is text', 'j[', []],
    ['a term can start with punctuation', '(j', ['J. (Jo) Lim']],
    ['a Chinese given name is found', '小明', ['王小明']],
    ['Chinese characters match in order only', '明小', []],
    ['a word starts after a Chinese character', '5分', ['第5分会']],
    ['a word starts after an ideographic space', 'ko', ['Yamada\u3000Ko']],
    ['a word starts after a no-break space', 'wu', ['Sara\u00a0Wu']],
    ['one Korean syllable is found', '민', ['김민수']],
  ])('%s', async (_, q, expectedNames) => {
    const people = await owner.list('/people', {q});
    expect(people.map(({name}) => name)).toEqual(expectedNames);
  });
});

describe('searching memberships', () => {
  async function inviteNamedUser(displayName) {
    const {id: workspaceId, owner} = await server.openOffice('org');
    const user = await server.signIn();
    await user.patch('/me', {displayName});
    const membership = await owner.post('/memberships', {
      email: user.email,
      role: 'staff',
    });
    return {workspaceId, owner, user, id: membership.id};
  }

  test('an invitation is found by its address', async () => {
    const {owner, user, id} = await inviteNamedUser('Quentin Voss');
    expect(await owner.list('/memberships', {q: user.email})).toMatchObject([
      {id},
    ]);
  });

  test('an invitation is not found by the name of the account', async () => {
    const {owner} = await inviteNamedUser('Quentin Voss');
    expect(await owner.list('/memberships', {q: 'voss'})).toEqual([]);
  });

  test('an accepted invitation is found by the name of the account', async () => {
    const {workspaceId, owner, user, id} =
      await inviteNamedUser('Quentin Voss');
    await user.post(`/invitations/${workspaceId}`, {accept: true});
    expect(await owner.list('/memberships', {q: 'voss'})).toMatchObject([{id}]);
  });

  test('the words can be split between the person and the address', async () => {
    const {owner} = await server.openOffice('org');
    const person = await owner.post('/people', {name: 'Wanda Kroll'});
    const {id} = await owner.post('/memberships', {
      email: 'wk@example.com',
      role: 'member',
      personId: person.id,
    });
    expect(await owner.list('/memberships', {q: 'kroll wk@'})).toMatchObject([
      {id},
    ]);
  });
});

describe('searching the audit log', () => {
  test('finds a record by its name', async () => {
    const {owner} = await server.openOffice('org');
    const {id} = await owner.post('/people', {name: 'Zoë Kroll'});
    expect(await owner.list('/audit', {q: 'zoe'})).toMatchObject([
      {entityId: id},
    ]);
  });

  test('finds text that is nested in a record', async () => {
    const {owner} = await server.openOffice('org');
    const {id} = await owner.post('/meetings', {
      title: 'May meeting',
      kind: 'general',
      startsAt: '2025-06-01T02:00:00Z',
      agenda: [{text: 'Roof repairs'}],
    });
    expect(await owner.list('/audit', {q: 'roof'})).toMatchObject([
      {entityId: id},
    ]);
  });

  test('does not match the names of fields', async () => {
    const {owner} = await createInvoiceFixture(server);
    expect(await owner.list('/audit', {q: 'version'})).toEqual([]);
  });

  test('finds an invoice by its number, without the receipt of that number', async () => {
    const {owner, invoice} = await createInvoiceFixture(server);
    await payInvoice(owner, invoice, 100);
    expect(await owner.list('/audit', {q: 'INV-000001'})).toMatchObject([
      {entityId: invoice.id, action: 'update'},
      {entityId: invoice.id, action: 'create'},
    ]);
  });

  test('finds a payment by its reference', async () => {
    const {owner, invoice} = await createInvoiceFixture(server);
    const {payment} = await payInvoice(owner, invoice, 100, {
      reference: 'Cheque 4471',
    });
    expect(await owner.list('/audit', {q: 'cheque'})).toMatchObject([
      {entityId: payment.id},
    ]);
  });

  test('finds a voided invoice by the reason', async () => {
    const {owner, invoice} = await createInvoiceFixture(server);
    await voidInvoice(owner, invoice);
    expect(await owner.list('/audit', {q: 'mistake'})).toMatchObject([
      {entityId: invoice.id, action: 'update'},
    ]);
  });
});
