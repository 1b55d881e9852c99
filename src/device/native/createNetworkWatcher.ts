import NetInfo from '@react-native-community/netinfo';
import {routes} from '@hallkeep/contract';
import type {Device} from '../Device';

/** Points NetInfo's reachability probe at `apiUrl`; its default is a Google host. */
export function createNetworkWatcher(apiUrl: string): Device['watchNetwork'] {
  NetInfo.configure({
    reachabilityUrl: apiUrl + routes.health.path,
    reachabilityMethod: routes.health.method,
    reachabilityTest: async response => response.ok,
    // Android's own check fails on a network that reaches only the server.
    useNativeReachability: false,
  });
  return onChange =>
    NetInfo.addEventListener(({isInternetReachable}) =>
      // The value is null while the first probe on a connection is pending.
      onChange(isInternetReachable !== false),
    );
}
