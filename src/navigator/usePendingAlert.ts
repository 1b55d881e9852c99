import {useEffect, useEffectEvent} from 'react';
import {StackActions} from '@react-navigation/native';
import type {Alert} from '@hallkeep/contract';
import {getAlertTarget} from '../constants/alertTargets';
import {useWorkspace} from '../providers/workspaceContext';
import {useAppDispatch, useAppSelector} from '../store/hooks';
import {pendingAlertChanged} from '../store/slices/alertSlice';
import {isSameData} from '../utils/data/isSameData';
import {useStack} from './navigation';

/** Navigates to a tapped alert's record once its workspace is open. */
export function usePendingAlert() {
  const stack = useStack();
  const dispatch = useAppDispatch();
  const workspaceId = useWorkspace().id;
  const pending = useAppSelector(({alert}) => alert.pending);

  const openRecord = useEffectEvent(({kind, entityId}: Alert) => {
    dispatch(pendingAlertChanged(null));
    const target = getAlertTarget(kind);
    if (!target) {
      return;
    }
    const [name, params] = target.to(entityId);
    const topRoute = stack.getState().routes.at(-1)!;
    // `navigate` would reuse an open screen of that name, with its draft, for another record.
    if (topRoute.name !== name || !isSameData(topRoute.params, params)) {
      stack.dispatch(StackActions.push(name, params));
    }
  });

  useEffect(() => {
    if (pending?.workspaceId === workspaceId) {
      openRecord(pending);
    }
  }, [pending, workspaceId]);
}
