import {countOf, routes} from '@hallkeep/contract';
import type {RecordSource} from '../fields';

export const activeCustomerSource: RecordSource<typeof routes.listPeople> = {
  route: routes.listPeople,
  input: {query: {status: 'active'}},
  describe: ({name, phone, email, tierName, pointsBalance}) => ({
    title: name,
    detail: [
      phone ?? email,
      tierName,
      `${countOf(pointsBalance, 'point')} to spend`,
    ]
      .filter(Boolean)
      .join(' · '),
  }),
};

export const tierSource: RecordSource<typeof routes.listTiers> = {
  route: routes.listTiers,
  describe: ({name, minPoints}) => ({
    title: name,
    detail: `From ${countOf(minPoints, 'point')}`,
  }),
};

export const badgeSource: RecordSource<typeof routes.listBadges> = {
  route: routes.listBadges,
  describe: ({name}) => ({title: name}),
};
