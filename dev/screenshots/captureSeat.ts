import type {Page} from '@playwright/test';
import type {TrackedPage} from './openPage';
import type {Options, State} from './parseOptions';
import type {Recorder} from './Recorder';
import type {VisitContext} from './Visit';
import {getVisits} from './visits';

export const findButton = (page: Page, name: string) =>
  page.getByRole('button', {name}).first();

/** False when a button is not offered. */
async function tapButtons(
  {page, waitUntilSettled}: TrackedPage,
  names: string[],
) {
  for (const name of names) {
    await waitUntilSettled();
    if (!(await findButton(page, name).isVisible())) {
      return false;
    }
    await findButton(page, name).click();
  }
  return true;
}

async function setOffline(
  {page, waitUntilSettled}: TrackedPage,
  isOffline: boolean,
) {
  const probe = !isOffline && page.waitForResponse('**/health');
  await page.context().setOffline(isOffline);
  await probe;
  await page.waitForFunction(
    expected => navigator.onLine === expected,
    !isOffline,
  );
  await waitUntilSettled();
}

interface SeatCapture extends VisitContext {
  tracked: TrackedPage;
  recorder: Recorder;
  /** Either `empty`, or any of `full` and `offline`. */
  states: State[];
  screenPattern: Options['screenPattern'];
}

/** Captures the tabs and screens of one role in one workspace. Returns the screens' names. */
export async function captureSeat(seatCapture: SeatCapture) {
  const {tracked, recorder, states, screenPattern, workspace} = seatCapture;
  const {page} = tracked;

  async function captureStates(name: string) {
    const getPath = (state: State) =>
      `${workspace.module}-${workspace.role}-${state}/${name}`;
    await tracked.waitUntilSettled();
    for (const state of states) {
      if (state === 'offline') {
        await setOffline(tracked, true);
        await recorder.capture(tracked, getPath(state));
        await setOffline(tracked, false);
      } else {
        await recorder.capture(tracked, getPath(state));
      }
    }
    if (states.includes('full')) {
      await recorder.captureOverflow(tracked, getPath('full'));
    }
  }

  const tabNames = await page.evaluate(() => navigationDriver.getTabNames());
  for (const tabName of tabNames.filter(name => screenPattern.test(name))) {
    await page.evaluate(name => navigationDriver.openTab(name), tabName);
    await captureStates(tabName);
  }

  const capturedScreens: string[] = [];
  const visits = getVisits(workspace).filter(({screen}) =>
    screenPattern.test(screen),
  );
  for (const {screen, variant, loadParams, taps = []} of visits) {
    const params = await loadParams?.(seatCapture);
    if (loadParams && !params) {
      continue;
    }
    await page.evaluate(
      route => navigationDriver.openScreen(route.screen, route.params),
      {screen, params},
    );
    if (await tapButtons(tracked, taps)) {
      await captureStates(variant ? `${screen}-${variant}` : screen);
      capturedScreens.push(screen);
    }
    if (taps.length > 0) {
      // The taps may have left input, which the screen asks about before it closes.
      await page.evaluate(() => navigationDriver.openScreen('More'));
      await tapButtons(tracked, ['Discard']);
      await page.getByRole('heading', {name: 'More'}).waitFor();
    }
  }
  return capturedScreens;
}
