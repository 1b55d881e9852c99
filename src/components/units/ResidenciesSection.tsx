import {MAX_PAGE_SIZE, routes} from '@hallkeep/contract';
import {useStack} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';
import {Button, SheetButton} from '../common';
import {ListSection} from '../pages';
import {ResidencyCard} from './ResidencyCard';
import {ResidencySheet} from './ResidencySheet';

interface Props {
  unit?: {id: string; label: string};
  personId?: string;
}

/** A unit's people, or a person's units. */
export function ResidenciesSection({unit, personId}: Props) {
  const stack = useStack();
  const {can} = useWorkspace();
  const known = {unitId: unit?.id, personId};
  return (
    <ListSection
      title={unit ? 'People' : 'Units'}
      route={routes.listResidencies}
      input={{query: {...known, limit: MAX_PAGE_SIZE}}}
      Card={ResidencyCard}
      empty={unit ? 'Nobody is linked to this unit.' : 'Not linked to a unit.'}
      action={
        can('residents:work') && (
          <>
            {unit && (
              <Button
                look="link"
                label="Add new"
                onPress={() => stack.navigate('PersonForm', {unit})}
              />
            )}
            <SheetButton look="link" label="Move in">
              {close => <ResidencySheet {...known} onClose={close} />}
            </SheetButton>
          </>
        )
      }
    />
  );
}
