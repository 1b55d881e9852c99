import {setTimeout as sleep} from 'node:timers/promises';
import type {Services} from '../scopes';
import type {AnyJob} from './defineJob';

/** Runs `job` with `intervalMs` between runs. Stopping it runs it one last time. */
export function startIntervalJob(
  services: Services,
  job: AnyJob,
  intervalMs: number,
) {
  const controller = new AbortController();
  const {signal} = controller;

  async function runUntilStopped() {
    while (!signal.aborted) {
      // The only rejection is the abort, which ends the wait early.
      await sleep(intervalMs, undefined, {signal}).catch(() => {});
      try {
        await job.run(services, undefined);
      } catch (error) {
        services.log.warn({err: error}, `Job ${job.name} failed`);
      }
    }
  }

  const stopped = runUntilStopped();
  return {
    stop() {
      controller.abort();
      return stopped;
    },
  };
}
