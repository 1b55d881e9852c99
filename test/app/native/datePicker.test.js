import {render} from '@testing-library/react-native';
import {DatePicker} from '../../../src/device/native/DatePicker';
import {tap} from '../support/gestures';

// react-native-modal-datetime-picker passes a deprecated prop to the system picker.
jest.spyOn(console, 'warn').mockImplementation();

test.each([
  [{mode: 'date', value: '2025-03-30'}, '2025-03-30'],
  [{mode: 'time', value: '02:30'}, '02:30'],
  [{mode: 'date', value: '2025-03-30', min: '2025-04-01'}, '2025-04-01'],
  [{mode: 'date', value: '2025-03-30', max: '2025-03-01'}, '2025-03-01'],
])('confirming %j without a change picks %s', async (props, expected) => {
  const onPick = jest.fn();
  render(<DatePicker {...props} onPick={onPick} onCancel={jest.fn()} />);
  await tap('Confirm');
  expect(onPick).toHaveBeenCalledWith(expected);
});
