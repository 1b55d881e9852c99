import {sql} from 'kysely';
import {valuesOf} from '../dashboard/Gauges';
import type {Gauges} from '../dashboard/Gauges';
import {isTeamMembership} from './queries';

export const teamGauges: Gauges = {
  permission: 'team:work',
  steps: scope => ({
    // Anyone on the team besides the first owner.
    team: sql`${valuesOf('role')(scope, 'memberships', isTeamMembership)} offset 1`,
  }),
};
