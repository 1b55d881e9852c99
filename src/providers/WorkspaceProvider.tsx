import {useEffect, useMemo} from 'react';
import type {PropsWithChildren} from 'react';
import {dayIn, routes, usableZone} from '@hallkeep/contract';
import type {Workspace} from '@hallkeep/contract';
import type {Failure} from '../api/ApiError';
import {followChanges} from '../store/followChanges';
import {useAppDispatch, useIsOffline} from '../store/hooks';
import {isWithheld, serverQueries} from '../store/queries/serverQueries';
import {accessChanged, workspaceOpened} from '../store/slices/sessionSlice';
import {isSameData} from '../utils/data/isSameData';
import {toast} from '../utils/feedback/toast';
import {useNow} from '../utils/time/useNow';
import {WorkspaceContext, describeWorkspace} from './workspaceContext';

/** Keeps the stored workspace, and the user's role in it, as the server has them. */
function useCurrentAccess(workspace: Workspace) {
  const dispatch = useAppDispatch();
  const {currentData, error, status} = serverQueries.useReadQuery({
    path: routes.getWorkspace.path,
    input: {workspaceId: workspace.id},
  });
  const latest = status === 'fulfilled' && (currentData as Workspace);
  const isShutOut = status === 'rejected' && isWithheld(error as Failure);

  useEffect(() => {
    if (isShutOut) {
      toast.failed(`You no longer have access to ${workspace.name}.`);
      dispatch(accessChanged(null));
    } else if (latest && latest.role !== workspace.role) {
      dispatch(accessChanged(latest));
    } else if (latest && !isSameData(latest, workspace)) {
      dispatch(workspaceOpened(latest));
    }
  }, [dispatch, isShutOut, latest, workspace]);
}

export function WorkspaceProvider({
  workspace,
  children,
}: PropsWithChildren<{workspace: Workspace}>) {
  const dispatch = useAppDispatch();
  const isOffline = useIsOffline();
  useCurrentAccess(workspace);
  useEffect(
    () => (isOffline ? undefined : dispatch(followChanges(workspace.id))),
    [dispatch, isOffline, workspace.id],
  );

  const today = dayIn(useNow(), usableZone(workspace));
  const open = useMemo(
    () => describeWorkspace(workspace, today),
    [workspace, today],
  );
  return <WorkspaceContext value={open}>{children}</WorkspaceContext>;
}
