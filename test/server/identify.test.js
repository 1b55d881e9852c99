import {expect, test} from 'vitest';
import {createIdentifier} from '../../server/src/accounts/identify';
import {startTestServer} from '../support/testServer';

const server = await startTestServer();
const identify = createIdentifier(server.services);

const getAccessToken = ({client}) => client.tokens.accessToken;

test('each request of a batch gets its own identity', async () => {
  const shop = await server.openOffice('business');
  const club = await server.openOffice('org');
  const member = await club.hire('member');

  const identities = await Promise.all([
    identify('unknown token', shop.id),
    identify(getAccessToken(shop.owner), shop.id),
    identify(getAccessToken(member), shop.id),
    identify(getAccessToken(member), club.id),
    identify(getAccessToken(shop.owner)),
  ]);

  expect(
    identities.map(identity => [
      identity?.session.userId,
      identity?.workspace?.id,
      identity?.caller?.role,
    ]),
  ).toEqual([
    [undefined, undefined, undefined],
    [shop.owner.userId, shop.id, 'owner'],
    [member.userId, undefined, undefined],
    [member.userId, club.id, 'member'],
    [shop.owner.userId, undefined, undefined],
  ]);
});
