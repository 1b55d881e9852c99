import type {
  BodyOf,
  ParamsOf,
  QueryOf,
  ReplyOf,
  Route,
} from '@hallkeep/contract';
import type {
  Actor,
  CallerScope,
  CallerWrite,
  Scope,
  Session,
  WorkspaceScope,
} from '../scopes';
import type {RawReply} from './rawReply';
import type {Upload} from './readInput';

export type PublicScope = Scope & {actor: Actor};
export type SignedInScope = PublicScope & {session: Session};

type ScopeOf<R extends Route> = R['access'] extends 'public'
  ? PublicScope
  : R['access'] extends 'signedIn'
    ? SignedInScope
    : R['method'] extends 'GET'
      ? CallerScope & {actor: Actor}
      : CallerWrite;

export type RequestOf<R extends Route> = ParamsOf<R> & {
  query: QueryOf<R>;
  body: BodyOf<R>;
  file: R extends {upload: object} ? Upload : undefined;
};

export interface Handler {
  route: Route;
  /** For a workspace route: runs after validation and before the transaction opens. `answer` gets its result as `parsed`. */
  beforeAnswer?(
    scope: WorkspaceScope,
    file?: Upload,
    body?: unknown,
  ): Promise<unknown>;
  answer(scope: unknown, request: unknown): Promise<unknown>;
}

/**
 * Answers a route. The caller is already admitted and the request validated;
 * a write in a workspace is already inside its transaction.
 */
export const handle = <R extends Route>(
  route: R,
  answer: (
    scope: ScopeOf<R>,
    request: RequestOf<R>,
  ) => Promise<NoInfer<ReplyOf<R, RawReply>>>,
): Handler => ({route, answer});

/**
 * Answers an upload whose file takes long to parse. `parseFile` runs before the
 * transaction opens, so it holds no database connection.
 */
export const handleUpload = <R extends Route & {upload: object}, Parsed>(
  route: R,
  parseFile: (
    file: Upload,
    scope: WorkspaceScope,
    body: BodyOf<R>,
  ) => Promise<Parsed>,
  answer: (
    scope: ScopeOf<R>,
    request: RequestOf<R> & {parsed: Parsed},
  ) => Promise<NoInfer<ReplyOf<R, RawReply>>>,
): Handler => ({
  route,
  beforeAnswer: (scope, file, body: BodyOf<R>) => parseFile(file!, scope, body),
  answer,
});

/** Returns a decorator that runs `prepare` before a handler's transaction opens. */
export const withPreparation =
  (prepare: (scope: WorkspaceScope) => Promise<void>) =>
  (handler: Handler): Handler => ({
    ...handler,
    async beforeAnswer(scope, file, body) {
      await prepare(scope);
      return handler.beforeAnswer?.(scope, file, body);
    },
  });
