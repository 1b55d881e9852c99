import {createContext, useContext} from 'react';
import {
  can,
  formatDay,
  formatInstant,
  formatMoney,
  usableZone,
} from '@hallkeep/contract';
import type {Instant, Permission, Workspace} from '@hallkeep/contract';

/** The workspace with its own today, and the ways it writes money and dates. */
export function describeWorkspace(workspace: Workspace, today: string) {
  const zone = usableZone(workspace);
  return {
    ...workspace,
    zone,
    today,
    can: (permission: Permission) => can(workspace, permission),
    money: (minor: number) => formatMoney(minor, workspace.currency),
    day: (day: string) => formatDay(day, today),
    instant: (instant: Instant) => formatInstant(instant, zone, today),
  };
}

export type OpenWorkspace = ReturnType<typeof describeWorkspace>;

export const WorkspaceContext = createContext<OpenWorkspace | null>(null);

export const useWorkspace = () => useContext(WorkspaceContext)!;
