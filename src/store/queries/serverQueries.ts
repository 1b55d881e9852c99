import {createApi, fakeBaseQuery} from '@reduxjs/toolkit/query/react';
import {pathOf, routes, topics} from '@hallkeep/contract';
import type {Route} from '@hallkeep/contract';
import {failureOf} from '../../api/ApiError';
import type {Failure} from '../../api/ApiError';
import {callServer} from '../callServer';
import type {SessionOwner} from '../callServer';
import {snapshotDropped, snapshotTaken} from '../slices/snapshotSlice';

/** A read as plain data: the route's path pattern, and what fills it. */
export interface Read {
  path: string;
  input: {workspaceId?: string; query?: object};
}

const readRoutes = new Map<string, Route>(
  Object.values<Route>(routes)
    .filter(({method}) => method === 'GET')
    .map(route => [route.path, route]),
);

const routeOf = ({path}: Read) => readRoutes.get(path)!;

export const keyOf = (read: Read) =>
  pathOf(routeOf(read), read.input) + JSON.stringify(read.input.query ?? {});

export const isWithheld = (failure?: Failure) =>
  failure?.code === 'not_permitted' || failure?.code === 'not_found';

/** One endpoint serves every read, since the route table already names their tags. */
export const serverQueries = createApi({
  reducerPath: 'queries',
  baseQuery: fakeBaseQuery<Failure>(),
  tagTypes: topics,
  refetchOnMountOrArgChange: true,
  endpoints: build => ({
    read: build.query<unknown, Read>({
      serializeQueryArgs: ({queryArgs}) => keyOf(queryArgs),
      providesTags: (_, __, read) => routeOf(read).topics ?? [],
      async queryFn(read, {dispatch, getState}) {
        const readerId = () => (getState() as SessionOwner).session.user?.id;
        const askedBy = readerId();
        const key = keyOf(read);
        try {
          const data: unknown = await dispatch(
            callServer(api => api.call(routeOf(read), {...read.input})),
          );
          if (askedBy === readerId()) {
            dispatch(
              snapshotTaken({key, json: JSON.stringify(data), at: Date.now()}),
            );
          }
          return {data};
        } catch (thrown) {
          const error = failureOf(thrown);
          if (isWithheld(error)) {
            dispatch(snapshotDropped(key));
          }
          return {error};
        }
      },
    }),
  }),
});

export const refetchTopics = (changed: Route['topics'] = topics) =>
  serverQueries.util.invalidateTags([...changed]);
