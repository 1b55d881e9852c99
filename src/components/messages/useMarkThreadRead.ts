import {useEffect, useEffectEvent, useRef} from 'react';
import {AppState} from 'react-native';
import {routes} from '@hallkeep/contract';
import type {Thread} from '@hallkeep/contract';
import {useUpdatedAt, useWrite} from '../../store/queries';
import type {Reading} from '../../store/queries';

/** Marks the thread as read up to `newestMessageId`, unless the app is in the background. */
export function useMarkThreadRead(
  reading: Reading<Thread>,
  newestMessageId?: string,
) {
  const thread = reading.data;
  const updatedAt = useUpdatedAt(reading);
  const markThreadRead = useWrite(routes.markThreadRead);
  const markedMessageId = useRef<string>(undefined);

  const markRead = useEffectEvent(async (messageId: string) => {
    const isNeeded =
      thread?.unreadCount && messageId !== markedMessageId.current;
    if (!isNeeded || AppState.currentState === 'background') {
      return;
    }
    markedMessageId.current = messageId;
    try {
      // The route is idempotent, so no reply needs to be stored.
      await markThreadRead({
        id: thread.id,
        body: {messageId},
        idempotencyKey: undefined,
      });
    } catch {
      // Retried after the next fetch of the thread.
      markedMessageId.current = undefined;
    }
  });
  useEffect(() => {
    if (newestMessageId) {
      markRead(newestMessageId);
    }
  }, [newestMessageId, updatedAt]);
}
