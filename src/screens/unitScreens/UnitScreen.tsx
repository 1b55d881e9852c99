import {routes} from '@hallkeep/contract';
import {AccountSection} from '../../components/billing/AccountSection';
import {ArchiveButton, RowCard} from '../../components/common';
import {RecordPage} from '../../components/pages';
import {ResidenciesSection} from '../../components/units/ResidenciesSection';
import {areaOf} from '../../components/units/UnitCard';
import {UnitVisitorsSection} from '../../components/visitors/UnitVisitorsSection';
import {useStack} from '../../navigator/navigation';
import type {ScreenProps} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';
import {useRead, useWrite} from '../../store/queries';

export function UnitScreen({route}: ScreenProps<{id: string}>) {
  const stack = useStack();
  const mayEdit = useWorkspace().can('units:full');
  const update = useWrite(routes.updateUnit);
  return (
    <RecordPage
      title="Unit"
      reading={useRead(routes.getUnit, route.params)}
      onEdit={mayEdit && (unit => stack.navigate('UnitForm', {unit}))}>
      {unit => (
        <>
          <RowCard
            icon="home-city"
            title={unit.label}
            details={[areaOf(unit), unit.archived && 'Archived']}
          />
          <ResidenciesSection unit={unit} />
          <AccountSection kind="unit" id={unit.id} name={unit.label} />
          <UnitVisitorsSection unit={unit} />
          {mayEdit && (
            <ArchiveButton
              record={unit}
              update={update}
              effect="Billing runs will leave it out. Its records stay."
            />
          )}
        </>
      )}
    </RecordPage>
  );
}
