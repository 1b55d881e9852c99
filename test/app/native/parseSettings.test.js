import {parseSettings} from '../../../src/device/native/parseSettings';

const debug = {allowHttp: true};
const release = {allowHttp: false};

test('a release build rejects an http API_URL', () => {
  expect(() =>
    parseSettings({apiUrl: 'http://localhost:3000'}, release),
  ).toThrow('API_URL must use https');
});

test('a debug build accepts an http API_URL', () => {
  const apiUrl = 'http://localhost:3000';
  expect(parseSettings({apiUrl}, debug).apiUrl).toBe(apiUrl);
});

test.each([undefined, 'localhost:3000', 'https://', 'https://localhost?a=1'])(
  'rejects %s as API_URL',
  apiUrl => {
    expect(() => parseSettings({apiUrl}, debug)).toThrow(
      "API_URL must be the server's URL",
    );
  },
);

test('removes the trailing slash from API_URL', () => {
  const {apiUrl} = parseSettings({apiUrl: 'https://localhost/api/'}, release);
  expect(apiUrl).toBe('https://localhost/api');
});

test('an empty GOOGLE_MAPS_API_KEY counts as unset', () => {
  const settings = parseSettings(
    {apiUrl: 'https://localhost', googleMapsApiKey: ''},
    release,
  );
  expect(settings.hasGoogleMapsKey).toBe(false);
});
