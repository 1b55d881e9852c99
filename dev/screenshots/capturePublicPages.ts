import {routes} from '@hallkeep/contract';
import type {Cast} from '../demo/DemoOffice';
import {findButton} from './captureSeat';
import {getDemoWorkspace} from './findWorkspaces';
import {openPage} from './openPage';
import type {Recorder} from './Recorder';
import {enterCode, requestCode} from './signIn';
import type {Environment} from './startEnvironment';
import {loadFirstId} from './Visit';

const NEW_USER_EMAIL = 'office@example.com';

/** Returns a link that the demo gives to `role`, for the first document with `status`. */
async function createSigningUrl(
  cast: Cast,
  role: 'owner' | 'manager',
  status: 'pending' | 'signed' | 'completed',
) {
  const client = cast[role];
  const workspace = await getDemoWorkspace(cast, {module: 'property', role});
  const document = await loadFirstId(routes.listDocuments, {status})({
    client,
    workspace,
  });
  const {url} = await client.call(routes.createOwnSigningLink, {
    body: {workspaceId: workspace.id, documentId: document!.id},
  });
  return url;
}

/** Captures what is seen without a role: signing in, and the server's own pages. */
export async function capturePublicPages(
  environment: Environment,
  cast: Cast,
  recorder: Recorder,
) {
  const tracked = await openPage(environment.browser);
  const {page} = tracked;
  async function capturePage(name: string) {
    await tracked.waitUntilSettled();
    await recorder.capture(tracked, `public/${name}`);
  }

  await page.goto(environment.appUrl);
  await findButton(page, 'Send code').waitFor();
  await capturePage('SignIn');
  await requestCode(environment, page, NEW_USER_EMAIL);
  await capturePage('Code');
  await enterCode(environment, page, NEW_USER_EMAIL);
  await capturePage('FirstWorkspace');

  await page.goto(`${environment.apiUrl}/check`);
  await capturePage('CheckPdf');
  await page.goto(await createSigningUrl(cast, 'manager', 'completed'));
  await capturePage('Signing-completed');
  await page.goto(await createSigningUrl(cast, 'owner', 'pending'));
  await page.locator('.page', {hasText: 'Terms'}).waitFor();
  await capturePage('Signing-waiting');
  await page.goto(await createSigningUrl(cast, 'owner', 'signed'));
  await page.locator('.page', {hasText: 'Terms'}).waitFor();
  await capturePage('Signing');
  await findButton(page, 'Sign here').click();
  await capturePage('Signing-signature');
  await page.close();
}
