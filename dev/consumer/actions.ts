import {routes, shiftDay} from '@hallkeep/contract';
import type {Module} from '@hallkeep/contract';
import {buildDemoVisitor} from '../demo/visitors';
import type {Client} from '../server/Client';

interface ActionContext {
  client: Client;
  workspaceId: string;
  personId: string;
  today: string;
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

const INCIDENTS = [
  {title: 'Corridor light is out', description: 'It is the one by the lift.'},
  {title: 'Bin room door jams', description: 'It will not close fully.'},
  {title: 'Intercom is silent', description: 'I cannot hear my visitors.'},
];

function pickItem<Item>(items: Item[], round: number): Item {
  if (items.length === 0) {
    throw new Error('The workspace has no record that this action can use.');
  }
  return items[round % items.length]!;
}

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

const reportIncident: ConsumerAction = async ({client, workspaceId, round}) => {
  const body = pickItem(INCIDENTS, round);
  await client.call(routes.reportIncident, {workspaceId, body});
  return `reported "${body.title}"`;
};

const requestBooking: ConsumerAction = async context => {
  const {client, workspaceId, personId, today, round} = context;
  const facilities = await client.call(routes.listFacilities, {workspaceId});
  const {id, name} = pickItem(facilities.items, round);
  const {day, slots} = await client.call(routes.getAvailability, {
    workspaceId,
    id,
    query: {day: shiftDay(today, round + 1)},
  });
  const slot = slots.find(({status}) => status === 'available');
  if (!slot) {
    return `found ${name} full on ${day}`;
  }
  await client.call(routes.createBooking, {
    workspaceId,
    body: {facilityId: id, personId, start: slot.start, end: slot.end},
  });
  return `requested ${name} on ${day}`;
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
  ['property', reportIncident],
  ['org', sendMessage],
  ['property', requestBooking],
];
