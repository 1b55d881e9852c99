import {routes} from '@hallkeep/contract';
import {assignBankLine} from '../bankStatements/assignBankLine';
import {listBankLines} from '../bankStatements/queries';
import type {Domain} from '../platform/Domain';
import {handle, handleUpload} from '../platform/http/handle';
import {commitImport} from './commitImport';
import {
  createImport,
  discardImport,
  planUpload,
  updateImport,
} from './previewImport';
import {getImport, imports, listImportProblems, listImports} from './queries';

export const importsDomain: Domain = {
  handlers: [
    handle(routes.listImports, (scope, {query}) => listImports(scope, query)),

    handle(routes.getImport, (scope, {id}) => getImport(scope, id)),

    handle(routes.listImportProblems, async (scope, {id, query}) => {
      await imports.get(scope, id);
      return listImportProblems(scope, id, query);
    }),

    handleUpload(routes.createImport, planUpload, (tx, {body, file, parsed}) =>
      createImport(tx, body.kind, file, parsed),
    ),

    handle(routes.updateImport, (tx, {id, body}) => updateImport(tx, id, body)),

    handle(routes.commitImport, (tx, {id, body}) => commitImport(tx, id, body)),

    handle(routes.discardImport, (tx, {id}) => discardImport(tx, id)),

    handle(routes.listBankLines, async (scope, {id, query}) => {
      await imports.get(scope, id);
      return listBankLines(scope, id, query);
    }),

    handle(routes.assignBankLine, (tx, {id, body}) =>
      assignBankLine(tx, id, body),
    ),
  ],
};
