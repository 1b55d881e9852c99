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
import {startIntervalJob} from './startIntervalJob';

const CONCURRENCY = 4;

export interface RunningJobs {
  stop(): Promise<unknown>;
}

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
    async start(): Promise<RunningJobs> {
      const queue = await run({
        ...options,
        concurrency: CONCURRENCY,
        parsedCronItems: parseCronItems(schedules),
      });
      const intervalJobs = jobs.flatMap(job =>
        job.intervalMs ? startIntervalJob(services, job, job.intervalMs) : [],
      );
      return {
        stop: () =>
          Promise.all([queue, ...intervalJobs].map(runner => runner.stop())),
      };
    },
    /** Works until nothing in the queue is due. */
    drain: () => runOnce(options),
  };
}
