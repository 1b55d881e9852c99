import {personNouns} from '@hallkeep/contract';
import type {Person} from '@hallkeep/contract';
import {refused} from '../platform/AppError';
import type {WorkspaceScope} from '../platform/scopes';

type PersonState = Pick<Person, 'name' | 'status' | 'archived'>;

export function assertPersonActive(
  {workspace}: WorkspaceScope,
  {name, status, archived}: PersonState,
) {
  if (archived || status !== 'active') {
    throw refused(
      `${name} is not an active ${personNouns[workspace.module]}.`,
      'personId',
    );
  }
}

/** Linking an account would give an archived or suspended person their access back. */
export function assertPersonLinkable({name, status, archived}: PersonState) {
  if (archived || status === 'suspended') {
    throw refused(
      `${name} is ${archived ? 'archived' : status}. Restore them first.`,
    );
  }
}
