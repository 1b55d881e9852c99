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

interface WriteOptions {
  /**
   * For a control that sends distinct requests to one path. By default a changed
   * retry keeps its key, so that the server refuses a second, corrected payment.
   */
  keyByContent?: boolean;
}

interface Attempt {
  content: string;
  idempotencyKey: string;
}

const serializeContent = ({body, file}: CallOptions & {body?: unknown}) =>
  JSON.stringify([body, file?.name, file?.size]);

/**
 * Calls a route that changes something. Its idempotency key lasts until it
 * succeeds, so trying again after a lost reply does nothing twice.
 */
export function useWrite<R extends Route>(
  route: R,
  {keyByContent}: WriteOptions = {},
) {
  const dispatch = useAppDispatch();
  const workspaceId = useWorkspaceId();
  const [attemptsByPath] = useState(() => new Map<string, Attempt>());

  return async (input: RouteInput<R> & CallOptions): Promise<ReplyOf<R>> => {
    const path = pathOf(route, {workspaceId, ...input});
    const content = keyByContent ? serializeContent(input) : '';
    const previous = attemptsByPath.get(path);
    const idempotencyKey =
      previous?.content === content ? previous.idempotencyKey : nanoid();
    attemptsByPath.set(path, {content, idempotencyKey});
    const request: object = {workspaceId, idempotencyKey, ...input};
    const refetch = () => dispatch(refetchTopics(route.topics ?? []));
    try {
      const reply = await dispatch(
        callServer(api => api.call(route, request as InputOf<R>)),
      );
      attemptsByPath.delete(path);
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
