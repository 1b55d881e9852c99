import {View} from 'react-native';
import {useStack} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';
import {RowCard} from '../common';

type LinkField = 'personId' | 'personName' | 'unitId' | 'unitLabel';

/** Links to the resident and the unit of a record, for roles that can open them. */
export function ResidentLinkCards({
  record,
}: {
  record: Record<LinkField, string | null>;
}) {
  const {personId, personName, unitId, unitLabel} = record;
  const stack = useStack();
  const {can} = useWorkspace();
  if (!can('residents:read') || (!personId && !unitId)) {
    return null;
  }
  return (
    <View className="gap-2">
      {!!personId && !!personName && (
        <RowCard
          icon="account"
          title={personName}
          details={['Resident']}
          onPress={() => stack.navigate('Person', {id: personId})}
        />
      )}
      {!!unitId && !!unitLabel && (
        <RowCard
          icon="home-city"
          title={unitLabel}
          details={['Unit']}
          onPress={() => stack.navigate('Unit', {id: unitId})}
        />
      )}
    </View>
  );
}
