import {invalidField, tooLarge} from '../platform/AppError';
import {
  TaskLimitError,
  createTaskRunner,
} from '../platform/workers/createTaskRunner';
import type * as tasks from './worker/tasks';

const TASK_LIMITS = {timeoutMs: 50_000, maxMemoryGrowthMb: 768};

const runTask = createTaskRunner<typeof tasks>(
  'importWorker.js',
  'planImportInBatches',
);

/** Runs an export of `worker/tasks.ts`, and turns its refusals into HTTP errors. */
export const runImportTask: typeof runTask = (name, input) =>
  runTask(name, input, TASK_LIMITS).catch((error: Error) => {
    if (error instanceof TaskLimitError) {
      throw tooLarge(
        'This file is too big to read. Split it into smaller files.',
      );
    }
    if (error.cause === 'too_large') {
      throw tooLarge(error.message);
    }
    throw error.cause === 'invalid'
      ? invalidField('file', error.message)
      : error;
  });
