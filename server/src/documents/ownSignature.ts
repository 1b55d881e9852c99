import {secondsInHour} from 'date-fns/constants';
import {findSignerByEmail, getSignerStatus} from '@hallkeep/contract';
import type {BodyOf, routes} from '@hallkeep/contract';
import {notFound} from '../platform/AppError';
import type {SignedInScope} from '../platform/http/handle';
import {enforceLimit} from '../platform/rateLimits';
import type {CallerScope, WorkspaceScope} from '../platform/scopes';
import {readIn} from '../workspaces/enterWorkspace';
import {documents} from './queries';
import {createSigningLink} from './signingLinks';

const APP_LINK_LIFETIME_DAYS = 1;
const MAX_APP_LINKS_PER_HOUR = 120;

// Signing in proves control of an address, as receiving a mailed link does.
async function getOwnSigner(
  scope: WorkspaceScope,
  userId: string,
  documentId: string,
) {
  const document = await documents.get(scope, documentId);
  const {email} = await scope.db
    .selectFrom('users')
    .select('email')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const signer = document.sentAt && findSignerByEmail(document, email);
  if (!signer) {
    throw notFound('document');
  }
  return {document, signer};
}

export async function getSignatureRequest(scope: CallerScope, id: string) {
  const {document, signer} = await getOwnSigner(scope, scope.caller.userId, id);
  return {...document, signerStatus: getSignerStatus(document, signer)};
}

export async function createOwnSigningLink(
  {services, session: {userId}}: SignedInScope,
  {workspaceId, documentId}: BodyOf<typeof routes.createOwnSigningLink>,
) {
  const scope = await readIn(services, workspaceId);
  const {signer} = await getOwnSigner(scope, userId, documentId);
  await enforceLimit(
    scope,
    {
      key: `own signing link ${userId}`,
      uses: MAX_APP_LINKS_PER_HOUR,
      seconds: secondsInHour,
    },
    'You have opened many documents.',
  );
  const target = {documentId, signerId: signer.id};
  return {url: await createSigningLink(scope, target, APP_LINK_LIFETIME_DAYS)};
}
