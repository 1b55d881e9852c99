import {sql} from 'kysely';
import {countRows, rowsOf, valuesOf} from '../dashboard/Gauges';
import type {Gauges} from '../dashboard/Gauges';
import {duringDays} from '../platform/database/filters';
import type {WorkspaceScope} from '../platform/scopes';
import {hasCallerVoted, isCallerOnRoll} from './queries';

// Compares with the clock, because dashboard requests do not advance polls.
const isOpenNow = ({now}: WorkspaceScope) =>
  sql<boolean>`status in ('scheduled', 'open')
    and opens_at <= ${now} and closes_at > ${now}`;

export const pollGauges: Gauges = {
  permission: 'polls:read',
  engaged: (scope, days) => [
    valuesOf('personId')(scope, 'ballots', duringDays(scope, 'castAt', days)),
  ],
  steps: scope => ({poll: rowsOf(scope, 'polls')}),
  overview: scope => ({
    openPolls: countRows(scope, 'polls', isOpenNow(scope)),
    pollsAwaitingVote: countRows(
      scope,
      'polls',
      isOpenNow(scope),
      isCallerOnRoll(scope),
      sql`not ${hasCallerVoted(scope)}`,
    ),
  }),
};
