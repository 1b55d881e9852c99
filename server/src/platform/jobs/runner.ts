import {Logger, parseCronItems, runMigrations, runOnce} from 'graphile-worker';
import type {Job, RunnerOptions, Task} from 'graphile-worker';
import type pg from 'pg';
import type {Services} from '../scopes';
import type {AnyJob} from './defineJob';
import {startIntervalJob} from './startIntervalJob';
import {startQueue} from './startQueue';
import {
  HEARTBEAT_INTERVAL_MS,
  recordHeartbeats,
  unlockAbandonedJobs,
} from './unlockAbandonedJobs';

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
  const activeRuns = new Set<Job>();
  const tasks = jobs.map((job): [string, Task] => [
    job.name,
    async (payload, helpers) => {
      activeRuns.add(helpers.job);
      try {
        await job.run(services, payload);
      } finally {
        activeRuns.delete(helpers.job);
      }
    },
  ]);
  const recoveryJob: AnyJob = {
    name: 'unlock_abandoned_jobs',
    intervalMs: HEARTBEAT_INTERVAL_MS,
    async run({db}) {
      const poolIds = [...activeRuns].flatMap(run => run.locked_by ?? []);
      await recordHeartbeats(db, poolIds);
      await unlockAbandonedJobs(db);
    },
  };
  const options: RunnerOptions = {
    pgPool,
    noHandleSignals: true,
    taskList: Object.fromEntries(tasks),
    // The library's message quotes the error's, so it is not logged.
    logger: new Logger(() => (level, _message, meta) => {
      if (level === 'error') {
        const run = meta?.job as Job | undefined;
        services.log.warn(
          {err: meta?.error, job: run?.task_identifier, attempt: run?.attempts},
          run ? 'Job failed' : 'Job queue error',
        );
      }
    }),
  };
  const schedules = jobs.flatMap(({name, schedule}) =>
    schedule ? [{task: name, match: schedule, options: {jobKey: name}}] : [],
  );

  return {
    /** Works on the queue and the schedules until stopped. */
    async start(): Promise<RunningJobs> {
      const queue = await startQueue(
        {
          ...options,
          concurrency: CONCURRENCY,
          parsedCronItems: parseCronItems(schedules),
        },
        services.log,
      );
      const intervalJobs = [...jobs, recoveryJob].flatMap(job =>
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
