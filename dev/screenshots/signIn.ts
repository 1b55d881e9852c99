import type {Page} from '@playwright/test';
import type {Workspace} from '@hallkeep/contract';
import {testLogins} from '../demo/logins';
import {findButton} from './captureSeat';
import type {Environment} from './startEnvironment';

export async function requestCode(
  environment: Environment,
  page: Page,
  email: string,
) {
  await environment.clearRateLimits();
  await page.getByRole('textbox', {name: 'E-mail'}).fill(email);
  await findButton(page, 'Send code').click();
  await page.getByRole('textbox', {name: 'Code'}).waitFor();
}

export async function enterCode(
  {server}: Environment,
  page: Page,
  email: string,
) {
  await page
    .getByRole('textbox', {name: 'Code'})
    .fill(server.mailbox.latestCode(email));
  await page.getByRole('heading', {name: 'Workspaces', exact: true}).waitFor();
}

/** Signs in as the test login of `workspace.role`, and connects `navigationDriver`. */
export async function openWorkspace(
  environment: Environment,
  page: Page,
  workspace: Workspace,
) {
  const {email} = testLogins[workspace.role];
  await page.goto(environment.appUrl);
  await requestCode(environment, page, email);
  await enterCode(environment, page, email);
  await findButton(page, workspace.name).click();

  // The driver connects when a gradient renders, and every role's profile form has one.
  await page.getByRole('tablist').waitFor();
  const accountButton = page.getByRole('button', {
    name: 'Account',
    exact: true,
  });
  await page.getByRole('tab', {name: 'More'}).or(accountButton).click();
  await findButton(page, 'Your name').click();
}
