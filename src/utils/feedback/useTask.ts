import {useRef, useState} from 'react';
import {failureOf} from '../../api/ApiError';
import {toast} from './toast';

/** Runs one task at a time, and shows its failure as a toast. */
export function useTask() {
  const [isBusy, setBusy] = useState(false);
  const running = useRef(false);

  async function run(task: () => unknown, done?: string) {
    if (running.current) {
      return;
    }
    running.current = true;
    setBusy(true);
    try {
      await task();
      if (done) {
        toast.done(done);
      }
    } catch (error) {
      toast.failed(failureOf(error).message);
    } finally {
      running.current = false;
      setBusy(false);
    }
  }
  return {run, isBusy};
}
