import type {Piscina} from 'piscina';
import {serverPath} from '../paths';
import type * as tasks from './worker/tasks';

type Tasks = typeof tasks;

const MAX_THREADS = 2;
const IDLE_TIMEOUT_MS = 20_000;
const MAX_HEAP_MB = 256;
const LIMIT_CHECK_INTERVAL_MS = 100;
const DEFAULT_LIMITS = {timeoutMs: 60_000, maxMemoryGrowthMb: 768};

/** A task exceeded its time or memory limit, and its thread was terminated. */
export class PdfLimitError extends Error {}

let poolPromise: Promise<Piscina> | undefined;

async function createPool() {
  const piscina = await import('piscina');
  return new piscina.Piscina({
    filename: serverPath('dist', 'pdfWorker.js'),
    // A new thread preloads the module through this export.
    name: 'renderPdf' satisfies keyof Tasks,
    minThreads: 0,
    maxThreads: MAX_THREADS,
    idleTimeout: IDLE_TIMEOUT_MS,
    resourceLimits: {maxOldGenerationSizeMb: MAX_HEAP_MB},
  });
}

const isOutOfMemory = (error: unknown) =>
  (error as NodeJS.ErrnoException).code === 'ERR_WORKER_OUT_OF_MEMORY';

/** Runs an export of `worker/tasks.ts` on a thread that starts on demand and exits when idle. */
export async function runPdfTask<Name extends keyof Tasks>(
  name: Name,
  input: Parameters<Tasks[Name]>[0],
  {timeoutMs, maxMemoryGrowthMb} = DEFAULT_LIMITS,
): Promise<Awaited<ReturnType<Tasks[Name]>>> {
  const pool = await (poolPromise ??= createPool());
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
    return await pool.run(input, {name, signal: controller.signal});
  } catch (error) {
    if (controller.signal.aborted || isOutOfMemory(error)) {
      throw new PdfLimitError(
        `PDF task ${name} exceeded timeoutMs=${timeoutMs}, maxMemoryGrowthMb=${maxMemoryGrowthMb} or its ${MAX_HEAP_MB} MB heap`,
      );
    }
    throw error;
  } finally {
    clearInterval(watchdog);
  }
}
