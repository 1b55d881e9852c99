import {randomUUID} from 'node:crypto';
import {on} from 'node:events';
import {createParser} from 'eventsource-parser';
import {expect, onTestFinished} from 'vitest';

/** Resolves once `subscriber` has received every change that `publisher` has queued. */
async function drainChangeFeed(publisher, subscriber) {
  const markerId = randomUUID();
  publisher.publish([{workspaceId: markerId, topic: 'workspace'}]);
  for await (const [change] of on(subscriber, 'change')) {
    if (change.workspaceId === markerId) {
      return;
    }
  }
}

/** Listens to a workspace as a user until the test ends. */
export async function listenAs(user, office, server = office.server) {
  const {tokens} = await user.client.signIn();
  await drainChangeFeed(
    office.server.services.changes,
    server.services.changes,
  );
  const stop = new AbortController();
  onTestFinished(() => stop.abort());
  const response = await fetch(
    `${await server.listen()}${office.path}/events`,
    {
      headers: {authorization: `Bearer ${tokens.accessToken}`},
      signal: stop.signal,
    },
  );
  expect(response.status).toBe(200);

  const heard = [];
  const parser = createParser({
    onEvent: ({data}) => heard.push(...(JSON.parse(data).topics ?? [])),
  });
  const closed = response.body
    .pipeThrough(new TextDecoderStream())
    .pipeTo(new WritableStream({write: text => parser.feed(text)}))
    .catch(() => {});
  const hears = topic =>
    expect.poll(() => heard, {timeout: 10_000}).toContain(topic);
  return {heard, hears, closed};
}
