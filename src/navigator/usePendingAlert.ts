import {useEffect, useEffectEvent} from 'react';
import type {Alert} from '@hallkeep/contract';
import {getAlertTarget} from '../constants/alertTargets';
import {useWorkspace} from '../providers/workspaceContext';
import {useAppDispatch, useAppSelector} from '../store/hooks';
import {pendingAlertChanged} from '../store/slices/alertSlice';
import {useOpen} from './navigation';

/** Navigates to a tapped alert's record once its workspace is open. */
export function usePendingAlert() {
  const open = useOpen();
  const dispatch = useAppDispatch();
  const workspaceId = useWorkspace().id;
  const pending = useAppSelector(({alert}) => alert.pending);

  const openRecord = useEffectEvent(({kind, entityId}: Alert) => {
    dispatch(pendingAlertChanged(null));
    const target = getAlertTarget(kind);
    if (target) {
      open(target.to(entityId));
    }
  });

  useEffect(() => {
    if (pending?.workspaceId === workspaceId) {
      openRecord(pending);
    }
  }, [pending, workspaceId]);
}
