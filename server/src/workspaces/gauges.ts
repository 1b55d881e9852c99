import type {Gauges} from '../dashboard/Gauges';

export const teamGauges: Gauges = {
  permission: 'team:work',
  steps: ({db, workspace}) => ({
    // Anyone on the team besides the first owner.
    team: db
      .selectFrom('memberships')
      .select('id')
      .where('workspaceId', '=', workspace.id)
      .where('role', 'in', ['owner', 'manager', 'staff', 'guard', 'committee'])
      .offset(1),
  }),
};
