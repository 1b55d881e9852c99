import type {Dispatch} from '@reduxjs/toolkit';
import type {Api} from '../api/Api';
import {refetchTopics} from './queries/serverQueries';

const POLL_MS = 15_000;
const FIRST_RETRY_MS = 250;

/**
 * A thunk that keeps a workspace's screens current: by its event stream, or by
 * polling while that is down. It gives the way to stop.
 */
export const followChanges =
  (workspaceId: string) => (dispatch: Dispatch, _: unknown, api: Api) => {
    let isStreaming = false;
    let retryMs = FIRST_RETRY_MS;
    let retry: ReturnType<typeof setTimeout>;
    let closeStream: () => void;

    function connect() {
      closeStream = api.listen(workspaceId, {
        onReady() {
          isStreaming = true;
          retryMs = FIRST_RETRY_MS;
          dispatch(refetchTopics());
        },
        onChange: topics => dispatch(refetchTopics(topics)),
        onClose() {
          // The server also closes a stream when its listener's access changes.
          if (isStreaming) {
            dispatch(refetchTopics(['workspace']));
          }
          isStreaming = false;
          // Spread out, so that a restarted server is not met by everyone at once.
          retry = setTimeout(connect, retryMs * (1 + Math.random()));
          retryMs = Math.min(retryMs * 2, POLL_MS);
        },
      });
    }

    connect();
    const poll = setInterval(
      () => isStreaming || dispatch(refetchTopics()),
      POLL_MS,
    );
    return () => {
      clearInterval(poll);
      clearTimeout(retry);
      closeStream();
    };
  };
