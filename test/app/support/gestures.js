import {fireEvent, screen} from '@testing-library/react-native';
import {settle} from './renderApp';

/** Presses the topmost control that has this label or text. */
export async function tap(name) {
  const labelled = screen.queryAllByLabelText(name);
  fireEvent.press(
    (labelled.length > 0 ? labelled : screen.getAllByText(name)).at(-1),
  );
  await settle();
}

export async function type(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settle();
}
