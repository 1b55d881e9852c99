import {API_URL, GOOGLE_MAPS_API_KEY, SENTRY_DSN} from '@env';
import '../global.css';
import {createNativeDevice} from '../src/device/native/createNativeDevice';
import {parseSettings} from '../src/device/native/parseSettings';
import {registerApp} from '../src/registerApp';
import {createScriptedPush} from './push/createScriptedPush';

const settings = parseSettings(
  {
    apiUrl: API_URL,
    sentryDsn: SENTRY_DSN,
    googleMapsApiKey: GOOGLE_MAPS_API_KEY,
  },
  {allowHttp: __DEV__},
);

registerApp(settings.apiUrl, {
  ...createNativeDevice(settings),
  push: createScriptedPush(),
});
