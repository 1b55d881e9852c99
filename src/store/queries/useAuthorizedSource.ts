import {useEffect, useState} from 'react';
import type {AuthorizedSource} from '../../device/Device';
import {useAppDispatch, useIsOffline} from '../hooks';

// The first load uses the stored access token, the second a verified one.
const MAX_LOAD_ATTEMPTS = 2;

/**
 * The source for a native view that fetches `path` itself. Such a view cannot
 * refresh an expired token, so it reports failures through `onError`.
 */
export function useAuthorizedSource(path: string) {
  const dispatch = useAppDispatch();
  const isOffline = useIsOffline();
  const [failureCount, setFailureCount] = useState(0);
  const [source, setSource] = useState<AuthorizedSource>();
  const hasFailed = failureCount >= MAX_LOAD_ATTEMPTS;

  useEffect(() => {
    if (hasFailed) {
      return;
    }
    let isCurrent = true;
    dispatch((_dispatch, _getState, api) =>
      api.getAuthorizedSource(path, {verifyToken: failureCount > 0}),
    ).then(
      authorized => isCurrent && setSource(authorized),
      () => isCurrent && setFailureCount(MAX_LOAD_ATTEMPTS),
    );
    return () => {
      isCurrent = false;
    };
  }, [dispatch, path, failureCount, hasFailed]);

  useEffect(() => {
    if (!isOffline) {
      setFailureCount(0);
    }
  }, [path, isOffline]);

  return {
    source,
    hasFailed,
    retry: () => setFailureCount(0),
    onError() {
      setSource(undefined);
      setFailureCount(count => count + 1);
    },
  };
}
