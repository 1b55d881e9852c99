import {randomUUID} from 'node:crypto';
import {createSentDocument} from '../support/documents';
import {unique} from '../support/unique';

// Samples for the public and account routes. They need the in-process test server.

const buildEmptyRequest = () => ({});

export const health = buildEmptyRequest;
export const openApi = buildEmptyRequest;
export const getCheckPage = buildEmptyRequest;
export const getMe = buildEmptyRequest;
export const listSessions = buildEmptyRequest;
export const getAccountDeletion = buildEmptyRequest;
export const requestDeletionCode = buildEmptyRequest;
export const listAlerts = buildEmptyRequest;
export const countUnreadAlerts = buildEmptyRequest;
export const markAllAlertsRead = buildEmptyRequest;
export const listWorkspaces = buildEmptyRequest;
export const listTimeZones = buildEmptyRequest;

export const getWebAsset = () => ({version: 'any', name: 'styles.css'});

export const checkDocumentHash = () => ({body: {hash: 'a'.repeat(64)}});

export const confirmSeal = () => ({body: {code: 'a'.repeat(20)}});

export const requestCode = () => ({
  body: {email: `${unique('user')}@example.com`},
});

export async function verifyCode({server}) {
  const {email} = requestCode().body;
  await server.anonymous.post('/auth/otp/request', {email});
  return {body: {email, code: server.mailbox.latestCode(email)}};
}

export async function refreshTokens({server}) {
  const {client} = await server.signIn();
  return {body: {refreshToken: client.tokens.refreshToken}};
}

export const signOut = refreshTokens;

export const updateMe = () => ({body: {displayName: 'Mira Tan'}});

export async function endSession(_, {account}) {
  const [{id}] = await account.list('/me/sessions');
  return {id};
}

export async function deleteAccount({server}, {account}) {
  await account.post('/me/deletion/code');
  return {body: {code: server.mailbox.latestCode(account.email)}};
}

export async function getAlert(office, {userId}) {
  const [{id}] = await office.server.sql(
    `insert into alerts (workspace_id, user_id, kind, entity_id, title, body)
     values ($1, $2, 'signature_due', $3, 'Please sign', 'Lease') returning id`,
    office.id,
    userId,
    randomUUID(),
  );
  return {id};
}

export const updateAlert = async (office, caller) => ({
  ...(await getAlert(office, caller)),
  body: {read: true},
});

export const createWorkspace = () => ({
  body: {
    name: 'Cedar Heights',
    module: 'property',
    currency: 'USD',
    timeZone: 'UTC',
  },
});

export async function answerInvitation({server}, {email}) {
  const {id, owner} = await server.openOffice('business');
  await owner.post('/memberships', {email, role: 'staff'});
  return {workspaceId: id, body: {accept: true}};
}

export async function joinWorkspace({server}) {
  const {owner} = await server.openOffice('business');
  const {code} = await owner.post('/join-code');
  return {body: {code, name: 'Mira Tan'}};
}

export async function createOwnSigningLink(office, {email}) {
  const {id} = await createSentDocument(office, {emails: [email]});
  return {body: {workspaceId: office.id, documentId: id}};
}

export async function getSigningPage(office) {
  const {links} = await createSentDocument(office);
  return {token: links[0].split('/').at(-1)};
}

export const downloadLinkedDocument = getSigningPage;

export const signDocument = async office => ({
  ...(await getSigningPage(office)),
  body: {name: 'Mira Tan', consent: true},
});

export const declineDocument = async office => ({
  ...(await getSigningPage(office)),
  body: {reason: 'The rent is wrong.'},
});
