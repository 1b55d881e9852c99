import {act, render} from '@testing-library/react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {routes} from '@hallkeep/contract';
import {App} from '../../../App';
import {example} from './examples';
import {createFakeApi} from './fakeApi';
import {createFakeDevice} from './fakeDevice';

const phoneMetrics = {
  frame: {x: 0, y: 0, width: 390, height: 844},
  insets: {top: 47, right: 0, bottom: 34, left: 0},
};

/** Lets timers and replies run. */
export const settle = (ms = 300) =>
  act(() => jest.advanceTimersByTimeAsync(ms));

export async function startApp({
  api = createFakeApi(),
  device = createFakeDevice(),
} = {}) {
  const {unmount} = render(
    <SafeAreaProvider initialMetrics={phoneMetrics}>
      <App api={api} device={device} />
    </SafeAreaProvider>,
  );
  // Once to read the stored state, and once for the first replies.
  await settle();
  await settle();
  return {api, device, unmount};
}

/** The whole app, signed in and inside a workspace with the given fields. */
export function startInWorkspace(fields, api = createFakeApi()) {
  const user = example(routes.getMe.reply);
  const workspace = example(routes.getWorkspace.reply, {
    name: 'Maple Court',
    module: 'property',
    role: 'owner',
    status: 'active',
    currency: 'USD',
    timeZone: 'Asia/Kuala_Lumpur',
    ...fields,
  });
  api.answer(routes.getWorkspace, workspace);
  const device = createFakeDevice();
  device.stored.set(
    'persist:session',
    JSON.stringify({
      user: JSON.stringify(user),
      workspace: JSON.stringify(workspace),
    }),
  );
  return startApp({api, device});
}
