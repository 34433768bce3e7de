import { Platform } from 'react-native';
import { z } from 'zod';
import { t } from './i18n';

const LOCAL_NAME = /^(?:localhost|.+\.local|\[::1\])$/;
const PRIVATE_IP = /^(?:127\.\d+|10\.\d+|192\.168|172\.(?:1[6-9]|2\d|3[01]))\.\d+\.\d+$/;

/** The web build is served by its server, which a proxy may put under a path. A phone build is given one, or asks. */
export const DEFAULT_SERVER: string = Platform.OS === 'web'
  ? new URL('.', window.location.href).href.replace(/\/$/, '')
  : process.env.EXPO_PUBLIC_SERVER_URL ?? '';

function parseAddress(address: string): URL | undefined {
  try {
    const url = new URL(address);
    return /^https?:$/.test(url.protocol) && !url.username ? url : undefined;
  }
  catch {
    return undefined;
  }
}

/** A password must not cross the internet in clear, so plain http is only for the local network. */
function isSafe({ protocol, hostname }: URL): boolean {
  return protocol === 'https:' || LOCAL_NAME.test(hostname) || PRIVATE_IP.test(hostname);
}

/** What a typed address can mean, in the order to try: without a scheme, TLS comes first. */
export const serverAddressSchema = z.string().trim().transform((typed, context) => {
  const spellings = typed.includes('://') ? [typed] : [`https://${typed}`, `http://${typed}`];
  const urls = spellings.flatMap(spelling => parseAddress(spelling) ?? []);
  const addresses = urls.filter(isSafe).map(url => url.origin + url.pathname.replace(/\/+$/, ''));
  if (addresses.length === 0)
    context.addIssue({ code: 'custom', message: t(urls.length > 0 ? 'server.insecure' : 'server.invalid') });
  return addresses;
});
