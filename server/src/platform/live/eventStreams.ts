import {PassThrough} from 'node:stream';
import {HEARTBEAT_SECONDS} from '@hallkeep/contract';
import type {ChangeEvent, Topic} from '@hallkeep/contract';
import {unavailable} from '../AppError';
import type {Change, ChangeFeed} from './changeFeed';

const FLUSH_MS = 250;

export interface Listener {
  workspaceId: string;
  /** The topics of which every change is heard. */
  topics: Set<Topic>;
  /** The ids by which a change can address this listener. */
  addresses: Set<unknown>;
  hasExpired(): boolean;
  hasSameAccess(): Promise<boolean>;
}

function openStream(listener: Listener) {
  const body = new PassThrough();
  const waiting = new Set<Topic>();
  let pause: NodeJS.Timeout | undefined;

  function send(text: string) {
    // A reader this far behind is gone; it refetches when it reconnects.
    if (body.writable && !body.write(text)) {
      body.destroy();
    }
  }

  function flush() {
    pause = undefined;
    if (waiting.size > 0) {
      const event: ChangeEvent = {topics: [...waiting]};
      waiting.clear();
      send(`event: change\ndata: ${JSON.stringify(event)}\n\n`);
      pause = setTimeout(flush, FLUSH_MS);
    }
  }

  function hear({topic, to = []}: Change) {
    const addressed =
      to === 'everyone' || to.some(id => id && listener.addresses.has(id));
    if (topic === 'access') {
      if (addressed) {
        listener
          .hasSameAccess()
          .catch(() => false)
          .then(same => same || body.end());
      }
    } else if (addressed || listener.topics.has(topic)) {
      waiting.add(topic);
      // Deferred, so that the topics of one write make one event.
      pause ??= setTimeout(flush);
    }
  }

  const heartbeat = setInterval(
    () => (listener.hasExpired() ? body.end() : send(': heartbeat\n\n')),
    HEARTBEAT_SECONDS * 1000,
  );
  body.once('close', () => clearInterval(heartbeat));
  send('event: ready\ndata: {}\n\n');
  return {body, hear};
}

type Stream = ReturnType<typeof openStream>;

/** The open server-sent event streams of this process. */
export function createEventStreams(feed: ChangeFeed) {
  // Keyed by workspace id and by each address, so no change scans every stream.
  const streamsByKey = new Map<unknown, Set<Stream>>();

  function indexStream(key: unknown, stream: Stream) {
    const streams = streamsByKey.get(key) ?? new Set();
    streamsByKey.set(key, streams.add(stream));
    return () => {
      streams.delete(stream);
      if (streams.size === 0) {
        streamsByKey.delete(key);
      }
    };
  }

  feed.on('change', change => {
    for (const key of [change.workspaceId ?? change.to].flat()) {
      streamsByKey.get(key)?.forEach(stream => stream.hear(change));
    }
  });
  feed.on('gap', () =>
    streamsByKey.forEach(streams => streams.forEach(({body}) => body.end())),
  );

  return {
    open(listener: Listener) {
      if (!feed.isListening) {
        throw unavailable();
      }
      const stream = openStream(listener);
      const removers = [listener.workspaceId, ...listener.addresses].map(key =>
        indexStream(key, stream),
      );
      stream.body.once('close', () => removers.forEach(remove => remove()));
      return stream.body;
    },
  };
}

export type EventStreams = ReturnType<typeof createEventStreams>;
