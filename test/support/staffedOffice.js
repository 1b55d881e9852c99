import {W, can, rolesIn, routes} from '@hallkeep/contract';
import {unique} from './unique';

export const workspaceRoutes = Object.entries(routes).filter(([, {path}]) =>
  path.startsWith(W),
);

export const admits = ({access}, module, role) =>
  access === 'anyRole' || can({module, role}, access);

/** A caller as the samples expect: with a Person, and in a property a unit. */
export async function hireCaller(office, role) {
  const unit =
    office.module === 'property'
      ? await office.owner.post('/units', {label: unique('U-'), areaSqm: 80})
      : undefined;
  const unitId = unit?.id;
  const caller = await office.hire(role, {unitId, joinedAt: '2020-01-01'});
  return {...caller, unitId};
}

/** An office with one such caller for each role, under `callers`. */
export async function openStaffedOffice(server, module) {
  const office = await server.openOffice(module);
  const callers = {};
  for (const role of rolesIn[module]) {
    callers[role] = await hireCaller(office, role);
  }
  return {...office, callers};
}
