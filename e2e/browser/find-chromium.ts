import { ensureChromium } from '../../scripts/chromium.mjs';

export function setup() {
  process.env.CHROMIUM = ensureChromium();
}
