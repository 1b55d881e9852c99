import {routes} from '@hallkeep/contract';
import {useWorkspace} from '../../providers/workspaceContext';
import {useWrite} from '../../store/queries';
import {useTask} from '../../utils/feedback/useTask';
import {SheetButton} from '../common';
import {ListSection} from '../pages';
import {FeeScheduleCard} from './FeeScheduleCard';
import {FeeScheduleSheet} from './FeeScheduleSheet';

/** The fee schedules that apply to a member. */
export function PersonFeesSection({personId}: {personId: string}) {
  const {can} = useWorkspace();
  const {run} = useTask();
  const setAssignments = useWrite(routes.setFeeAssignments);
  const assignFee = (id: string) =>
    run(
      () => setAssignments({id, body: {personIds: [personId], assigned: true}}),
      'Fee assigned',
    );
  return (
    <ListSection
      title="Fees"
      route={routes.listFeeSchedules}
      input={{query: {personId}}}
      Card={FeeScheduleCard}
      empty="No fee applies to this member."
      action={
        can('billing:full') && (
          <SheetButton look="link" label="Assign a fee">
            {close => (
              <FeeScheduleSheet
                title="Assign a fee"
                query={{appliesToAll: false}}
                onPick={({id}) => assignFee(id)}
                onClose={close}
              />
            )}
          </SheetButton>
        )
      }
    />
  );
}
