import type {Page} from '@playwright/test';
import axeCore from 'axe-core';

declare global {
  var axe: typeof axeCore;
}

/** Returns axe's serious and critical violations, one line for each element. */
export async function findAxeViolations(page: Page) {
  if (!(await page.evaluate(() => 'axe' in globalThis))) {
    await page.evaluate(axeCore.source);
  }
  const violations = await page.evaluate(async () => {
    const isApp = document.getElementById('app') !== null;
    const results = await axe.run({
      resultTypes: ['violations'],
      preload: false,
      // The app's scroll views are native on a phone, and need no tab stop.
      rules: {'scrollable-region-focusable': {enabled: !isApp}},
    });
    return results.violations;
  });
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) =>
      nodes.map(({html}) => {
        const element = html.replace(/ (class|style)="[^"]*"/g, '');
        return `axe ${id}: ${element.slice(0, 120)}`;
      }),
    );
}

/** Returns the content that is cut off horizontally, and the targets under 44 points. */
export const findLayoutProblems = (page: Page) =>
  page.evaluate(() => {
    const problems: string[] = [];
    const elements = document.querySelectorAll<HTMLElement>(
      'body *:not([aria-hidden=true], [aria-hidden=true] *, svg *, option)',
    );
    for (const element of elements) {
      const {left, right, width} = element.getBoundingClientRect();
      if (width <= 1 || !element.checkVisibility({visibilityProperty: true})) {
        continue;
      }
      const label = (element.ariaLabel ?? element.textContent).slice(0, 40);
      const isTarget = element.matches(
        'a, button, input, select, textarea, [role=button], [role=tab], [role=radio], [role=checkbox]',
      );
      // Signature fields are drawn to scale, and have a larger hit area than their box.
      const isSignatureField = element.matches(
        '.field-marker, [aria-label^="Field for"]',
      );
      if (isTarget && !isSignatureField) {
        const box = (
          element.closest('label') ?? element
        ).getBoundingClientRect();
        if (Math.round(Math.min(box.width, box.height)) < 44) {
          problems.push(`target under 44 points: ${label}`);
        }
      }

      const isText =
        element.childElementCount === 0 && element.textContent !== '';
      if (isText && element.scrollWidth > element.clientWidth + 1) {
        problems.push(`text cut off: ${label}`);
      }
      if ((isText || isTarget) && (left < 0 || right > innerWidth + 1)) {
        let scroller = element.parentElement;
        while (scroller && getComputedStyle(scroller).overflowX !== 'auto') {
          scroller = scroller.parentElement;
        }
        if (!scroller) {
          problems.push(`outside the viewport: ${label}`);
        }
      }
    }
    return problems;
  });

// A missing value, a UUID, an ISO timestamp or a snake_case enum.
const RAW_VALUE_PATTERN =
  /\b(null|undefined|NaN|object Object|[\da-f]{8}-[\da-f-]{27}|\d{4}-\d\d-\d\dT\d\d|[a-z]+_[a-z_]+)\b/g;

/** Returns the values on the page that were not formatted for people. */
export async function findRawValues(page: Page) {
  const text = await page.evaluate(() => document.body.innerText);
  return (text.match(RAW_VALUE_PATTERN) ?? []).map(
    value => `raw value: ${value}`,
  );
}

/** Returns an array that receives the page's errors and warnings as they occur. */
export function collectConsoleProblems(page: Page) {
  const problems: string[] = [];
  page.on('pageerror', error => problems.push(`exception: ${error.message}`));
  page.on('console', message => {
    const isProblem = ['error', 'warning'].includes(message.type());
    // Chromium logs each request that is made offline.
    if (isProblem && !message.text().includes('ERR_INTERNET_DISCONNECTED')) {
      problems.push(`console: ${message.text().slice(0, 200)}`);
    }
  });
  return problems;
}
