import {skipToken} from '@reduxjs/toolkit/query/react';
import type {VisitorSummary} from '@hallkeep/contract';
import type {Failure} from '../../api/ApiError';
import {useWorkspace} from '../../providers/workspaceContext';
import {useAppSelector} from '../hooks';
import {gateQueries} from './gateQueries';
import type {Reading} from './useRead';

/** Returns the roster stored on the device, and keeps it current while `isSubscribed`. */
export function useGateRoster(
  isSubscribed: boolean,
): Reading<VisitorSummary[]> {
  const {id: workspaceId, today} = useWorkspace();
  const {error, refetch} = gateQueries.useGetRosterQuery(
    isSubscribed ? {workspaceId, today} : skipToken,
    {selectFromResult: result => ({error: result.error})},
  );
  const stored = useAppSelector(({roster}) =>
    roster.workspaceId === workspaceId ? roster : undefined,
  );
  return {
    data: stored?.visitors,
    selectUpdatedAt: () => stored?.updatedAt,
    failure: error as Failure | undefined,
    refresh: refetch,
  };
}
