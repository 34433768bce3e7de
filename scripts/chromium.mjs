import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium } from '@playwright/test';
import { installFromDebian, run } from './run.mjs';

// The headless shell comes first: the whole browser spends two seconds on its own window for each new context.
const NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const folders = (process.env.PATH ?? '').split(delimiter);
  const onPath = NAMES.flatMap(name => folders.map(folder => join(folder, name)));
  return [process.env.CHROMIUM, ...onPath, chromium.executablePath()].find(path => path && existsSync(path));
}

/** The path of a Chromium. If there is none, it installs Debian's as root, or else Playwright's. */
export function ensureChromium() {
  if (findChromium())
    return findChromium();
  if (process.getuid?.() === 0 && existsSync('/usr/bin/apt-get'))
    installFromDebian(['chromium-headless-shell']);
  else
    run('npx', ['playwright', 'install', 'chromium']);
  return findChromium();
}
