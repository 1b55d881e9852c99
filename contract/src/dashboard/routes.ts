import {object} from 'yup';
import type {InferType} from 'yup';
import {shiftDay} from '../dates';
import {personRecord} from '../people';
import {W, filter, is, listQuery, pageOf} from '../wire';
import type {RouteTable} from '../wire';
import {
  checklistSteps,
  dailyFigures,
  overviewFigures,
  periodFigures,
} from './gauges';

export const periodDays = {today: 1, '7d': 7, '30d': 30};
export type DashboardPeriod = keyof typeof periodDays;

export const getPeriodRange = (period: DashboardPeriod, today: string) => ({
  from: shiftDay(today, 1 - periodDays[period]),
  to: today,
});

const dashboard = is.shape({
  from: is.day,
  to: is.day,
  ...dailyFigures,
  ...periodFigures,
  engagedPeople: is.integer,
  series: is.listOf(is.shape({day: is.day, ...dailyFigures})),
  checklist: is.listOf(
    is.shape({step: is.oneOf(checklistSteps), done: is.flag}),
  ),
});
export type Dashboard = InferType<typeof dashboard>;

const overview = is.shape(overviewFigures);
export type Overview = InferType<typeof overview>;

const summarisedTopics = [
  'activities',
  'bookings',
  'catalogue',
  'documents',
  'facilities',
  'feeSchedules',
  'incidents',
  'invoices',
  'loyalty',
  'meetings',
  'memberships',
  'messages',
  'orders',
  'people',
  'polls',
  'posts',
  'units',
  'visitors',
] as const;

export const dashboardRoutes = {
  getDashboard: {
    method: 'GET',
    path: `${W}/dashboard`,
    summary: 'Read the figures of a period that ends today',
    access: 'dashboard:read',
    topics: summarisedTopics,
    query: object({
      period: filter.oneOf(Object.keys(periodDays) as DashboardPeriod[]),
    }),
    reply: dashboard,
  },
  listEngagedPeople: {
    method: 'GET',
    path: `${W}/dashboard/engaged-people`,
    summary: 'List the people who took part; `from` and `to` default to today',
    access: 'dashboard:read',
    topics: summarisedTopics,
    query: listQuery({from: filter.day, to: filter.day}),
    reply: pageOf(personRecord),
  },
  getOverview: {
    method: 'GET',
    path: `${W}/overview`,
    summary: 'Count what is waiting in each area',
    access: 'dashboard:read',
    topics: summarisedTopics,
    reply: overview,
  },
} as const satisfies RouteTable;
