import {expect, test} from 'vitest';
import * as allGauges from '../../server/src/dashboard/allGauges';
import {startTestServer} from '../support/testServer';

const server = await startTestServer();

test.each(Object.entries(allGauges))(
  '%s reads nothing from the scope that the statement cache ignores',
  (_, {figures, daily, engaged, steps}) => {
    const today = '2025-05-18';
    const workspace = {id: 'id', module: 'org', timeZone: 'UTC'};
    const cachedScope = {db: server.database.db, workspace, today};
    const readKeys = [];
    const scope = new Proxy(cachedScope, {
      get(target, key) {
        readKeys.push(key);
        return target[key];
      },
    });
    for (const build of [figures, daily, engaged, steps]) {
      build?.(scope, {from: today, to: today});
    }
    expect(readKeys.filter(key => !(key in cachedScope))).toEqual([]);
  },
);

test('the dashboard moves to the next day at midnight', async () => {
  const {owner} = await server.openOffice('property');
  await owner.get('/dashboard');
  server.clock.set('2025-05-18T16:00:00.000Z');
  expect(await owner.get('/dashboard')).toMatchObject({to: '2025-05-19'});
});
