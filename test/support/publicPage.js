import {onTestFinished} from 'vitest';
import {expect} from './browser';
import {phoneOn} from './phone';

/** Opens a public page. A script error or a CSP violation fails the test. */
export async function openPublicPage(
  {browser, server},
  path,
  viewport = {width: 390, height: 844},
) {
  const page = await browser.newPage({viewport});
  const errors = [];
  page.on('pageerror', error => errors.push(error.message));
  page.on('console', message => {
    if (message.text().includes('Content Security Policy')) {
      errors.push(message.text());
    }
  });
  onTestFinished(async () => {
    await page.close();
    expect(errors).toEqual([]);
  });
  await page.goto(server.services.settings.PUBLIC_URL + path);
  const {sees, screenshot} = phoneOn(page, server, expect);
  const pressButton = name =>
    page.getByRole('button', {name, exact: true}).click();
  return {page, sees, screenshot, pressButton};
}

export async function waitForSigningPath({mailbox}, email) {
  await expect.poll(() => mailbox.findSigningPath(email)).not.toBe('');
  return mailbox.findSigningPath(email);
}

export async function openMailedLink(browserTest, email, viewport) {
  const path = await waitForSigningPath(browserTest.server, email);
  return openPublicPage(browserTest, path, viewport);
}

export async function submitSignature({page, pressButton}, name) {
  await page.getByLabel('Full name').fill(name);
  await page.getByLabel('I have read this document').check();
  await pressButton('Sign document');
}

/** Drags the mouse through `points`, given as fractions of the element's box. */
export async function dragAcross(locator, points) {
  const {mouse} = locator.page();
  const {x, y, width, height} = await locator.boundingBox();
  for (const [index, [left, top]] of points.entries()) {
    await mouse.move(x + left * width, y + top * height, {steps: 3});
    if (index === 0) {
      await mouse.down();
    }
  }
  await mouse.up();
}
