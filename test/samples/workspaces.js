import {can} from '@hallkeep/contract';
import {unique} from '../support/unique';

const nothing = () => ({});

export const getWorkspace = nothing;
export const getOverview = nothing;
export const leaveWorkspace = nothing;
export const listAudit = nothing;
export const listAuditEntities = nothing;
export const listMemberships = nothing;
export const streamEvents = nothing;

export const getDashboard = () => ({query: {period: '30d'}});

export async function updateWorkspace({owner}) {
  const {version} = await owner.get('');
  return {body: {version, name: unique('Maple Court ')}};
}

export const invite = () => ({
  body: {email: `${unique('invited')}@example.com`, role: 'member'},
});

/** Another member's membership if the caller manages members, otherwise their own. */
const findMembership = ({owner, module}, {role, membershipId}) =>
  can({module, role}, 'people:work')
    ? owner.post('/memberships', invite().body)
    : owner.get(`/memberships/${membershipId}`);

export async function getMembership(office, caller) {
  const {id} = await findMembership(office, caller);
  return {id};
}

export async function updateMembership(office, caller) {
  const {id, version} = await findMembership(office, caller);
  return {id, body: {version, status: 'left'}};
}
