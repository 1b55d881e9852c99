import {AccountSection} from '../billing/AccountSection';
import {UnitBookingsSection} from '../facilities/UnitBookingsSection';
import {UnitIncidentsSection} from '../incidents/UnitIncidentsSection';
import {Deferred} from '../pages';
import {UnitVisitorsSection} from '../visitors/UnitVisitorsSection';
import {ResidenciesSection} from './ResidenciesSection';
import type {UnitReference} from './UnitReference';

export function UnitSections({unit}: {unit: UnitReference}) {
  return (
    <>
      <ResidenciesSection unit={unit} />
      <AccountSection kind="unit" id={unit.id} name={unit.label} />
      <Deferred>
        <UnitVisitorsSection unit={unit} />
        <UnitIncidentsSection unit={unit} />
        <UnitBookingsSection unit={unit} />
      </Deferred>
    </>
  );
}
