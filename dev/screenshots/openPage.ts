import {EventEmitter, once} from 'node:events';
import type {Browser, Request} from '@playwright/test';
import {collectConsoleProblems} from './inspectPage';

export const PHONE_WIDTH = 390;

const heightsByWidth: Record<number, number> = {320: 640, 390: 844, 820: 1180};

/** Runs in the page: resolves once fonts, images and transitions are painted. */
async function waitForPaint() {
  await Promise.allSettled([
    document.fonts.ready,
    ...Array.from(document.images, image => image.decode()),
    ...document
      .getAnimations()
      .filter(({effect}) => effect?.getTiming().iterations !== Infinity)
      .map(({finished}) => finished),
  ]);
  await new Promise(requestAnimationFrame);
  await new Promise(resolve => requestIdleCallback(resolve, {timeout: 100}));
}

/** Runs in the page: false while a skeleton, or an image or PDF without content, is near the viewport. */
function isContentLoaded() {
  const placeholders = document.querySelectorAll(
    '[aria-label=Loading], div:is([role=img], [role=button], [role=document]):empty',
  );
  return Array.from(placeholders).every(
    element =>
      !element.checkVisibility() ||
      element.getBoundingClientRect().top > 2 * innerHeight,
  );
}

/** Opens a page with storage of its own, which tracks its requests and console. */
export async function openPage(browser: Browser) {
  const page = await browser.newPage();
  const session = await page.context().newCDPSession(page);
  const pendingRequests = new Set<Request>();
  const network = new EventEmitter();
  function finishRequest(request: Request) {
    if (pendingRequests.delete(request) && pendingRequests.size === 0) {
      network.emit('idle');
    }
  }
  page.on('requestfinished', finishRequest);
  page.on('requestfailed', finishRequest);
  page.on('request', request => {
    const isData = ['xhr', 'fetch'].includes(request.resourceType());
    // The event stream never finishes.
    if (isData && !request.url().endsWith('/events')) {
      pendingRequests.add(request);
    }
  });

  async function waitUntilSettled() {
    await page.evaluate(waitForPaint);
    await page.waitForFunction(isContentLoaded);
    await page.evaluate(waitForPaint);
    while (pendingRequests.size > 0) {
      await once(network, 'idle', {signal: AbortSignal.timeout(30_000)});
      await page.evaluate(waitForPaint);
    }
  }

  async function setWidth(width: number) {
    if (page.viewportSize()?.width !== width) {
      await page.setViewportSize({width, height: heightsByWidth[width]!});
      await waitUntilSettled();
    }
  }

  // Several times faster than page.screenshot, which compresses harder.
  async function takePicture() {
    const {data} = await session.send('Page.captureScreenshot', {
      optimizeForSpeed: true,
    });
    return Buffer.from(data, 'base64');
  }

  await setWidth(PHONE_WIDTH);
  const consoleProblems = collectConsoleProblems(page);
  return {page, consoleProblems, waitUntilSettled, setWidth, takePicture};
}

export type TrackedPage = Awaited<ReturnType<typeof openPage>>;
