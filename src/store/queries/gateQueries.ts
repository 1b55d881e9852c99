import {routes} from '@hallkeep/contract';
import type {ReplyOf} from '@hallkeep/contract';
import {signedOut} from '../../api/ApiError';
import type {SessionOwner} from '../callServer';
import {serverQueries} from './serverQueries';

type Roster = ReplyOf<typeof routes.getGateRoster>;

/** The roster bypasses the shared snapshot cache, which could evict it. */
export const gateQueries = serverQueries.injectEndpoints({
  endpoints: build => ({
    // `today` is only a cache key: it triggers a refetch at midnight.
    getRoster: build.query<Roster, {workspaceId: string; today: string}>({
      providesTags: routes.getGateRoster.topics,
      async queryFn({workspaceId}, {getState}, _options, sendRead) {
        const {data, error} = await sendRead({
          path: routes.getGateRoster.path,
          input: {workspaceId},
        });
        if (error) {
          return {error};
        }
        // Discards a reply that arrives after a workspace switch.
        const {workspace} = (getState() as SessionOwner).session;
        return workspace?.id === workspaceId
          ? {data: data as Roster}
          : {error: signedOut().failure};
      },
    }),
  }),
});
