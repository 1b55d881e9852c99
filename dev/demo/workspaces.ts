import type {Module} from '@hallkeep/contract';
import {seedBusiness} from './business';
import {seedFacilities} from './facilities';
import {seedIncidents} from './incidents';
import {seedMemberFees, seedUnitBilling} from './billing';
import type {DemoOffice} from './DemoOffice';
import {seedDocuments} from './documents';
import {seedGovernance} from './governance';
import {seedBankStatement, seedPriceListImport} from './imports';
import {seedMemberChanges} from './members';
import {seedMessages} from './messages';
import {seedPeople, seedUnits} from './people';
import {seedPosts} from './posts';
import {seedVisitors} from './visitors';

interface DemoWorkspace {
  name: string;
  module: Module;
  /** Run in order, each starting on the day that the workspace was founded. */
  seeds: ((office: DemoOffice) => Promise<void>)[];
}

export const demoWorkspaces: DemoWorkspace[] = [
  {
    name: 'Maple Court',
    module: 'property',
    seeds: [
      seedUnits,
      seedPeople,
      seedUnitBilling,
      seedBankStatement,
      seedVisitors,
      seedIncidents,
      seedFacilities,
      seedPosts,
      seedMessages,
      seedDocuments,
    ],
  },
  {
    name: 'Juniper Café',
    module: 'business',
    seeds: [
      seedPeople,
      seedBusiness,
      seedPriceListImport,
      seedPosts,
      seedMessages,
      seedDocuments,
    ],
  },
  {
    name: 'Riverside Rowing Club',
    module: 'org',
    seeds: [
      seedPeople,
      seedMemberFees,
      seedBankStatement,
      seedPosts,
      seedMessages,
      seedMemberChanges,
      seedDocuments,
      seedGovernance,
    ],
  },
];
