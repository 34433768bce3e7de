import { Platform } from 'react-native';
import { z } from 'zod';
import { t } from './i18n';

const LOCAL_HOST = /^(?:localhost|.+\.local|\[::1\]|(?:127\.\d+|10\.\d+|192\.168|172\.(?:1[6-9]|2\d|3[01]))\.\d+\.\d+)$/;

/** The web build is served by its server, which a proxy may put under a path. A phone build is given one, or asks. */
export const DEFAULT_SERVER: string = Platform.OS === 'web'
  ? new URL('.', window.location.href).href.replace(/\/$/, '')
  : process.env.EXPO_PUBLIC_SERVER_URL ?? '';

function parseAddress(typed: string): URL | undefined {
  try {
    const hasScheme = typed.includes('://');
    const url = new URL(hasScheme ? typed : `https://${typed}`);
    if (!hasScheme && LOCAL_HOST.test(url.hostname))
      return new URL(`http://${typed}`);
    return /^https?:$/.test(url.protocol) && !url.username ? url : undefined;
  }
  catch {
    return undefined;
  }
}

/** A password must not cross the internet in clear, so plain http is only for the local network. */
export const serverAddressSchema = z.string().trim().transform((typed, context) => {
  const url = parseAddress(typed);
  if (url && (url.protocol === 'https:' || LOCAL_HOST.test(url.hostname)))
    return url.origin + url.pathname.replace(/\/+$/, '');
  context.addIssue({ code: 'custom', message: t(url ? 'server.insecure' : 'server.invalid') });
  return z.NEVER;
});
