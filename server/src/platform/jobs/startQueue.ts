import {EventEmitter} from 'node:events';
import {run} from 'graphile-worker';
import type {Runner, RunnerOptions, WorkerEvents} from 'graphile-worker';
import type {FastifyBaseLogger} from 'fastify';

const RESTART_DELAY_MS = 1000;

/**
 * Runs the queue, and replaces its worker pool after a database error. Such an
 * error can leave a job locked, which is unlocked once its pool is gone.
 */
export async function startQueue(
  options: RunnerOptions,
  log: FastifyBaseLogger,
) {
  let currentRunner: Promise<Runner | undefined> | undefined;
  let restartTimer: NodeJS.Timeout | undefined;
  let isStopped = false;

  async function stopRunner() {
    const runner = currentRunner;
    currentRunner = undefined;
    // `stop` rejects if the pool has already stopped itself.
    await (await runner)?.stop().catch(() => {});
  }

  function startRunner() {
    const events: WorkerEvents = new EventEmitter();
    function restart({error}: {error: unknown}): undefined {
      events.removeAllListeners();
      if (!isStopped) {
        log.warn({err: error}, 'Restarting the job queue');
        // Not awaited: the old pool finishes its jobs while the new one starts.
        stopRunner();
        restartTimer = setTimeout(startRunner, RESTART_DELAY_MS);
      }
    }
    events.on('pool:fatalError', restart);
    events.on('worker:getJob:error', restart);
    currentRunner = run({
      ...options,
      events,
      // Without batching, a failure to release a job is an unhandled rejection.
      preset: {worker: {completeJobBatchDelay: 0, failJobBatchDelay: 0}},
    }).catch((error: unknown) => restart({error}));
    return currentRunner;
  }

  await startRunner();
  return {
    stop() {
      isStopped = true;
      clearTimeout(restartTimer);
      return stopRunner();
    },
  };
}
