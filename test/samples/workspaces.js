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

export async function getMembership({owner}) {
  const {id} = await owner.post('/memberships', invite().body);
  return {id};
}

export const updateMembership = async office => ({
  ...(await getMembership(office)),
  body: {version: 1, status: 'suspended'},
});
