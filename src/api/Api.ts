import type {InputOf, ReplyOf, Route, Topic, User} from '@hallkeep/contract';
import type {AuthorizedSource, OnProgress, PickedFile} from '../device/Device';

export interface CallOptions {
  idempotencyKey?: string;
  file?: PickedFile;
  onProgress?: OnProgress;
  /** Replaces the default timeout of a call without a `file`. */
  timeoutMs?: number;
}

export interface StreamListener {
  onReady(): void;
  onChange(topics: Topic[]): void;
  onClose(): void;
}

/** The server, as the app sees it. Every failure is an `ApiError`. */
export interface Api {
  call<R extends Route>(
    route: R,
    input: InputOf<R> & CallOptions,
  ): Promise<ReplyOf<R>>;
  /** Saves a route's reply as a file. False when the user cancels. */
  download<R extends Route>(
    route: R,
    input: InputOf<R> & CallOptions,
    fileName: string,
  ): Promise<boolean>;
  /** For a native view that fetches `path`. `verifyToken` first refreshes an expired token. */
  getAuthorizedSource(
    path: string,
    options: {verifyToken: boolean},
  ): Promise<AuthorizedSource>;
  /** Opens one event stream, and gives the way to close it. */
  listen(workspaceId: string, listener: StreamListener): () => void;
  signIn(email: string, code: string): Promise<User>;
  signOut(): Promise<void>;
}
