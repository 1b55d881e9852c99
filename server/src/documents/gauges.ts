import {countRows} from '../dashboard/Gauges';
import type {Gauges} from '../dashboard/Gauges';
import {outForSigning} from './queries';

export const documentGauges: Gauges = {
  permission: 'documents:read',
  figures: scope => ({
    pendingSignatures: countRows(scope, 'documents', outForSigning),
  }),
};
