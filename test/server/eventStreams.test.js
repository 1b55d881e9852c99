import {EventEmitter} from 'node:events';
import {afterEach, beforeEach, expect, test, vi} from 'vitest';
import {createEventStreams} from '../../server/src/platform/live/eventStreams';

function openStream({isExpired}) {
  const feed = Object.assign(new EventEmitter(), {isListening: true});
  return createEventStreams(feed).open({
    workspaceId: 'workspace-1',
    topics: new Set(),
    addresses: new Set(),
    hasExpired: () => isExpired,
  });
}

beforeEach(() => vi.useFakeTimers({toFake: ['setInterval', 'clearInterval']}));
afterEach(() => vi.useRealTimers());

test('an idle stream sends heartbeats', () => {
  const body = openStream({isExpired: false});
  vi.advanceTimersToNextTimer();
  expect(String(body.read())).toBe('event: ready\ndata: {}\n\n: heartbeat\n\n');
});

test('a stream ends once its access token has expired', () => {
  const body = openStream({isExpired: true});
  vi.advanceTimersToNextTimer();
  expect(body.writableEnded).toBe(true);
});
