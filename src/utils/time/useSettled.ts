import {useEffect, useState} from 'react';

/** A value, once it has stopped changing for a moment. */
export function useSettled<T>(value: T, quietMs = 200): T {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), quietMs);
    return () => clearTimeout(timer);
  }, [value, quietMs]);
  return settled;
}
