import type {Generated, JSONColumnType} from 'kysely';
import type {
  ImportKind,
  ImportPreview,
  ImportSummary,
} from '@hallkeep/contract';
import type {TenantRecord} from '../platform/database/tables';
import type {ReadOptions, RowProblem} from './types';

declare module '../platform/database/tables' {
  interface Tables {
    imports: TenantRecord &
      ReadOptions & {
        kind: ImportKind;
        name: string;
        status: Generated<ImportSummary['status']>;
        fileId: string | null;
      };
    importPreviews: {
      workspaceId: string;
      importId: string;
      preview: JSONColumnType<ImportPreview>;
      progress: Generated<number>;
    };
    importProblems: RowProblem & {workspaceId: string; importId: string};
  }
}
