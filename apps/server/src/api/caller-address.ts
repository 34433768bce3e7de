import type { FastifyRequest } from 'fastify';
import { isIPv6, SocketAddress } from 'node:net';
import { addressSet } from '../network';

/** Some proxies write `192.0.2.7:50001` or `[2001:db8::7]:50001` in X-Forwarded-For. */
function withoutPort(address: string): string {
  return /^(?:\[(.+)\]|([\d.]+))(?::\d+)?$/.exec(address)?.slice(1).join('') ?? address;
}

/** For Fastify's `trustProxy`, which asks this of each hop. */
export function proxyTest(trustedProxies: string[]): (address: string) => boolean {
  const isProxy = addressSet(trustedProxies);
  return address => isProxy(withoutPort(address));
}

/** One subscriber has a whole /64, so that counts as one address. */
function networkOf(ipv6: string): string {
  const { address } = new SocketAddress({ address: ipv6, family: 'ipv6' });
  if (address.includes('.'))
    return address.slice(address.lastIndexOf(':') + 1);
  const [front = [], back = []] = address.split('::').map(part => part.split(':').filter(Boolean));
  const zeros = Array.from<string>({ length: 8 - front.length - back.length }).fill('0');
  return [...front, ...zeros, ...back].slice(0, 4).join(':');
}

/** What a caller's requests are counted under, where no account stands for them. */
export function addressOf({ ip }: Pick<FastifyRequest, 'ip'>): string {
  const address = withoutPort(ip);
  return isIPv6(address) ? networkOf(address) : address;
}
