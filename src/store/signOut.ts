import type {Api} from '../api/Api';
import type {AppDispatch} from './createStore';
import {signedOut} from './slices/sessionSlice';

export const signOut =
  () => async (dispatch: AppDispatch, _: unknown, api: Api) => {
    await api.signOut();
    dispatch(signedOut());
  };
