import {useState} from 'react';
import {inWords} from '@hallkeep/contract';
import type {Residency} from '@hallkeep/contract';
import {useOpen} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';
import {IconButton, RowCard} from '../common';
import {ResidencySheet} from './ResidencySheet';

function ResidencyRow({
  item,
  showsPerson,
}: {
  item: Residency;
  showsPerson?: boolean;
}) {
  const open = useOpen();
  const {can, day} = useWorkspace();
  const [isEditing, setEditing] = useState(false);
  const title = showsPerson ? item.personName : item.unitLabel;
  return (
    <>
      <RowCard
        icon={showsPerson ? 'account' : 'home-city'}
        title={title}
        details={[`${inWords(item.relation)} since ${day(item.startsOn)}`]}
        onPress={() =>
          open(
            showsPerson
              ? ['Person', {id: item.personId}]
              : ['Unit', {id: item.unitId}],
          )
        }
        trailing={
          can('residents:work') && (
            <IconButton
              icon="dots-vertical"
              label={`Change or move out: ${title}`}
              onPress={() => setEditing(true)}
            />
          )
        }
      />
      {isEditing && (
        <ResidencySheet residency={item} onClose={() => setEditing(false)} />
      )}
    </>
  );
}

/** For a unit's page. */
export function ResidentCard({item}: {item: Residency}) {
  return <ResidencyRow showsPerson item={item} />;
}

/** For a person's page. */
export function ResidenceCard({item}: {item: Residency}) {
  return <ResidencyRow item={item} />;
}
