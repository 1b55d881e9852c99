import {routes} from '@hallkeep/contract';
import type {ReplyOf} from '@hallkeep/contract';
import {failureOf, signedOut} from '../../api/ApiError';
import {callServer} from '../callServer';
import type {SessionOwner} from '../callServer';
import {serverQueries} from './serverQueries';

type Roster = ReplyOf<typeof routes.getGateRoster>;

/** The roster bypasses the shared snapshot cache, which could evict it. */
export const gateQueries = serverQueries.injectEndpoints({
  endpoints: build => ({
    // `today` is only a cache key: it triggers a refetch at midnight.
    getRoster: build.query<Roster, {workspaceId: string; today: string}>({
      providesTags: routes.getGateRoster.topics,
      async queryFn({workspaceId}, {dispatch, getState}) {
        try {
          const roster: unknown = await dispatch(
            callServer(api => api.call(routes.getGateRoster, {workspaceId})),
          );
          // Discards a reply that arrives after a sign-out or a workspace switch.
          const {workspace} = (getState() as SessionOwner).session;
          return workspace?.id === workspaceId
            ? {data: roster as Roster}
            : {error: signedOut().failure};
        } catch (error) {
          return {error: failureOf(error)};
        }
      },
    }),
  }),
});
