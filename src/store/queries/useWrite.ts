import {useState} from 'react';
import {nanoid} from '@reduxjs/toolkit';
import {pathOf} from '@hallkeep/contract';
import type {InputOf, ReplyOf, Route} from '@hallkeep/contract';
import type {CallOptions} from '../../api/Api';
import {failureOf} from '../../api/ApiError';
import {callServer} from '../callServer';
import {useAppDispatch} from '../hooks';
import {useWorkspaceId} from './routeInput';
import type {RouteInput} from './routeInput';
import {refetchTopics} from './serverQueries';

/**
 * Calls a route that changes something. Its idempotency key lasts until it
 * succeeds, so trying again after a lost reply does nothing twice.
 */
export function useWrite<R extends Route>(route: R) {
  const dispatch = useAppDispatch();
  const workspaceId = useWorkspaceId();
  const [keys] = useState(() => new Map<string, string>());

  return async (input: RouteInput<R> & CallOptions): Promise<ReplyOf<R>> => {
    const target = pathOf(route, {workspaceId, ...input});
    const idempotencyKey = keys.get(target) ?? nanoid();
    keys.set(target, idempotencyKey);
    const request: object = {workspaceId, idempotencyKey, ...input};
    const refetch = () => dispatch(refetchTopics(route.topics ?? []));
    try {
      const reply = await dispatch(
        callServer(api => api.call(route, request as InputOf<R>)),
      );
      keys.delete(target);
      refetch();
      return reply;
    } catch (error) {
      // A refusal often means that the screen was out of date.
      if (failureOf(error).status === 409) {
        refetch();
      }
      throw error;
    }
  };
}
