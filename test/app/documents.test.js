import {PixelRatio} from 'react-native';
import {fireEvent, screen} from '@testing-library/react-native';
import {documentRecord, routes} from '@hallkeep/contract';
import {example} from './support/examples';
import {createFakeApi} from './support/fakeApi';
import {tap} from './support/gestures';
import {settle, startInWorkspace} from './support/renderApp';

const PAGE_SIZE = {width: 300, height: 400};
const PICKED_PDF = {
  uri: 'file:///cache/1.pdf',
  name: 'Mesyuarat é.pdf',
  type: 'application/pdf',
  size: 1000,
};

const createSigner = (name, order) =>
  example(documentRecord.fields.signers.innerType, {
    id: name,
    name,
    displayName: name,
    email: `${name.toLowerCase()}@example.com`,
    order,
    signedAt: null,
    declinedAt: null,
  });

const createField = signerIdx => ({
  signerIdx,
  page: 1,
  x: 0.1,
  y: signerIdx / 2,
  width: 0.3,
  height: 0.1,
});

async function openDraft(fields = []) {
  const api = createFakeApi();
  const draft = {
    title: 'Lease',
    signers: [createSigner('Mira', 1), createSigner('Omar', 2)],
    pageAspectRatios: [PAGE_SIZE.width / PAGE_SIZE.height],
    fields,
  };
  api.store(routes.listDocuments, [draft]);
  api.answer(routes.getDocument, draft);
  await startInWorkspace({}, api);
  await tap('Documents');
  await settle();
  await tap('Lease');
  await settle();
  return api;
}

async function openFieldEditor() {
  await tap('Place fields');
  fireEvent(screen.getByTestId('pdf frame'), 'layout', {
    nativeEvent: {layout: PAGE_SIZE},
  });
  await settle();
}

async function tapPage(locationX, locationY) {
  fireEvent(screen.getByTestId('page surface'), 'responderRelease', {
    nativeEvent: {locationX, locationY},
  });
  await settle();
}

async function uploadPickedFile(file) {
  const {api, device} = await startInWorkspace();
  device.pickFile.mockResolvedValue(file);
  await tap('Documents');
  await tap('New document');
  await tap('Choose a PDF');
  await tap('Upload');
  return api;
}

const getPatchBody = api => api.callsTo(routes.updateDocument)[0].body;

test.each([1, 3])(
  'a tap on the page centre at pixel density %i stores (0.5, 0.5)',
  async density => {
    const getDensity = jest.spyOn(PixelRatio, 'get').mockReturnValue(density);
    const api = await openDraft();
    await openFieldEditor();
    await tapPage(150, 200);
    await tap('Save fields');
    getDensity.mockRestore();
    expect(getPatchBody(api).fields).toMatchObject([
      {signerIdx: 0, page: 1, x: 0.5, y: 0.5},
    ]);
  },
);

test('a field placed in the corner stays on the page', async () => {
  const api = await openDraft();
  await openFieldEditor();
  await tapPage(299, 399);
  await tap('Save fields');
  const [{x, y, width, height}] = getPatchBody(api).fields;
  expect([x + width, y + height]).toEqual([
    expect.closeTo(1),
    expect.closeTo(1),
  ]);
});

test('removing a field keeps the others', async () => {
  const api = await openDraft();
  await openFieldEditor();
  await tapPage(30, 40);
  await tapPage(150, 200);
  await tap('Remove field');
  await tap('Save fields');
  expect(getPatchBody(api).fields).toMatchObject([{x: 0.1, y: 0.1}]);
});

test("removing a signer keeps the other signer's field with them", async () => {
  const api = await openDraft([createField(0), createField(1)]);
  await tap('Remove Mira');
  await tap('Remove signer');
  expect(getPatchBody(api)).toMatchObject({
    signers: [{name: 'Omar'}],
    fields: [{...createField(1), signerIdx: 0}],
  });
});

test('sending is not offered until every signer has a field', async () => {
  await openDraft([createField(0)]);
  expect(screen.getByText(/Place a signature field for Omar/)).toBeTruthy();
  expect(screen.queryByText('Send for signing')).toBeNull();
});

test('an upload has the uri, name and type of the picked file', async () => {
  const api = await uploadPickedFile(PICKED_PDF);
  expect(api.callsTo(routes.createDocument)).toMatchObject([
    {file: PICKED_PDF, body: {title: 'Mesyuarat é'}},
  ]);
});

test.each([
  ['This file is larger than 20 MB.', {...PICKED_PDF, size: 21 * 2 ** 20}],
  [
    'This file is not a PDF.',
    {...PICKED_PDF, name: 'scan.jpg', type: 'image/jpeg'},
  ],
  ['Choose a PDF.', null],
])('the app says "%s" without uploading', async (message, file) => {
  const api = await uploadPickedFile(file);
  expect(screen.getByText(message)).toBeTruthy();
  expect(api.callsTo(routes.createDocument)).toEqual([]);
});
