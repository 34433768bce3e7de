import { join } from 'node:path';
import { expect as baseExpect, chromium } from '@playwright/test';
import { afterAll, onTestFinished } from 'vitest';
import { readSettings } from '../../apps/server/src/settings';
import { startStandIn } from '../../apps/server/src/stand-in/stand-in';
import { httpClient, PASSWORD, signUp } from '../../apps/server/src/testing/http-client';
import { SkippingClock } from '../../apps/server/src/testing/skipping-clock';
import { root } from '../../scripts/fingerprint.mjs';
import { doubleTap, tapLikeAPerson } from './taps';

/** Long enough for a rollback, on a busy machine. */
export const expect = baseExpect.configure({ timeout: 20_000 });

const PHONE = { viewport: { width: 390, height: 844 }, timezoneId: 'UTC', locale: 'en-GB' };

let browser;
afterAll(async () => (await browser)?.close());

/** A page in a browser context of its own, so with its own storage. */
export async function newPage(options) {
  browser ??= chromium.launch({ executablePath: process.env.CHROMIUM, args: ['--disable-background-networking'] });
  const context = await (await browser).newContext({ ...PHONE, ...options });
  const page = await context.newPage();
  page.setDefaultTimeout(20_000);
  await tapLikeAPerson(page);
  return page;
}

/** An error in the page fails the test, and a test that fails leaves a picture. */
export function watchInThisTest(page) {
  const errors = [];
  const noteError = error => errors.push(error.message);
  page.on('pageerror', noteError);
  onTestFinished(async ({ task }) => {
    const picture = `${task.name.replace(/\W+/g, '-').slice(0, 60)}.png`;
    if (task.result?.state === 'fail' && !page.isClosed())
      await page.screenshot({ path: join(root, 'test-results', picture) });
    page.off('pageerror', noteError);
    expect(errors).toEqual([]);
  });
}

/** Alerts from before the first list raise no notice, so a test must not make any sooner. */
export async function reachList(page, step) {
  await Promise.all([page.waitForResponse(/\/machines\?/), step()]);
  await expect(page.getByRole('heading', { name: 'Machines', exact: true })).toBeVisible();
}

/** What a test does with the app on one phone. */
export function phoneOn(page) {
  const button = name => page.getByRole('button', { name, exact: typeof name === 'string' });
  const card = name => page.getByTestId('machine-card').filter({ has: page.getByText(name, { exact: true }) });
  return {
    page,
    button,
    card,
    field: label => page.getByRole('textbox', { name: label, exact: true }),
    text: text => page.getByText(text).filter({ visible: true }).first(),
    power: name => page.getByRole('switch', { name: `${name} power`, exact: true }),
    toast: page.getByTestId('toast'),
    summary: page.getByTestId('summary'),
    result: page.getByTestId('group-result'),
    sheet: page.getByRole('dialog'),
    heard: () => page.getByRole('log', { includeHidden: true }).locator('p').allTextContents(),
    // A sheet or a screen may still be loading, over a button of the same name.
    tap: name => button(name).and(page.locator(':not([inert] *)')).last().click(),
    doubleTap,
    open: name => card(name).getByText(name, { exact: true }).click(),
    async fill(fields) {
      for (const [label, value] of Object.entries(fields))
        await page.getByLabel(label, { exact: true }).and(page.locator('input')).filter({ visible: true }).fill(value);
    },
    async signIn({ email, password = PASSWORD }) {
      await this.fill({ 'E-mail': email, 'Password': password });
      await reachList(page, () => this.tap('Sign in'));
    },
  };
}

/** A fresh stand-in with the built web app, for one test. */
export async function standIn({ start, port = '0' } = {}) {
  const clock = new SkippingClock(start);
  const settings = readSettings({ PORT: port, MQTT_PORT: '0', LOG_LEVEL: 'silent' });
  const webRoot = join(root, 'dist/web');
  const { url, close } = await startStandIn(settings, { memory: true, lan: false, webRoot, clock });
  onTestFinished(close);
  const sim = httpClient(`${url}/sim`);

  const handleOf = ({ serial, machineId }) => ({
    serial,
    id: machineId,
    set: conditions => sim.patch(`/machines/${serial}`, conditions),
    do: (action, body = {}) => sim.post(`/machines/${serial}/${action}`, body),
    state: async () => (await sim.get(`/machines/${serial}`)).body,
  });

  return {
    url,
    clock,
    sim,
    close,
    signUp: email => signUp(url, email),
    /** Without an owner, they are in pairing mode. */
    async addMachines(owner, machines) {
      const { body } = await sim.post('/machines', { owner: owner?.email, ...machines });
      return body.machines.map(handleOf);
    },
    async demoMachines() {
      const { body } = await sim.get('/machines');
      return Object.fromEntries(body.machines.map(machine => [machine.name, handleOf(machine)]));
    },

    async phone(account, options = {}) {
      const page = await newPage(options);
      onTestFinished(() => page.context().close());
      watchInThisTest(page);
      await page.goto(url);
      const phone = phoneOn(page);
      if (account)
        await phone.signIn(account);
      return phone;
    },
  };
}
