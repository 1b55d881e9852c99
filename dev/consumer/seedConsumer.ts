import {routes} from '@hallkeep/contract';
import type {DemoOffice} from '../demo/DemoOffice';
import {Client} from '../server/Client';
import type {DevServer} from '../server/startDevServer';

// Not a test login: its code requests would invalidate a developer's own.
export const CONSUMER_EMAIL = 'consumer@hallkeep.test';

export const createConsumerClient = (server: DevServer) =>
  new Client(server, CONSUMER_EMAIL);

/** Joins the scripted consumer to each demo workspace with its join code. */
export async function seedConsumer(server: DevServer, offices: DemoOffice[]) {
  const client = createConsumerClient(server);
  for (const {call, units} of offices) {
    const {code} = await call('owner', routes.createJoinCode, {});
    const {id, version, personId, needsApproval} = await client.call(
      routes.joinWorkspace,
      {body: {code: code!, name: 'Nadia Farouk'}},
    );
    if (needsApproval) {
      const body = {version, status: 'active'} as const;
      await call('manager', routes.updateMembership, {id, body});
    }
    const unitId = units.at(-1)?.id;
    if (unitId) {
      await call('manager', routes.moveIn, {
        body: {unitId, personId: personId!, relation: 'tenant'},
      });
    }
  }
}
