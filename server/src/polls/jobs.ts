import {defineJob, enqueue} from '../platform/jobs/defineJob';
import {readIn} from '../workspaces/enterWorkspace';
import {advanceDuePolls, isTransitionDue} from './advancePoll';

/** Enqueued for a poll's opening and closing times when it is scheduled. */
export const advancePollsJob = defineJob<{workspaceId: string}>({
  name: 'advance_polls',
  async run(services, {workspaceId}) {
    await advanceDuePolls(await readIn(services, workspaceId));
  },
});

/** Catches a poll whose job ran early because the database's clock was ahead. */
export const findDuePollsJob = defineJob({
  name: 'find_due_polls',
  schedule: '* * * * *',
  async run({db, clock}) {
    const payloads = await db
      .selectFrom('polls')
      .select('workspaceId')
      .distinct()
      .where(isTransitionDue(clock.now()))
      .execute();
    await enqueue({db}, advancePollsJob, payloads);
  },
});
