import {readFile} from 'node:fs/promises';
import {join} from 'node:path';
import type {Browser} from '@playwright/test';
import {palette} from '@hallkeep/contract';
import {PHONE_WIDTH} from './openPage';
import {OUTPUT_DIRECTORY} from './Recorder';

const STRIP_PATH = join(import.meta.dirname, '../../docs/screens.png');

const pictureNames = [
  'property-owner-full/DashboardTab',
  'property-owner-full/ModuleTab',
  'business-owner-full/OrderList',
  'org-owner-full/Poll-closed',
  'property-owner-full/Document',
];

async function buildImageTag(name: string) {
  const path = join(OUTPUT_DIRECTORY, `${name}.${PHONE_WIDTH}.png`);
  const source = `data:image/png;base64,${await readFile(path, 'base64')}`;
  return `<img src="${source}" style="border-radius: 24px">`;
}

/** Joins five captured pictures into the README's image. */
export async function writeReadmeStrip(browser: Browser) {
  const imageTags = await Promise.all(pictureNames.map(buildImageTag));
  const page = await browser.newPage();
  await page.setContent(`
    <main style="display: flex; gap: 24px; width: max-content; padding: 24px; background: ${palette.lavender[30]}">
      ${imageTags.join('')}
    </main>`);
  await page.locator('main').screenshot({path: STRIP_PATH});
  await page.close();
}
