import * as Sentry from '@sentry/react-native';
import {createCrashReports} from '../../../src/device/native/createCrashReports';

jest.mock('@sentry/react-native', () => ({
  init: jest.fn(),
  addBreadcrumb: jest.fn(),
}));

const DSN = 'https://key@localhost/1';

const filterBreadcrumb = breadcrumb =>
  Sentry.init.mock.lastCall[0].beforeBreadcrumb(breadcrumb);

beforeEach(() => jest.clearAllMocks());

test('Sentry does not start without a DSN', () => {
  createCrashReports(undefined);
  expect(Sentry.init).not.toHaveBeenCalled();
});

test('automatic breadcrumbs are dropped', () => {
  createCrashReports(DSN);
  expect(
    filterBreadcrumb({category: 'xhr', data: {url: '/people?q=Lena'}}),
  ).toBeNull();
});

test('the breadcrumb of a failed call is kept', () => {
  const call = {method: 'GET', path: '/health', status: 503};
  createCrashReports(DSN).noteFailedCall(call);
  const [breadcrumb] = Sentry.addBreadcrumb.mock.lastCall;
  expect(filterBreadcrumb(breadcrumb).data).toEqual(call);
});
