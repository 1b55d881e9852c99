import {routes} from '@hallkeep/contract';
import type {Alert} from '@hallkeep/contract';
import {callServer} from './callServer';
import type {AppDispatch, RootState} from './createStore';
import {refetchTopics} from './queries/serverQueries';
import {pendingAlertChanged} from './slices/alertSlice';
import {workspaceOpened} from './slices/sessionSlice';

/** Marks the alert read, switches to its workspace and has the navigator open its record. */
export const openAlert =
  (alert: Alert) =>
  async (dispatch: AppDispatch, getState: () => RootState) => {
    const {id, workspaceId} = alert;
    if (!alert.read) {
      // Not awaited: offline, the cached record opens and the alert stays unread.
      dispatch(
        callServer(api =>
          api.call(routes.updateAlert, {id, body: {read: true}}),
        ),
      ).then(
        () => dispatch(refetchTopics(['alerts'])),
        () => {},
      );
    }
    if (getState().session.workspace?.id !== workspaceId) {
      const workspace = await dispatch(
        callServer(api => api.call(routes.getWorkspace, {workspaceId})),
      );
      dispatch(workspaceOpened(workspace));
    }
    dispatch(pendingAlertChanged(alert));
  };
