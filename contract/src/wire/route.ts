import type {AnyObjectSchema, InferType} from 'yup';
import type {Permission} from '../access/matrix';
import type {Topic} from '../access/topics';

/** The prefix of every route that acts inside one workspace. */
export const W = '/workspaces/:workspaceId';

export interface Route {
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  /** `anyRole` admits every active member of the workspace. */
  access: 'public' | 'signedIn' | 'anyRole' | Permission;
  /** The kinds of record that a read shows, or that a write changes. */
  topics?: readonly Topic[];
  query?: AnyObjectSchema;
  body?: AnyObjectSchema;
  /** Makes the request multipart: the body's text fields and a `file` part. */
  upload?: {maxBytes: number};
  /** Keeps even a hash of the body out of the stored idempotent reply. */
  secretBody?: true;
  /** A JSON record, or the media type of any other reply. None means 204. */
  reply?: AnyObjectSchema | string;
}

export type RouteTable = Record<string, Route>;

type ParamNames<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Path extends `${string}:${infer Name}.${string}`
    ? Name
    : Path extends `${string}:${infer Name}`
      ? Name
      : never;

export type ParamsOf<R extends Route> = Record<ParamNames<R['path']>, string>;

export type QueryOf<R extends Route> = R extends {query: AnyObjectSchema}
  ? InferType<R['query']>
  : undefined;

export type BodyOf<R extends Route> = R extends {body: AnyObjectSchema}
  ? InferType<R['body']>
  : undefined;

export type ReplyOf<R extends Route, Raw = string> = R extends {
  reply: AnyObjectSchema;
}
  ? InferType<R['reply']>
  : R extends {reply: string}
    ? Raw
    : void;

/** What a client hands over to call a route: `{workspaceId, id, body}`. */
export type InputOf<R extends Route> = ParamsOf<R> &
  (R extends {query: AnyObjectSchema} ? {query?: QueryOf<R>} : unknown) &
  (R extends {body: AnyObjectSchema} ? {body: BodyOf<R>} : unknown);

export const PATH_PARAM = /:(\w+)/g;

export function pathOf(route: Route, params: object): string {
  const values: Record<string, unknown> = {...params};
  return route.path.replace(PATH_PARAM, (_, name: string) =>
    encodeURIComponent(String(values[name])),
  );
}
