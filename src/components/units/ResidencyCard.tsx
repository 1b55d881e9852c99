import {useState} from 'react';
import {useRoute} from '@react-navigation/native';
import {inWords} from '@hallkeep/contract';
import type {Residency} from '@hallkeep/contract';
import {useOpen} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';
import {IconButton, RowCard} from '../common';
import {ResidencySheet} from './ResidencySheet';

/** Shows the other end of the link: the person on a unit's page, and the reverse. */
export function ResidencyCard({item}: {item: Residency}) {
  const open = useOpen();
  const {can, day} = useWorkspace();
  const [isEditing, setEditing] = useState(false);
  const showsPerson = useRoute().name === 'Unit';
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
