import {fireEvent, screen} from '@testing-library/react-native';
import {routes} from '@hallkeep/contract';
import {createFakeApi} from './support/fakeApi';
import {settle, startInWorkspace} from './support/renderApp';

test('a problem in a later part of a long log is shown', async () => {
  const api = createFakeApi();
  const problem = {kind: 'entry_deleted', sealNumber: 150, entryId: null};
  api.answer(routes.verifyHistory, ({query}) =>
    query.fromSeal === 101
      ? {intact: false, nextSeal: null, problem}
      : {intact: true, nextSeal: 101, problem: null},
  );
  await startInWorkspace({}, api);
  for (const label of ['More', 'Verify history']) {
    fireEvent.press(screen.getByText(label));
    await settle();
  }
  expect(
    screen.getByText('An entry was removed after it was sealed.'),
  ).toBeTruthy();
});
