import {EventEmitter} from 'node:events';
import type {FastifyBaseLogger} from 'fastify';
import pg from 'pg';
import type {Topic} from '@hallkeep/contract';

const CHANNEL = 'hallkeep_changes';
const BATCH_MS = 20;
const RECONNECT_MS = 1000;
// A notification holds at most 8,000 bytes.
const IDS_PER_NOTIFICATION = 150;

/** Ids of users, sessions, people or units. */
export type Addressees = 'everyone' | (string | null | undefined)[];

export interface Change {
  /** Null reaches the addressees in every workspace. */
  workspaceId: string | null;
  /** `access` has the addressees' streams checked, and is never sent on. */
  topic: Topic | 'access';
  to?: Addressees;
}

function* notificationsOf(change: Change) {
  const {to} = change;
  if (!Array.isArray(to) || to.length === 0) {
    yield JSON.stringify(change);
    return;
  }
  for (let start = 0; start < to.length; start += IDS_PER_NOTIFICATION) {
    const some = to.slice(start, start + IDS_PER_NOTIFICATION);
    yield JSON.stringify({...change, to: some});
  }
}

/**
 * Carries changes between server processes through PostgreSQL. They go out
 * after commit and in batches: a NOTIFY inside each write would make all
 * commits queue behind one lock. `gap` says that some may have been missed.
 */
export class ChangeFeed extends EventEmitter<{change: [Change]; gap: []}> {
  private readonly batch = new Set<string>();
  private listener?: pg.Client;
  private retry?: NodeJS.Timeout;
  private stopped = false;

  constructor(
    private readonly pool: pg.Pool,
    private readonly log: FastifyBaseLogger,
  ) {
    super();
  }

  get isListening() {
    return this.listener !== undefined;
  }

  publish(changes: Change[]) {
    this.queue(
      changes.flatMap(change => [...notificationsOf(change)]),
      BATCH_MS,
    );
  }

  async listen() {
    const client = new pg.Client(this.pool.options);
    client.on('notification', ({payload = ''}) =>
      this.emit('change', JSON.parse(payload) as Change),
    );
    client.on('error', () => client.end());
    client.once('end', () => this.reconnect());
    try {
      await client.connect();
      await client.query(`listen ${CHANNEL}`);
      this.listener = client;
    } catch (error) {
      this.log.warn({err: error}, 'Cannot listen for changes');
    }
    if (this.stopped || !this.listener) {
      await client.end();
    }
  }

  /** Stops listening, which ends every event stream. Publishing still works. */
  async stop() {
    this.stopped = true;
    clearTimeout(this.retry);
    await this.listener?.end();
  }

  private reconnect() {
    this.listener = undefined;
    this.emit('gap');
    if (!this.stopped) {
      this.retry = setTimeout(() => this.listen(), RECONNECT_MS);
    }
  }

  private queue(notifications: string[], waitMs: number) {
    if (this.batch.size === 0 && notifications.length > 0) {
      setTimeout(() => this.flush(), waitMs);
    }
    notifications.forEach(notification => this.batch.add(notification));
  }

  async flush() {
    const notifications = [...this.batch];
    this.batch.clear();
    if (notifications.length === 0) {
      return;
    }
    try {
      await this.pool.query(
        'select pg_notify($1, change) from unnest($2::text[]) change',
        [CHANNEL, notifications],
      );
    } catch {
      if (!this.stopped) {
        this.queue(notifications, RECONNECT_MS);
      }
    }
  }
}
