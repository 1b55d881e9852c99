import type {ExportableList} from '@hallkeep/contract';
import {auditColumns} from './auditColumns';
import {billingColumns} from './billingColumns';
import {businessColumns} from './businessColumns';
import type {ListColumns} from './ListColumns';
import {loyaltyColumns} from './loyaltyColumns';
import {organisationColumns} from './organisationColumns';
import {propertyColumns} from './propertyColumns';
import {sharedColumns} from './sharedColumns';

export const allColumns: ListColumns<ExportableList> = {
  ...auditColumns,
  ...billingColumns,
  ...businessColumns,
  ...loyaltyColumns,
  ...organisationColumns,
  ...propertyColumns,
  ...sharedColumns,
};
