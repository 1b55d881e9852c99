import {AppRegistry} from 'react-native';
import {App} from '../App';
import {name as appName} from '../app.json';
import {createHttpApi} from './api/createHttpApi';
import type {Device} from './device/Device';

/** Registers the root component that MainActivity and AppDelegate start. */
export function registerApp(apiUrl: string, device: Device) {
  const api = createHttpApi(apiUrl, device);
  const Root = () => <App api={api} device={device} />;
  AppRegistry.registerComponent(appName, () => Root);
}
