import {
  Logger,
  parseCronItems,
  run,
  runMigrations,
  runOnce,
} from 'graphile-worker';
import type {RunnerOptions, Task} from 'graphile-worker';
import type pg from 'pg';
import type {Services} from '../scopes';
import type {AnyJob} from './defineJob';

const CONCURRENCY = 4;

export const migrateJobs = (pgPool: pg.Pool) =>
  runMigrations({pgPool, logger: new Logger(() => () => {})});

export function createJobRunner(
  pgPool: pg.Pool,
  services: Services,
  jobs: AnyJob[],
) {
  const tasks = jobs.map((job): [string, Task] => [
    job.name,
    payload => job.run(services, payload),
  ]);
  const options: RunnerOptions = {
    pgPool,
    noHandleSignals: true,
    taskList: Object.fromEntries(tasks),
    logger: new Logger(() => (level, message) => {
      if (level === 'error') {
        services.log.warn(message);
      }
    }),
  };
  const schedules = jobs.flatMap(({name, schedule}) =>
    schedule ? [{task: name, match: schedule, options: {jobKey: name}}] : [],
  );

  return {
    /** Works on the queue and the schedules until stopped. */
    start: () =>
      run({
        ...options,
        concurrency: CONCURRENCY,
        parsedCronItems: parseCronItems(schedules),
      }),
    /** Works until nothing in the queue is due. */
    drain: () => runOnce(options),
  };
}
