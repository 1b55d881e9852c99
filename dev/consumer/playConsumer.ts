import {dayIn, routes} from '@hallkeep/contract';
import type {DevServer} from '../server/startDevServer';
import {consumerActions} from './actions';
import {createConsumerClient} from './seedConsumer';

const ACTION_INTERVAL_MS = 10_000;

/** Returns a function that performs the next consumer action and describes it. */
export function createConsumerPlayer(server: DevServer) {
  const client = createConsumerClient(server);
  let turn = 0;
  return async () => {
    const round = Math.floor(turn / consumerActions.length);
    const [module, action] = consumerActions[turn++ % consumerActions.length]!;
    const {items} = await client.call(routes.listWorkspaces, {});
    const workspace = items.find(each => each.module === module);
    if (!workspace?.personId) {
      throw new Error(`The consumer belongs to no ${module} workspace.`);
    }
    const {id: workspaceId, name, personId, timeZone} = workspace;
    const today = dayIn(server.clock.now(), timeZone);
    const context = {client, workspaceId, personId, today, round};
    return `${name}: ${await action(context)}`;
  };
}

/** Plays until the process exits. A refusal, such as a full facility, is only logged. */
export function playConsumer(server: DevServer) {
  const playNextAction = createConsumerPlayer(server);
  setInterval(async () => {
    console.log('Consumer app:', await playNextAction().catch(String));
  }, ACTION_INTERVAL_MS);
}
