import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';
import {chromium} from '@playwright/test';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function launchChromium() {
  const executablePath =
    process.env.CHROMIUM ??
    NAMES.flatMap(name =>
      process.env.PATH!.split(delimiter).map(folder => join(folder, name)),
    ).find(existsSync);
  if (!executablePath) {
    throw new Error(
      'Chromium is not on the PATH: install it, or set CHROMIUM to its file.',
    );
  }
  return chromium.launch({
    executablePath,
    args: ['--disable-gpu', '--disable-quic'],
  });
}
