import {roles, routes} from '@hallkeep/contract';
import type {Seat} from '@hallkeep/contract';
import {openDemoOffice} from '../demo/DemoOffice';
import type {Cast} from '../demo/DemoOffice';
import {testLogins} from '../demo/logins';
import {demoWorkspaces} from '../demo/workspaces';
import {Client} from '../server/Client';
import type {Environment} from './startEnvironment';

export async function signInClients({server, clearRateLimits}: Environment) {
  await clearRateLimits();
  const cast = {} as Cast;
  for (const role of roles) {
    cast[role] = await new Client(server, testLogins[role].email).signIn();
  }
  return cast;
}

async function findWorkspace(cast: Cast, {role}: Seat, name: string) {
  const {items} = await cast[role].call(routes.listWorkspaces, {});
  return items.find(item => item.name === name);
}

export async function getDemoWorkspace(cast: Cast, seat: Seat) {
  const {name} = demoWorkspaces.find(({module}) => module === seat.module)!;
  return (await findWorkspace(cast, seat, name))!;
}

/** Returns a workspace that holds only its owner and the seat's user. */
export async function findOrCreateEmptyWorkspace(cast: Cast, seat: Seat) {
  // 60 characters, the longest name that every layout must fit.
  const name =
    `New ${seat.module} ${seat.role} of Harbourside Gardens and Waterfront Promenade`
      .slice(0, 60)
      .trim();
  if (!(await findWorkspace(cast, seat, name))) {
    await openDemoOffice(cast, name, seat.module, [seat.role]);
  }
  return (await findWorkspace(cast, seat, name))!;
}
