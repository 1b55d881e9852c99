import type {Piscina} from 'piscina';
import {serverPath} from '../paths';

const MAX_THREADS = 2;
const IDLE_TIMEOUT_MS = 20_000;
const MAX_HEAP_MB = 256;
const MAX_YOUNG_HEAP_MB = 8;
const LIMIT_CHECK_INTERVAL_MS = 100;

interface TaskOptions {
  /** Includes time in the queue. */
  timeoutMs?: number;
  /** Measured on the whole process. */
  maxMemoryGrowthMb?: number;
  /** Buffers of the input to move instead of copying. The caller loses them. */
  transferList?: ArrayBuffer[];
}

/** A task exceeded its time or memory limit, and its thread was terminated. */
export class TaskLimitError extends Error {}

async function createPool(bundleName: string, preloadedTask: string) {
  const piscina = await import('piscina');
  return new piscina.Piscina({
    filename: serverPath('dist', bundleName),
    name: preloadedTask,
    minThreads: 0,
    maxThreads: MAX_THREADS,
    idleTimeout: IDLE_TIMEOUT_MS,
    resourceLimits: {
      maxOldGenerationSizeMb: MAX_HEAP_MB,
      maxYoungGenerationSizeMb: MAX_YOUNG_HEAP_MB,
    },
  });
}

const isOutOfMemory = (error: unknown) =>
  (error as NodeJS.ErrnoException).code === 'ERR_WORKER_OUT_OF_MEMORY';

/**
 * Returns a function that runs the exports of `bundleName`, a file in dist/, on
 * threads that start on demand and exit when idle. A new thread loads the
 * bundle through the export `preloadedTask`.
 */
export function createTaskRunner<
  Tasks extends Record<keyof Tasks, (input: never) => unknown>,
>(bundleName: string, preloadedTask: keyof Tasks & string) {
  let poolPromise: Promise<Piscina> | undefined;

  return async function runTask<Name extends keyof Tasks & string>(
    name: Name,
    input: Parameters<Tasks[Name]>[0],
    {
      timeoutMs = 60_000,
      maxMemoryGrowthMb = 768,
      transferList,
    }: TaskOptions = {},
  ): Promise<Awaited<ReturnType<Tasks[Name]>>> {
    const pool = await (poolPromise ??= createPool(bundleName, preloadedTask));
    const controller = new AbortController();
    const deadline = performance.now() + timeoutMs;
    // `resourceLimits` does not cover typed arrays, which hold decompressed streams.
    const maxRss = process.memoryUsage.rss() + maxMemoryGrowthMb * 2 ** 20;
    const watchdog = setInterval(() => {
      if (performance.now() > deadline || process.memoryUsage.rss() > maxRss) {
        controller.abort();
      }
    }, LIMIT_CHECK_INTERVAL_MS);
    try {
      return await pool.run(input, {
        name,
        transferList,
        signal: controller.signal,
      });
    } catch (error) {
      if (controller.signal.aborted || isOutOfMemory(error)) {
        throw new TaskLimitError(
          `Task ${name} exceeded timeoutMs=${timeoutMs}, maxMemoryGrowthMb=${maxMemoryGrowthMb} or its ${MAX_HEAP_MB} MB heap`,
        );
      }
      throw error;
    } finally {
      clearInterval(watchdog);
    }
  };
}
