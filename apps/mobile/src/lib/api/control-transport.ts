import type { AxiosRequestConfig } from 'axios';
import type { Answer, Transport } from '@/stores/machines/transport';
import { MINUTE, SECOND } from '@scent/core';
import { noAnswer, request } from './client';

const LONGEST_PAUSE_MS = 5 * MINUTE;

export function controlTransport(account: { server: string; token: string }): Transport {
  async function send<Body>(config: AxiosRequestConfig): Promise<Answer<Body>> {
    const { status, data, headers } = await request<Body>(config, account);
    // axios hands over a body that was cut short as text.
    if (status === 200 && typeof data !== 'object')
      throw noAnswer();
    return {
      status,
      body: status === 200 ? data : undefined,
      serverTime: Number(headers['server-time']) || undefined,
      etag: headers.etag as string | undefined,
      retryAfterMs: Math.min(Number(headers['retry-after']) * SECOND, LONGEST_PAUSE_MS) || undefined,
    };
  }

  return {
    ping: signal => send({ url: '/health', signal }),
    send: (data, signal) => send({ method: 'POST', url: '/commands', data, signal }),
    poll: ({ etag, waitSec }, signal) => send({ url: '/machines?only=changes', headers: { 'If-None-Match': etag, 'Prefer': `wait=${waitSec}` }, signal }),
  };
}
