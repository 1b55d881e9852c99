import type {TenantRecord} from '../platform/database/tables';
import type {LineValues} from './types';

declare module '../platform/database/tables' {
  interface Tables {
    bankLines: TenantRecord & Omit<LineValues, 'id'>;
  }
}
