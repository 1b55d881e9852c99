import {useContext} from 'react';
import {View} from 'react-native';
import {format} from 'date-fns/format';
import {dayIn, timeIn} from '@hallkeep/contract';
import {WorkspaceContext} from '../../providers/workspaceContext';
import type {OpenWorkspace} from '../../providers/workspaceContext';
import {useIsOffline} from '../../store/hooks';
import {useUpdatedAt} from '../../store/queries';
import type {Reading} from '../../store/queries';
import {Notice} from '../common';

function lastUpdated(at: number, workspace: OpenWorkspace | null) {
  if (!workspace) {
    return format(at, 'HH:mm');
  }
  const day = dayIn(at, workspace.zone);
  const time = timeIn(at, workspace.zone);
  return day === workspace.today ? time : `${time} on ${workspace.day(day)}`;
}

/** Says so when what a page shows may be out of date. */
export function FreshnessNotice({reading}: {reading?: Reading<unknown>}) {
  const workspace = useContext(WorkspaceContext);
  const isOffline = useIsOffline();
  const isStale = isOffline || Boolean(reading?.data && reading.failure);
  const at = useUpdatedAt(isStale ? reading : undefined);
  if (!isStale) {
    return null;
  }
  const age = at ? ` – last updated ${lastUpdated(at, workspace)}` : '';
  const retry = reading && {label: 'Retry', onPress: reading.refresh};
  return (
    <View className="px-4 pb-2">
      <Notice
        tone="yellow"
        icon="cloud-off-outline"
        message={(isOffline ? 'Offline' : 'Could not refresh') + age}
        action={isOffline ? undefined : retry}
      />
    </View>
  );
}
