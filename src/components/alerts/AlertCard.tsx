import {View} from 'react-native';
import {formatAge, routes} from '@hallkeep/contract';
import type {Alert} from '@hallkeep/contract';
import {getAlertTarget} from '../../constants/alertTargets';
import {useWorkspace} from '../../providers/workspaceContext';
import {useAppDispatch, useIsOffline} from '../../store/hooks';
import {openAlert} from '../../store/openAlert';
import {useWrite} from '../../store/queries';
import {useTask} from '../../utils/feedback/useTask';
import {useNow} from '../../utils/time/useNow';
import {Icon, Text, Touchable} from '../common';

export function AlertCard({item}: {item: Alert}) {
  const dispatch = useAppDispatch();
  const workspace = useWorkspace();
  const isOffline = useIsOffline();
  const updateAlert = useWrite(routes.updateAlert);
  const {run} = useTask();
  const age = formatAge(item.at, workspace.zone, useNow());
  const toggleRead = () => updateAlert({id: item.id, body: {read: !item.read}});

  return (
    <View
      className={`flex-row rounded-card ${item.read ? 'bg-lavender-10' : 'bg-lavender-30'}`}>
      <Touchable
        onPress={() => run(() => dispatch(openAlert(item)))}
        className="flex-1 flex-row items-center gap-3 py-3 pl-3">
        <View className="h-11 w-11 items-center justify-center rounded-full bg-white">
          <Icon
            name={getAlertTarget(item.kind)?.icon ?? 'bell'}
            tone="purple"
          />
        </View>
        <View className="flex-1">
          <Text weight={item.read ? 'semibold' : 'bold'} numberOfLines={2}>
            {item.title}
          </Text>
          <Text size={14} tone="muted" numberOfLines={2}>
            {item.body}
          </Text>
          <Text size={12} tone="muted" className="mt-0.5">
            {item.workspaceId === workspace.id
              ? age
              : `${age} · ${item.workspaceName}`}
          </Text>
        </View>
      </Touchable>
      <Touchable
        aria-label={`Mark ${item.read ? 'unread' : 'read'}: ${item.title}`}
        disabled={isOffline}
        onPress={() => run(toggleRead)}
        className="w-11 items-center justify-center">
        <View
          className={`h-3 w-3 rounded-full border ${item.read ? 'border-hint bg-transparent' : 'border-red bg-red'}`}
        />
      </Touchable>
    </View>
  );
}
