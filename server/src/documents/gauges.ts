import {sql} from 'kysely';
import {countRows} from '../dashboard/Gauges';
import type {Gauges} from '../dashboard/Gauges';
import {outForSigning, selectCallerEmail} from './queries';

const dueSignerEmail = sql`(
  select email from document_signers
  where workspace_id = documents.workspace_id and document_id = documents.id
    and signed_at is null
  order by signing_order limit 1)`;

export const documentGauges: Gauges = {
  permission: 'documents:read',
  figures: scope => ({
    pendingSignatures: countRows(scope, 'documents', outForSigning),
  }),
  overview: scope => ({
    documentsAwaitingSignature: countRows(
      scope,
      'documents',
      outForSigning,
      sql`${dueSignerEmail} = ${selectCallerEmail(scope)}`,
    ),
  }),
};
