import * as Sentry from '@sentry/react-native';
import type {CrashReports} from '../Device';

const FAILED_CALL_CATEGORY = 'api.failure';

const disabledCrashReports: CrashReports = {
  setUser() {},
  noteFailedCall() {},
  capture() {},
};

/** Starts Sentry if `dsn` is set. Reports carry the user id and no record data. */
export function createCrashReports(dsn?: string): CrashReports {
  if (!dsn) {
    return disabledCrashReports;
  }
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    // Automatic breadcrumbs contain full URLs, search text and console output.
    enableNetworkBreadcrumbs: false,
    enableAutoBreadcrumbTracking: false,
    enableUserInteractionBreadcrumbs: false,
    beforeBreadcrumb: breadcrumb =>
      breadcrumb.category === FAILED_CALL_CATEGORY ? breadcrumb : null,
  });
  return {
    setUser: userId => Sentry.setUser(userId ? {id: userId} : null),
    noteFailedCall: ({method, path, status}) =>
      Sentry.addBreadcrumb({
        category: FAILED_CALL_CATEGORY,
        level: 'warning',
        data: {method, path, status},
      }),
    capture: error => Sentry.captureException(error),
  };
}
