import { httpClient, PASSWORD } from '../../apps/server/src/testing/http-client';
import { freePort } from '../../apps/server/src/testing/scratch';
import { newPage, phoneOn, reachList, standIn } from '../browser/harness';

/** Runs in the page. */
function keepOnly(session) {
  localStorage.clear();
  if (session)
    localStorage.setItem('account\\session', JSON.stringify(session));
}

/**
 * One page for many trials, each with a new server and empty storage. The address stays the same, so Chromium keeps
 * the app's compiled code, and the app opens signed in. That takes a third of the CPU that a new phone takes.
 */
export async function reusablePhone(options) {
  const [page, port] = [await newPage(options), await freePort()];
  let stand;

  // This reaches the app's storage, and comes with the app's headers, so Chromium keeps the page's process.
  const quitApp = () => page.goto(`${stand.url}/favicon.ico`);

  async function openApp(account) {
    const { url } = stand;
    const login = account && { email: account.email, password: account.password ?? PASSWORD };
    const session = login && { ...(await httpClient(url).post('/auth/login', login)).body, server: url };
    await page.evaluate(keepOnly, session);
    await (session ? reachList(page, () => page.goto(url)) : page.goto(url));
    return phoneOn(page);
  }

  return {
    page,
    /** Gives a new stand-in, whose `phone` is this one. */
    async startOver() {
      page.removeAllListeners('request');
      await stand?.close();
      stand = await standIn({ port });
      await quitApp();
      return { ...stand, phone: openApp };
    },
  };
}
