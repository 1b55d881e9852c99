import type {Dispatch} from '@reduxjs/toolkit';
import {routes} from '@hallkeep/contract';
import type {Api} from '../api/Api';
import {failureOf} from '../api/ApiError';
import {reachabilityFound} from './slices/connectionSlice';
import {signedOut} from './slices/sessionSlice';
import type {sessionSlice} from './slices/sessionSlice';

export type SessionOwner = {session: ReturnType<typeof sessionSlice.reducer>};

/** A thunk for any call, from whose outcome the store learns of the connection. */
export const callServer =
  <T>(call: (api: Api) => Promise<T>) =>
  async (dispatch: Dispatch, getState: () => SessionOwner, api: Api) => {
    const callerId = getState().session.user?.id;
    try {
      const reply = await call(api);
      dispatch(reachabilityFound(true));
      return reply;
    } catch (error) {
      const {code} = failureOf(error);
      if (code === 'unreachable') {
        dispatch(reachabilityFound(false));
      } else if (code === 'timeout' || code === 'unavailable') {
        // A failed health check distinguishes an outage from one slow request.
        api
          .call(routes.health, {})
          .catch(() => dispatch(reachabilityFound(false)));
      }
      const isSameUser = callerId && callerId === getState().session.user?.id;
      if (code === 'unauthenticated' && isSameUser) {
        dispatch(signedOut());
      }
      throw error;
    }
  };
