import {dayIn, instantAt, rolesIn, routes, shiftDay} from '@hallkeep/contract';
import type {
  InputOf,
  Module,
  Person,
  Role,
  Route,
  Unit,
} from '@hallkeep/contract';
import type {Client, Sent} from '../server/Client';
import {testLogins} from './logins';

export type Cast = Record<Role, Client>;

/** A demo workspace with the test logins in their roles, ready to be filled through the API. */
export async function openDemoOffice(
  cast: Cast,
  name: string,
  module: Module,
  invitedRoles = rolesIn[module],
) {
  const {server} = cast.owner;
  const {timeZone} = new Intl.DateTimeFormat().resolvedOptions();
  const workspace = await cast.owner.call(routes.createWorkspace, {
    body: {name, module, timeZone, currency: 'USD'},
  });
  const workspaceId = workspace.id;
  const day = (offset: number) => shiftDay(dayIn(Date.now(), timeZone), offset);

  const office = {
    server,
    workspace,
    units: [] as Unit[],
    /** Begins with the test logins' own records, the member's first. */
    people: [] as Person[],
    /** The day so many days from the real today. */
    day,

    call: <R extends Route>(
      role: Role,
      route: R,
      input: Omit<InputOf<R>, 'workspaceId'> & Sent,
    ) =>
      cast[role].call(route, {workspaceId, ...input} as object as InputOf<R> &
        Sent),

    /** Sets the server's clock to a day near today, but never past the real time. */
    travelTo(offset: number, time = '10:00') {
      const instant = Date.parse(instantAt(day(offset), time, timeZone));
      server.clock.set(Math.min(instant, Date.now()));
    },
  };

  for (const role of invitedRoles.filter(each => each !== 'owner')) {
    const {email} = testLogins[role];
    if (role === 'member' || role === 'committee') {
      office.people.unshift(
        await office.call('owner', routes.createPerson, {
          body: testLogins[role],
        }),
      );
    }
    await office.call('owner', routes.invite, {
      body: {email, role, personId: office.people[0]?.id},
    });
    await cast[role].call(routes.listWorkspaces, {});
  }
  return office;
}

export type DemoOffice = Awaited<ReturnType<typeof openDemoOffice>>;
