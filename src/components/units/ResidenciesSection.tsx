import {MAX_PAGE_SIZE, routes} from '@hallkeep/contract';
import {useWorkspace} from '../../providers/workspaceContext';
import {FormButton, SheetButton} from '../common';
import {ListSection} from '../pages';
import {ResidenceCard, ResidentCard} from './ResidencyCard';
import {ResidencySheet} from './ResidencySheet';

interface Props {
  unit?: {id: string; label: string};
  personId?: string;
}

/** A unit's people, or a person's units. */
export function ResidenciesSection({unit, personId}: Props) {
  const {can} = useWorkspace();
  const known = {unitId: unit?.id, personId};
  return (
    <ListSection
      title={unit ? 'People' : 'Units'}
      route={routes.listResidencies}
      input={{query: {...known, limit: MAX_PAGE_SIZE}}}
      Card={unit ? ResidentCard : ResidenceCard}
      empty={unit ? 'Nobody is linked to this unit.' : 'Not linked to a unit.'}
      action={
        can('residents:work') && (
          <>
            {unit && (
              <FormButton
                look="link"
                label="Add new"
                to={['PersonForm', {unit}]}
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
