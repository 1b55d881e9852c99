import {once} from 'node:events';
import {connect} from 'node:net';
import {expect, test} from 'vitest';
import {startDevServer} from '../../dev/server/startDevServer';
import {listenAs} from '../support/eventStream';
import {lockTable} from '../support/locks';
import {NOW, startTestServer} from '../support/testServer';

const server = await startTestServer();

/** A second server on the same database, which the test closes. */
async function startPeer() {
  const peer = await startDevServer({
    DATABASE_URL: server.services.settings.DATABASE_URL,
  });
  peer.clock.set(NOW);
  const url = await peer.app.listen({host: '127.0.0.1', port: 0});
  return {...peer, url, listen: () => url};
}

/** Closes a peer while it is creating a unit over a keep-alive connection. */
async function closeDuringWrite(office) {
  const peer = await startPeer();
  const lock = await lockTable(server, 'units');
  const response = fetch(`${peer.url}${office.path}/units`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${office.owner.client.tokens.accessToken}`,
      'content-type': 'application/json',
    },
    body: JSON.stringify({label: 'A-1'}),
  });
  await lock.waitForBlockedWrite();
  await Promise.all([peer.close(), lock.release()]);
  return response;
}

test('a request in progress gets its reply', async () => {
  const response = await closeDuringWrite(await server.openOffice('property'));
  expect(await response.json()).toMatchObject({label: 'A-1'});
});

test('the last write reaches listeners on other servers', async () => {
  const office = await server.openOffice('property');
  const stream = await listenAs(office.owner, office);
  await closeDuringWrite(office);
  await stream.hears('units');
});

test('event streams end', async () => {
  const office = await server.openOffice('property');
  const peer = await startPeer();
  const stream = await listenAs(office.owner, office, peer);
  await peer.close();
  await expect(stream.closed).resolves.toBeUndefined();
});

test('a connection that never sent a request is closed', async () => {
  const peer = await startPeer();
  const socket = connect(new URL(peer.url).port, '127.0.0.1').resume();
  await once(peer.app.server, 'connection');
  await Promise.all([once(socket, 'close'), peer.close()]);
  expect(socket.destroyed).toBe(true);
});
