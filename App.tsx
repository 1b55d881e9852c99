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
import {DeviceContext} from './src/providers/deviceContext';
import {StoreProvider} from './src/providers/StoreProvider';

export function App({api, device}: {api: Api; device: Device}) {
  return (
    <DeviceContext value={device}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StoreProvider api={api}>
          <ConnectionProvider>
            <CrashBoundary reports={device.crashReports}>
              <RootNavigator />
            </CrashBoundary>
            <ToastHost />
          </ConnectionProvider>
        </StoreProvider>
      </SafeAreaProvider>
    </DeviceContext>
  );
}
