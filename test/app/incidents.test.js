import {act, fireEvent, screen} from '@testing-library/react-native';
import {MAX_IMAGE_BYTES, routes} from '@hallkeep/contract';
import {tap, type} from './support/gestures';
import {settle, startInWorkspace} from './support/renderApp';

const photo = {
  uri: 'file:///a.jpg',
  name: 'a.jpg',
  type: 'image/jpeg',
  size: 1,
};

async function openIncidentList(role = 'owner') {
  const app = await startInWorkspace({role});
  app.api.store(routes.listIncidents, [{number: 7, title: 'Leak'}]);
  await tap('Open incidents');
  return app;
}

async function openFilledForm() {
  const app = await openIncidentList();
  await tap('Report an incident');
  await type('Title', 'Leak');
  await type('Description', 'Under the sink.');
  return app;
}

async function openIncident() {
  await tap('#7 · Leak');
  await settle();
}

async function failImageLoad() {
  fireEvent(screen.getByTestId('image'), 'error');
  await settle();
}

const getReportBodies = api =>
  api.callsTo(routes.reportIncident).map(({body}) => body);

describe('location', () => {
  test('is not requested until "Attach location" is pressed', async () => {
    const {device} = await openFilledForm();
    expect(device.getCurrentLocation).not.toHaveBeenCalled();
    await tap('Attach location');
    expect(device.getCurrentLocation).toHaveBeenCalledTimes(1);
  });

  test('is omitted when permission is denied', async () => {
    const {api} = await openFilledForm();
    await tap('Attach location');
    await tap('Report incident');
    expect(getReportBodies(api)).toEqual([
      {title: 'Leak', description: 'Under the sink.', unitId: null},
    ]);
  });

  test('is shown as coordinates in a build with no maps key', async () => {
    const {api, device} = await openIncidentList();
    device.MapPin = undefined;
    api.answer(routes.getIncident, {location: {lat: 3.139, lng: -101.5}});
    await openIncident();
    expect(screen.getByText('3.13900, -101.50000')).toBeOnTheScreen();
  });
});

describe('photo upload', () => {
  test('refuses a file over the size limit without sending it', async () => {
    const {api, device} = await openFilledForm();
    device.pickImages.mockResolvedValue([
      {...photo, size: MAX_IMAGE_BYTES + 1},
    ]);
    await tap('Choose photos');
    expect(
      screen.getByText('This file is larger than 10 MB.'),
    ).toBeOnTheScreen();
    expect(api.callsTo(routes.uploadImage)).toEqual([]);
  });

  test('appends each batch in order', async () => {
    const {api, device} = await openFilledForm();
    api.answer(routes.uploadImage, ({workspaceId}) => {
      const id =
        workspaceId.slice(0, -1) + api.callsTo(routes.uploadImage).length;
      return {url: `/workspaces/${workspaceId}/images/${id}`};
    });
    device.pickImages.mockResolvedValueOnce([photo, photo]);
    await tap('Choose photos');
    device.pickImages.mockResolvedValueOnce([photo]);
    await tap('Take a photo');
    await tap('Report incident');
    const [{photoUrls}] = getReportBodies(api);
    expect(photoUrls.map(url => url.at(-1))).toEqual(['1', '2', '3']);
  });

  describe('while in flight', () => {
    async function startUpload() {
      const {api, device} = await openFilledForm();
      api.answer(routes.uploadImage, () => new Promise(() => {}));
      device.pickImages.mockResolvedValue([photo]);
      await tap('Choose photos');
      return api;
    }

    test('shows its progress', async () => {
      const api = await startUpload();
      act(() => api.callsTo(routes.uploadImage)[0].onProgress(0.4));
      expect(screen.getByLabelText('Uploading')).toHaveAccessibilityValue({
        now: 40,
      });
    });

    test('blocks the form from being submitted', async () => {
      const api = await startUpload();
      await tap('Report incident');
      expect(getReportBodies(api)).toEqual([]);
      expect(
        screen.getByText('Wait for the upload to finish.'),
      ).toBeOnTheScreen();
    });
  });
});

describe('a stored photo', () => {
  test('is loaded again with a verified token after a failure', async () => {
    const {api} = await openIncidentList();
    await openIncident();
    const refreshed = {uri: '/photo', headers: {Authorization: 'Bearer new'}};
    api.getAuthorizedSource.mockResolvedValue(refreshed);
    await failImageLoad();
    expect(api.getAuthorizedSource).toHaveBeenLastCalledWith(
      expect.any(String),
      {verifyToken: true},
    );
    expect(screen.getByTestId('image')).toHaveProp('source', refreshed);
  });

  test('offers Retry after a second failure', async () => {
    await openIncidentList();
    await openIncident();
    await failImageLoad();
    await failImageLoad();
    await tap('Photo 1 did not load. Retry');
    expect(screen.getByTestId('image')).toBeOnTheScreen();
  });
});

test('a committee member is offered no write action', async () => {
  await openIncidentList('committee');
  await openIncident();
  expect(screen.getByText('Comments')).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', {name: /assign$|Add comment|Edit/i}),
  ).toBeNull();
});
