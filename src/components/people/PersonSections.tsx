import {personNouns} from '@hallkeep/contract';
import type {Person} from '@hallkeep/contract';
import {useWorkspace} from '../../providers/workspaceContext';
import {PersonActivitiesSection} from '../activities/PersonActivitiesSection';
import {AccountSection} from '../billing/AccountSection';
import {PersonFeesSection} from '../fees/PersonFeesSection';
import {CustomerSection} from '../loyalty/CustomerSection';
import {Deferred} from '../pages';
import {ResidenciesSection} from '../units/ResidenciesSection';

interface Props {
  personId: string;
  /** Undefined while it loads. */
  person?: Person;
}

export function PersonSections({personId, person}: Props) {
  const {module, can} = useWorkspace();
  return (
    <>
      {module === 'business' && (
        <CustomerSection personId={personId} person={person} />
      )}
      {module === 'property' && <ResidenciesSection personId={personId} />}
      {can('invoices:read') && (
        <AccountSection
          kind="person"
          id={personId}
          name={person?.name ?? `this ${personNouns[module]}`}
        />
      )}
      <Deferred>
        {module === 'org' && <PersonFeesSection personId={personId} />}
        {can('activities:read') && (
          <PersonActivitiesSection personId={personId} />
        )}
      </Deferred>
    </>
  );
}
