import {useEffect, useState} from 'react';
import type {PropsWithChildren} from 'react';
import {AppState} from 'react-native';
import {Provider} from 'react-redux';
import {PersistGate} from 'redux-persist/integration/react';
import type {Api} from '../api/Api';
import {createStore} from '../store/createStore';
import {useDevice} from './deviceContext';

export function StoreProvider({api, children}: PropsWithChildren<{api: Api}>) {
  const {storage} = useDevice();
  const [{store, persistor}] = useState(() => createStore(api, storage));

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () =>
      persistor.flush(),
    );
    return () => {
      subscription.remove();
      persistor.flush();
    };
  }, [persistor]);

  return (
    <Provider store={store}>
      <PersistGate persistor={persistor}>{children}</PersistGate>
    </Provider>
  );
}
