import {
  combineReducers,
  configureStore,
  createListenerMiddleware,
} from '@reduxjs/toolkit';
import type {Reducer} from '@reduxjs/toolkit';
import {persistReducer, persistStore} from 'redux-persist';
import type {Api} from '../api/Api';
import type {Storage} from '../device/Device';
import {serverQueries} from './queries/serverQueries';
import {alertSlice} from './slices/alertSlice';
import {connectionSlice} from './slices/connectionSlice';
import {decisionQueueSlice} from './slices/decisionQueueSlice';
import {rosterSlice} from './slices/rosterSlice';
import {sessionSlice} from './slices/sessionSlice';
import {forgetsCache, snapshotSlice} from './slices/snapshotSlice';

// Each write serialises the whole cache. StoreProvider flushes when the app is left.
const SNAPSHOT_WRITE_INTERVAL_MS = 10_000;

export function createStore(api: Api, storage: Storage) {
  // Each under a key of its own, so that a full cache can cost no other its data.
  const persisted = <S>(
    slice: {name: string; reducer: Reducer<S>},
    throttle = 0,
  ) =>
    persistReducer(
      {key: slice.name, version: 1, storage, timeout: 0, throttle},
      slice.reducer,
    );

  const listener = createListenerMiddleware();

  const reducer = combineReducers({
    session: persisted(sessionSlice),
    snapshots: persisted(snapshotSlice, SNAPSHOT_WRITE_INTERVAL_MS),
    roster: persisted(rosterSlice),
    decisionQueue: persisted(decisionQueueSlice),
    alert: alertSlice.reducer,
    connection: connectionSlice.reducer,
    queries: serverQueries.reducer,
  });
  const store = configureStore({
    reducer,
    middleware: defaults =>
      defaults({
        thunk: {extraArgument: api},
        // Both walk the whole cache on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(listener.middleware, serverQueries.middleware),
  });
  const persistor = persistStore(store);

  listener.startListening({
    matcher: forgetsCache,
    async effect(_, {dispatch}) {
      // Also aborts reads in flight, so that their replies are not cached.
      dispatch(serverQueries.util.resetApiState());
      await persistor.flush();
    },
  });
  return {store, persistor};
}

type Store = ReturnType<typeof createStore>['store'];
export type RootState = ReturnType<Store['getState']>;
export type AppDispatch = Store['dispatch'];
