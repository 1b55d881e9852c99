import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';
import {chromium} from '@playwright/test';

// The headless shell is first because it renders no browser UI for each context.
const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

export function launchChromium() {
  const executablePath =
    process.env.CHROMIUM ??
    EXECUTABLE_NAMES.flatMap(name =>
      process.env
        .PATH!.split(delimiter)
        .map(directory => join(directory, name)),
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
