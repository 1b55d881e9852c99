import type {Role} from '@hallkeep/contract';

/** Each holds its role in every demo workspace that has the role. */
export const testLogins: Record<Role, {email: string; name: string}> = {
  owner: {email: 'owner@hallkeep.test', name: 'Amara Osei'},
  manager: {email: 'manager@hallkeep.test', name: 'Daniel Wong'},
  staff: {email: 'staff@hallkeep.test', name: 'Priya Nair'},
  guard: {email: 'guard@hallkeep.test', name: 'Hassan Idris'},
  committee: {email: 'committee@hallkeep.test', name: 'Ingrid Berg'},
  member: {email: 'member@hallkeep.test', name: 'Lena Ortiz'},
};
