import {act, screen} from '@testing-library/react-native';
import {modules, rolesIn} from '@hallkeep/contract';
import * as screens from '../../src/navigator/screens';
import {TabBar} from '../../src/navigator/TabBar';
import {tabsFor} from '../../src/navigator/tabsFor';
import * as visits from './visits';
import {settle, startInWorkspace} from './support/renderApp';

async function navigate(name, params) {
  const {navigation} = screen.UNSAFE_getByType(TabBar).props;
  act(() => navigation.navigate(name, params));
  await settle();
  await settle();
}

const seats = modules.flatMap(module =>
  rolesIn[module].map(role => ({module, role})),
);

test.each(seats)('every tab of a $module $role renders', async seat => {
  const {device} = await startInWorkspace(seat);
  for (const {name} of tabsFor(seat)) {
    await navigate(name);
    expect(device.crashReports.capture).not.toHaveBeenCalled();
  }
});

test.each(Object.keys(screens))('%s renders with phone styles', async name => {
  const {module = 'property', params = {id: '1'}} = visits[name] ?? {};
  const {device} = await startInWorkspace({module});
  await navigate(name, params);
  expect(device.crashReports.capture).not.toHaveBeenCalled();
  expect(screen.UNSAFE_getAllByType(screens[name])).not.toHaveLength(0);
});
