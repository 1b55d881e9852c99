import {sql} from 'kysely';
import {inWords} from '@hallkeep/contract';
import {readPeriodFigures} from '../dashboard/readGauges';
import {peopleGauges} from '../people/gauges';
import {onDays} from '../platform/database/filters';
import {buildBreakdown, buildTimeTable, sumMeasures} from './aggregate';
import type {ReportReader} from './ReportData';

const personCount = sql<number>`count(*)`;

// Applicants have not joined yet, and a record archived without leaving was withdrawn.
const hasJoined = sql<boolean>`(status <> 'waiting' and (not archived or left_at is not null))`;

export const readMembership: ReportReader = async (scope, range) => {
  const people = scope.db
    .selectFrom('people')
    .where('workspaceId', '=', scope.workspace.id);
  const arrivals = await people
    .select(['joinedAt as day', 'status', personCount.as('joinedMembers')])
    .where(hasJoined)
    .where(onDays('joinedAt', range))
    .groupBy(['joinedAt', 'status'])
    .execute();
  const departures = await people
    .select(['leftAt as day', personCount.as('departedMembers')])
    .where(onDays('leftAt', range))
    .groupBy('leftAt')
    .$narrowType<{day: string}>()
    .execute();
  const {activeMembers} = await readPeriodFigures(scope, peopleGauges, range);

  const facts = [
    ...arrivals.map(row => ({...row, netMembers: row.joinedMembers})),
    ...departures.map(row => ({...row, netMembers: -row.departedMembers})),
  ];
  return {
    figures: {
      ...sumMeasures(facts, ['joinedMembers', 'departedMembers', 'netMembers']),
      activeMembers,
    },
    daily: buildTimeTable(
      'day',
      ['netMembers', 'joinedMembers', 'departedMembers'],
      facts,
    ),
    breakdowns: [
      buildBreakdown('status', ['joinedMembers'], arrivals, ({status}) =>
        inWords(status),
      ),
    ],
  };
};
