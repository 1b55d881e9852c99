import {AccessibilityInfo, Modal} from 'react-native';
import {
  act,
  fireEvent,
  render,
  screen,
  within,
} from '@testing-library/react-native';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
import {ConfirmSheet, Sheet} from '../../src/components/common';
import {ToastHost} from '../../src/components/ToastHost';
import {DeviceContext} from '../../src/providers/deviceContext';
import {toast} from '../../src/utils/feedback/toast';
import {createFakeDevice} from './support/fakeDevice';
import {settle} from './support/renderApp';

const insets = {top: 47, right: 0, bottom: 34, left: 0};

const wrapper = ({children}) => (
  <DeviceContext value={createFakeDevice()}>
    <SafeAreaInsetsContext value={insets}>
      <ToastHost />
      {children}
    </SafeAreaInsetsContext>
  </DeviceContext>
);

const renderSheet = (onClose = jest.fn()) =>
  render(<Sheet title="Record payment" onClose={onClose} />, {wrapper});

test('a toast is displayed inside the open sheet', () => {
  renderSheet();
  act(() => toast.failed('Not permitted'));
  const modal = within(screen.UNSAFE_getByType(Modal));
  expect(modal.getByText('Not permitted')).toBeOnTheScreen();
});

test('a toast stays visible after its sheet closes', () => {
  renderSheet();
  act(() => toast.done('Saved'));
  screen.rerender(null);
  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

test('an expired toast does not reappear when its sheet closes', async () => {
  renderSheet();
  act(() => toast.done('Saved'));
  await settle(3000);
  screen.rerender(null);
  expect(screen.queryByText('Saved')).toBeNull();
});

test('a toast is announced to screen readers', () => {
  toast.done('Reminder sent');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Reminder sent',
  );
});

test('the Android back button closes a sheet', () => {
  const onClose = jest.fn();
  renderSheet(onClose);
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a confirm sheet calls onConfirm in the frame after the press', async () => {
  const onConfirm = jest.fn();
  render(
    <ConfirmSheet
      title="Discard?"
      message="Not saved."
      confirmLabel="Discard"
      onConfirm={onConfirm}
      onClose={jest.fn()}
    />,
    {wrapper},
  );
  fireEvent.press(screen.getByText('Discard'));
  expect(onConfirm).not.toHaveBeenCalled();
  await settle();
  expect(onConfirm).toHaveBeenCalledTimes(1);
});
