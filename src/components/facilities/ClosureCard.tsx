import {routes} from '@hallkeep/contract';
import type {Closure} from '@hallkeep/contract';
import {useWorkspace} from '../../providers/workspaceContext';
import {useWrite} from '../../store/queries';
import {ActionButton, ButtonRow, RowCard} from '../common';

export function ClosureCard({item}: {item: Closure}) {
  const {can, instant} = useWorkspace();
  const deleteClosure = useWrite(routes.deleteClosure);
  return (
    <RowCard
      icon="wrench-clock"
      tone="red"
      title={item.reason}
      details={[`${instant(item.start)} – ${instant(item.end)}`]}>
      {can('facilities:full') && (
        <ButtonRow>
          <ActionButton
            pill
            look="outline"
            label="Remove closure"
            confirm={{
              title: 'Remove this closure?',
              message:
                'Its time can be booked again. Bookings that it cancelled stay cancelled.',
            }}
            done="Closure removed"
            onPress={() => deleteClosure({id: item.id})}
          />
        </ButtonRow>
      )}
    </RowCard>
  );
}
