import {sql} from 'kysely';
import type {BodyOf, routes} from '@hallkeep/contract';
import {refused} from '../platform/AppError';
import {amongIds} from '../platform/database/filters';
import type {Write} from '../platform/scopes';
import {feeSchedules} from './queries';

export async function setFeeAssignments(
  tx: Write,
  feeScheduleId: string,
  {personIds, assigned}: BodyOf<typeof routes.setFeeAssignments>,
) {
  const workspaceId = tx.workspace.id;
  const schedule = await feeSchedules.lock(tx, feeScheduleId);
  if (schedule.appliesToAll) {
    throw refused(
      'All members pay this fee. Change it to chosen members first.',
    );
  }
  if (assigned) {
    await sql`insert into fee_assignments (workspace_id, fee_schedule_id, person_id)
      select ${workspaceId}, ${feeScheduleId}, unnest(${personIds}::uuid[])
      on conflict do nothing`.execute(tx.db);
  } else {
    await tx.db
      .deleteFrom('feeAssignments')
      .where(eb => eb.and({workspaceId, feeScheduleId}))
      .where(amongIds('personId', personIds))
      .execute();
  }
  return feeSchedules.get(tx, feeScheduleId);
}
