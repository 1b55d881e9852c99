import {useEffect} from 'react';
import type {PropsWithChildren} from 'react';
import {routes} from '@hallkeep/contract';
import {failureOf} from '../api/ApiError';
import type {PushService} from '../device/PushService';
import {callServer} from '../store/callServer';
import type {AppDispatch} from '../store/createStore';
import {useAppDispatch, useIsOffline, useUser} from '../store/hooks';
import {openAlert} from '../store/openAlert';
import {refetchTopics} from '../store/queries/serverQueries';
import {toast} from '../utils/feedback/toast';
import {useDevice} from './deviceContext';

async function savePushToken(dispatch: AppDispatch, push: PushService) {
  const pushToken = await push.register();
  if (pushToken) {
    await dispatch(
      callServer(api => api.call(routes.updateMe, {body: {pushToken}})),
    );
  }
}

async function openAlertById(dispatch: AppDispatch, id: string) {
  const alert = await dispatch(
    callServer(api => api.call(routes.getAlert, {id})),
  );
  await dispatch(openAlert(alert));
}

/** Connects the device's push service, if it has one, to the signed-in user. */
export function PushProvider({children}: PropsWithChildren) {
  const dispatch = useAppDispatch();
  const {push} = useDevice();
  const userId = useUser()?.id;
  const isOffline = useIsOffline();

  useEffect(() => {
    if (push && userId && !isOffline) {
      // Retried at the next reconnect or launch. The Inbox works without push.
      savePushToken(dispatch, push).catch(() => {});
    }
  }, [dispatch, isOffline, push, userId]);

  useEffect(() => {
    if (!push || !userId) {
      return;
    }
    const subscriptions = [
      push.onMessage(({title}) => {
        toast.notify(title);
        dispatch(refetchTopics(['alerts']));
      }),
      push.onOpen(({alertId}) =>
        openAlertById(dispatch, alertId).catch(error =>
          toast.failed(failureOf(error).message),
        ),
      ),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [dispatch, push, userId]);

  return children;
}
