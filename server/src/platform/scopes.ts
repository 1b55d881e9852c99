import type {FastifyBaseLogger} from 'fastify';
import type {Module, Seat, Topic} from '@hallkeep/contract';
import type {Db} from './database/tables';
import type {Addressees, ChangeFeed} from './live/changeFeed';
import type {EventStreams} from './live/eventStreams';
import type {Mailer} from './mail/Mailer';
import type {PushSender} from './push/PushSender';
import type {Secrets} from './secrets';
import type {Settings} from './settings';

export interface Clock {
  now(): Date;
}

export interface Services {
  db: Db;
  clock: Clock;
  mailer: Mailer;
  push?: PushSender;
  secrets: Secrets;
  settings: Settings;
  changes: ChangeFeed;
  streams: EventStreams;
  log: FastifyBaseLogger;
}

/** Who the audit log names for a write. */
export interface Actor {
  userId: string | null;
  deviceId: string | null;
  ip: string | null;
}

export const theServer: Actor = {userId: null, deviceId: null, ip: null};

export interface Session {
  userId: string;
  sessionId: string;
  expiresAt: string;
}

/** A signed-in user with their place in the workspace. */
export interface Caller extends Session, Seat {
  membershipId: string;
  personId: string | null;
}

export interface WorkspaceFacts {
  id: string;
  name: string;
  module: Module;
  currency: string;
  timeZone: string;
}

export interface Scope {
  db: Db;
  now: Date;
  services: Services;
}

/** What a read inside a workspace needs. A job has no caller. */
export interface WorkspaceScope extends Scope {
  workspace: WorkspaceFacts;
  /** In the workspace's time zone. */
  today: string;
  caller?: Caller;
}

/** A write inside a workspace: `db` is its transaction. */
export interface Write extends WorkspaceScope {
  actor: Actor;
  /** After commit, tells the topic's audience, and any others addressed. */
  announce(topic: Topic, to?: Addressees): void;
  /** After commit, closes the streams of these users or people if their access changed. */
  recheckAccess(ids: string[]): void;
}

export type CallerScope = WorkspaceScope & {caller: Caller};
export type CallerWrite = Write & {caller: Caller};
