import {createServer} from 'node:net';
import {once} from 'node:events';
import {expect as playwrightExpect} from '@playwright/test';
import {afterAll, inject, onTestFinished} from 'vitest';
import {moduleNames} from '@hallkeep/contract';
import {launchChromium} from '../../dev/chromium';
import {serveSite} from '../../dev/previewSite';
import {phoneOn} from './phone';
import {startTestServer} from './testServer';

export const expect = playwrightExpect.configure({timeout: 20_000});

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const {port} = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/** The built app in Chromium, against a real server whose clock and jobs run. */
export async function startBrowserTest() {
  const port = await freePort();
  const apiUrl = `http://127.0.0.1:${port}`;
  const server = await startTestServer({PUBLIC_URL: apiUrl});
  server.clock.release();
  await server.app.listen({host: '127.0.0.1', port});
  await server.startJobs();

  const site = await serveSite(inject('previewDir'), apiUrl, await freePort());
  const browser = await launchChromium();
  afterAll(() => browser.close().then(() => site.close()));

  /** A fresh phone. Given a user it signs in, and given an office it opens that too. */
  async function openPhone(user, office, {width = 390, height = 844} = {}) {
    const context = await browser.newContext({viewport: {width, height}});
    const page = await context.newPage();
    const crashes = [];
    page.on('pageerror', error => crashes.push(error.stack));
    page.setDefaultTimeout(20_000);
    const phone = phoneOn(page, server, expect);
    onTestFinished(async ({task}) => {
      if (task.result.state === 'fail') {
        console.log(await page.locator('body').ariaSnapshot());
      }
      await context.close();
      expect(crashes).toEqual([]);
    });

    await page.goto(site.resolvedUrls.local[0]);
    if (user) {
      await phone.signIn(user.email);
    }
    if (office) {
      await phone.tap(office.name);
    }
    return phone;
  }

  /** Signs in on a new phone, and taps a tile of the module tab. */
  async function openTile(office, label, {user = office.owner, viewport} = {}) {
    const phone = await openPhone(user, office, viewport);
    await phone.openTab(moduleNames[office.module]);
    await phone.tap(label);
    return phone;
  }

  return {server, browser, openPhone, openTile};
}
