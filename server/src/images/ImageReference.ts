import type {Expression} from 'kysely';
import type {Permission} from '@hallkeep/contract';
import type {Tables} from '../platform/database/tables';
import type {CallerScope} from '../platform/scopes';

/** A column that attaches images to records. List it in `imageReferences.ts`. */
export interface ImageReference {
  permission: Permission;
  table: keyof Tables;
  /** An indexed foreign key to `files`. */
  column: string;
  /** Selects the rows of `table` that the caller can read, including `column`. */
  selectReadableRows(scope: CallerScope): Expression<unknown>;
}
