import {expect, test} from 'vitest';
import {routes} from '@hallkeep/contract';
import {consumerActions} from '../../dev/consumer/actions';
import {createConsumerPlayer} from '../../dev/consumer/playConsumer';
import {seedDemo} from '../../dev/demo/seedDemo';
import {startTestServer} from '../support/testServer';

const server = await startTestServer();
const {offices} = await seedDemo(server);

test('the history of every demo workspace is intact, with no late seal', async () => {
  for (const office of offices) {
    expect(await office.call('owner', routes.verifyHistory, {})).toMatchObject({
      intact: true,
      unsealedEntries: 0,
      lateSealAt: null,
    });
  }
});

test('the scripted consumer creates its records in the demo workspaces', async () => {
  const playNextAction = createConsumerPlayer(server);
  for (let turn = 0; turn < 2 * consumerActions.length; turn++) {
    await playNextAction();
  }
  const created = await server.sql(`
    select entity from audit_entries join users on users.id = actor_id
    where action = 'create' and email = 'consumer@hallkeep.test'`);
  expect(created.map(({entity}) => entity)).toEqual(
    expect.arrayContaining([
      'visitors',
      'orders',
      'incidents',
      'messages',
      'bookings',
    ]),
  );
});
