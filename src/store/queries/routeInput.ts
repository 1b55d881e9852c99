import {useContext} from 'react';
import type {InputOf, Route} from '@hallkeep/contract';
import {WorkspaceContext} from '../../providers/workspaceContext';

/** A route's input, less the open workspace, which the hooks fill in. */
export type RouteInput<R extends Route> = Omit<InputOf<R>, 'workspaceId'> & {
  workspaceId?: string;
};

export const useWorkspaceId = () => useContext(WorkspaceContext)?.id;
