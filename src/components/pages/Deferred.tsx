import {useDeferredValue} from 'react';
import type {PropsWithChildren} from 'react';

/** Mounts its children after the page's first frame. For content that starts off screen. */
export function Deferred({children}: PropsWithChildren) {
  const isReady = useDeferredValue(true, false);
  return isReady && children;
}
