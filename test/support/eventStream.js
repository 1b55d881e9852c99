import {createParser} from 'eventsource-parser';
import {expect, onTestFinished} from 'vitest';

/** Listens to a workspace as a user until the test ends. */
export async function listenAs(user, office, server = office.server) {
  const {tokens} = await user.client.signIn();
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
