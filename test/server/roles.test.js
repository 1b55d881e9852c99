import {describe, expect, test} from 'vitest';
import {modules, pathOf, rolesIn, routes} from '@hallkeep/contract';
import * as samples from '../samples';
import {listenAs} from '../support/eventStream';
import {
  admits,
  hireCaller,
  openStaffedOffice,
  workspaceRoutes,
} from '../support/staffedOffice';
import {startTestServer} from '../support/testServer';

const AN_ID = /[\da-f]{8}-[\da-f]{4}-/;

const server = await startTestServer();
const stranger = await server.signIn();
const offices = {};
const neighbours = {};
for (const module of modules) {
  offices[module] = await openStaffedOffice(server, module);
  neighbours[module] = await openStaffedOffice(server, module);
}

const denials = async ({userId}) =>
  (
    await server.sql(
      "select from audit_entries where action = 'denied' and actor_id = $1",
      userId,
    )
  ).length;

test.each(Object.entries(routes))('%s is served', (_, {method, path}) => {
  expect(server.app.hasRoute({method, url: path})).toBe(true);
});

test.each(Object.entries(routes).filter(([, {access}]) => access !== 'public'))(
  '%s needs a sign-in',
  async (_, {method, path}) => {
    const url = path.replace(/:\w+/g, offices.property.id);
    expect((await server.anonymous.raw(method, url)).statusCode).toBe(401);
  },
);

describe.each(workspaceRoutes)('%s', (name, route) => {
  const sample = samples[name];
  const send = (user, {id: workspaceId}, request) =>
    user.client.send(
      route.method,
      pathOf(route, {...request, workspaceId}),
      request,
    );
  // A sample may name the `modules` that have its kind of record.
  const homes = (sample?.modules ?? modules).filter(module =>
    admits(route, module, 'owner'),
  );
  const home = offices[homes[0]];

  test.each(homes)(
    'serves the roles that the matrix admits in %s',
    async module => {
      const office = offices[module];
      const admitted = rolesIn[module].filter(role =>
        admits(route, module, role),
      );
      for (const role of admitted) {
        const caller =
          route === routes.leaveWorkspace || route === routes.updateMembership
            ? await hireCaller(office, role)
            : office.callers[role];
        const reply =
          route === routes.streamEvents
            ? listenAs(caller, office)
            : send(caller, office, await sample(office, caller));
        await expect(reply, `as ${role}`).resolves.toBeDefined();
      }
    },
  );

  test('refuses and logs every other role, and hides from a stranger', async () => {
    const request = await sample(home, home.callers.owner);
    for (const office of Object.values(offices)) {
      for (const caller of Object.values(office.callers)) {
        if (!admits(route, office.module, caller.role)) {
          const logged = await denials(caller);
          expect(
            await server.refusal(() => send(caller, office, request)),
          ).toMatchObject({status: 403, message: 'Not permitted'});
          expect(await denials(caller)).toBe(logged + 1);
        }
      }
    }
    expect(
      await server.refusal(() => send(stranger, home, request)),
    ).toMatchObject({status: 404});
  });

  // These two carry no id, and one would never end while the other ends the caller.
  if (route === routes.streamEvents || route === routes.leaveWorkspace) {
    return;
  }

  test("finds nothing by another workspace's ids", async () => {
    const neighbour = neighbours[home.module];
    const {query, ...request} = await sample(
      neighbour,
      neighbour.callers.owner,
    );
    const call = () => send(home.callers.owner, home, {query, ...request});
    if (AN_ID.test(JSON.stringify(request))) {
      expect(await server.refusal(call)).toMatchObject({status: 404});
    } else {
      const reply = await call().catch(({status}) => ({status}));
      expect(JSON.stringify(reply)).not.toContain(neighbour.id);
      expect(reply.status).not.toBe(500);
    }
  });
});
