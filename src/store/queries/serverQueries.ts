import {createApi} from '@reduxjs/toolkit/query/react';
import type {BaseQueryFn} from '@reduxjs/toolkit/query/react';
import {pathOf, routes, topics} from '@hallkeep/contract';
import type {Role, Route} from '@hallkeep/contract';
import {failureOf} from '../../api/ApiError';
import type {Failure} from '../../api/ApiError';
import {callServer} from '../callServer';

/** A read as plain data: the route's path pattern, and what fills it. */
export interface Read {
  path: string;
  input: {workspaceId?: string; query?: {q?: string}};
  /** Only a part of the cache key, so that one role never sees another's replies. */
  role?: Role;
}

const readRoutes = new Map<string, Route>(
  Object.values<Route>(routes)
    .filter(({method}) => method === 'GET')
    .map(route => [route.path, route]),
);

const getRoute = ({path}: Read) => readRoutes.get(path)!;

export const getCacheKey = (read: Read) =>
  [
    read.role,
    pathOf(getRoute(read), read.input),
    JSON.stringify(read.input.query ?? {}),
  ].join(' ');

export const isWithheld = (failure?: Failure) =>
  failure?.code === 'not_permitted' || failure?.code === 'not_found';

const sendRead: BaseQueryFn<Read, unknown, Failure> = async (
  read,
  {dispatch},
) => {
  try {
    const data: unknown = await dispatch(
      callServer(api => api.call(getRoute(read), {...read.input})),
    );
    return {data};
  } catch (error) {
    return {error: failureOf(error)};
  }
};

/** One endpoint serves every read, since the route table already names their tags. */
export const serverQueries = createApi({
  reducerPath: 'queries',
  baseQuery: sendRead,
  tagTypes: topics,
  refetchOnMountOrArgChange: true,
  endpoints: build => ({
    read: build.query<unknown, Read>({
      query: read => read,
      serializeQueryArgs: ({queryArgs}) => getCacheKey(queryArgs),
      providesTags: (_, __, read) => getRoute(read).topics ?? [],
    }),
  }),
});

export const refetchTopics = (changed: Route['topics'] = topics) =>
  serverQueries.util.invalidateTags([...changed]);
