import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium } from '@playwright/test';
import { installFromDebian, run } from './run.mjs';

function findChromium() {
  const onPath = (process.env.PATH ?? '').split(delimiter).flatMap(folder => ['chromium', 'chromium-browser', 'google-chrome'].map(name => join(folder, name)));
  return [process.env.CHROMIUM, ...onPath, chromium.executablePath()].find(path => path && existsSync(path));
}

/** The path of a Chromium. If there is none, it installs Debian's as root, or else Playwright's. */
export function ensureChromium() {
  if (findChromium())
    return findChromium();
  if (process.getuid?.() === 0 && existsSync('/usr/bin/apt-get'))
    installFromDebian(['chromium']);
  else
    run('npx', ['playwright', 'install', 'chromium']);
  return findChromium();
}
