import {
  SafeAreaProvider,
  initialWindowMetrics,
} from 'react-native-safe-area-context';
import type {Api} from './src/api/Api';
import {ToastHost} from './src/components/ToastHost';
import type {Device} from './src/device/Device';
import {RootNavigator} from './src/navigator/RootNavigator';
import {ConnectionProvider} from './src/providers/ConnectionProvider';
import {CrashBoundary} from './src/providers/CrashBoundary';
import {DecisionQueueProvider} from './src/providers/DecisionQueueProvider';
import {DeviceContext} from './src/providers/deviceContext';
import {PushProvider} from './src/providers/PushProvider';
import {StoreProvider} from './src/providers/StoreProvider';

export function App({api, device}: {api: Api; device: Device}) {
  return (
    <DeviceContext value={device}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StoreProvider api={api}>
          <ConnectionProvider>
            <DecisionQueueProvider>
              <PushProvider>
                <CrashBoundary>
                  <RootNavigator />
                </CrashBoundary>
              </PushProvider>
            </DecisionQueueProvider>
            <ToastHost />
          </ConnectionProvider>
        </StoreProvider>
      </SafeAreaProvider>
    </DeviceContext>
  );
}
