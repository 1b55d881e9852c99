import {createParser} from 'eventsource-parser';
import {HEARTBEAT_SECONDS} from '@hallkeep/contract';
import type {ChangeEvent} from '@hallkeep/contract';
import type {StreamListener} from './Api';
import {signedOut} from './ApiError';
import {stallGuard} from './stallGuard';

const SILENCE_MS = 2.5 * HEARTBEAT_SECONDS * 1000;

/**
 * Reads server-sent events until the stream ends. Its text only ever grows, but
 * the server ends each stream with its access token.
 */
export function readEventStream(
  url: string,
  headers: Record<string, string>,
  listener: StreamListener,
  stop: AbortSignal,
) {
  const parser = createParser({
    onEvent: ({event, data}) =>
      event === 'ready'
        ? listener.onReady()
        : listener.onChange((JSON.parse(data) as ChangeEvent).topics),
  });
  const guard = stallGuard(SILENCE_MS);
  const request = new XMLHttpRequest();
  let charactersRead = 0;

  return new Promise<void>((resolve, reject) => {
    if (stop.aborted) {
      return resolve();
    }
    request.open('GET', url);
    for (const [name, value] of Object.entries(headers)) {
      request.setRequestHeader(name, value);
    }
    // React Native streams a reply only if this is set before `send`.
    request.onprogress = () => {
      guard.moved();
      parser.feed(request.responseText.slice(charactersRead));
      charactersRead = request.responseText.length;
    };
    request.onloadend = () =>
      request.status === 401 ? reject(signedOut()) : resolve();
    for (const signal of [stop, guard.signal]) {
      signal.addEventListener('abort', () => request.abort());
    }
    request.send();
  }).finally(guard.release);
}
