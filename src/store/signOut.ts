import {countOf} from '@hallkeep/contract';
import type {Api} from '../api/Api';
import {toast} from '../utils/feedback/toast';
import type {AppDispatch, RootState} from './createStore';
import {selectOwnDecisions} from './slices/decisionQueueSlice';
import {signedOut} from './slices/sessionSlice';
import {flushDecisions} from './visitorDecisions';

export const signOut =
  () => async (dispatch: AppDispatch, getState: () => RootState, api: Api) => {
    if (!getState().connection.isOffline) {
      await dispatch(flushDecisions());
    }
    const unsentCount = selectOwnDecisions(getState()).pending.length;
    await api.signOut();
    dispatch(signedOut());
    if (unsentCount > 0) {
      toast.notify(
        `${countOf(unsentCount, 'visitor decision')} will be sent when you next sign in on this phone.`,
      );
    }
  };
