import {act, render, screen} from '@testing-library/react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import Pdf from 'react-native-pdf';
import {PdfView} from '../../../src/device/native/PdfView';

jest.mock('react-native-pdf', () => () => null);
jest.mock('react-native-blob-util', () => ({
  fs: {unlink: jest.fn(async () => {})},
}));

function renderPdfProps() {
  const source = {uri: 'https://example.com/lease.pdf', headers: {}};
  render(<PdfView source={source} onError={jest.fn()} />);
  return screen.UNSAFE_getByType(Pdf).props;
}

test('the download validates TLS certificates', () => {
  expect(renderPdfProps().trustAllCerts).toBe(false);
});

test('the downloaded file is deleted when the view unmounts', () => {
  const {onLoadComplete} = renderPdfProps();
  act(() => onLoadComplete(1, '/cache/lease.pdf'));
  screen.unmount();
  expect(ReactNativeBlobUtil.fs.unlink).toHaveBeenCalledWith(
    '/cache/lease.pdf',
  );
});
