import {routes} from '@hallkeep/contract';
import {ArchiveButton, RowCard, archivedStatus} from '../../components/common';
import {RecordPage} from '../../components/pages';
import {areaOf} from '../../components/units/UnitCard';
import {UnitSections} from '../../components/units/UnitSections';
import {useStack} from '../../navigator/navigation';
import type {ScreenProps} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';
import {useRead, useWrite} from '../../store/queries';

export function UnitScreen({route}: ScreenProps<{id: string}>) {
  const {id} = route.params;
  const stack = useStack();
  const canEdit = useWorkspace().can('units:full');
  const reading = useRead(routes.getUnit, {id});
  const update = useWrite(routes.updateUnit);
  return (
    <RecordPage
      title="Unit"
      reading={reading}
      sections={
        <UnitSections
          unit={reading.data ?? {id, label: 'this unit', archived: false}}
        />
      }
      renderEnd={unit =>
        canEdit && (
          <ArchiveButton
            record={unit}
            update={update}
            effect="Billing runs will leave it out. Its records stay."
          />
        )
      }
      onEdit={canEdit && (unit => stack.navigate('UnitForm', {unit}))}>
      {unit => (
        <RowCard
          icon="home-city"
          title={unit.label}
          details={[areaOf(unit), unit.residentNames ? 'Occupied' : 'Vacant']}
          status={unit.archived ? archivedStatus : undefined}
        />
      )}
    </RecordPage>
  );
}
