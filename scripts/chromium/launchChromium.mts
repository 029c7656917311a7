import { existsSync } from 'node:fs';
import path from 'node:path';

import { type Browser, chromium } from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const OFFLINE_ARGUMENTS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  '--no-first-run',
];

function findChromiumPath(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const executablePath = EXECUTABLE_NAMES.flatMap((executableName) =>
    directories.map((directory) => path.join(directory, executableName)),
  ).find((candidatePath) => existsSync(candidatePath));
  if (executablePath === undefined) {
    throw new Error(
      `PATH holds none of ${EXECUTABLE_NAMES.join(', ')}: install Chromium or set CHROMIUM_PATH`,
    );
  }
  return executablePath;
}

/** Launches the headless Chromium at `CHROMIUM_PATH`, or the one on `PATH`. The caller closes it. */
export function launchChromium(): Promise<Browser> {
  return chromium.launch({
    executablePath: process.env.CHROMIUM_PATH ?? findChromiumPath(),
    args: OFFLINE_ARGUMENTS,
  });
}
