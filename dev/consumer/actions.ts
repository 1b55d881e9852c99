import {routes} from '@hallkeep/contract';
import type {Module} from '@hallkeep/contract';
import {buildDemoVisitor} from '../demo/visitors';
import type {Client} from '../server/Client';

interface ActionContext {
  client: Client;
  workspaceId: string;
  personId: string;
  today: string;
  timeZone: string;
  /** How many times the action has run before. It varies the action's data. */
  round: number;
}

/** Makes one consumer write, and returns its description. */
type ConsumerAction = (context: ActionContext) => Promise<string>;

const MESSAGES = [
  'Hello! What time does the office close today?',
  'I have a new phone number. How do I update it?',
  'Has anyone handed in a blue umbrella?',
];

const pickItem = <Item>(items: Item[], round: number) =>
  items[round % items.length]!;

const registerVisitor: ConsumerAction = async context => {
  const {client, workspaceId, today, round} = context;
  const units = await client.call(routes.listUnits, {workspaceId});
  const {name} = await client.call(routes.createVisitor, {
    workspaceId,
    body: {
      ...buildDemoVisitor(round + 20),
      unitId: pickItem(units.items, round).id,
      expectedDate: today,
    },
  });
  return `pre-registered ${name}`;
};

const placeOrder: ConsumerAction = async ({client, workspaceId, round}) => {
  const catalogue = await client.call(routes.listCatalogItems, {workspaceId});
  const inStock = catalogue.items.filter(({stock}) => stock !== 0);
  const {id: itemId, name} = pickItem(inStock, round);
  const body = {lines: [{itemId, qty: 1}]};
  await client.call(routes.placeOrder, {workspaceId, body});
  return `ordered ${name}`;
};

const sendMessage: ConsumerAction = async context => {
  const {client, workspaceId, personId, round} = context;
  const body = {text: pickItem(MESSAGES, round)};
  await client.call(routes.sendMessage, {workspaceId, id: personId, body});
  return 'sent a message';
};

/** Played in order, each in the demo workspace of its module. */
export const consumerActions: [Module, ConsumerAction][] = [
  ['property', registerVisitor],
  ['business', placeOrder],
  ['org', sendMessage],
];
