import type { AxiosRequestConfig } from 'axios';
import type { Answer, CallOptions, Transport } from './transport';
import { MINUTE, SECOND } from '@scent/core';
import { noAnswer, request } from '@/lib/api/client';

const LONGEST_PAUSE_MS = 5 * MINUTE;

/** The control logic times its own calls, so that a long answer that is still arriving is not cut off. */
function timedByCaller({ signal, waitSec, onProgress }: CallOptions, headers = {}): AxiosRequestConfig {
  return {
    signal,
    timeout: 0,
    onDownloadProgress: onProgress,
    headers: { ...headers, Prefer: waitSec ? `wait=${waitSec}` : undefined },
  };
}

export function httpTransport(account: { server: string; token: string }): Transport {
  async function call<Body>(config: AxiosRequestConfig): Promise<Answer<Body>> {
    const { status, data, headers } = await request<Body>(config, account);
    // axios hands over a body that was cut short as text.
    if (status === 200 && typeof data !== 'object')
      throw noAnswer();
    return {
      status,
      body: status === 200 ? data : undefined,
      serverTime: Number(headers['server-time']) || undefined,
      serverClock: headers['server-clock'] as string | undefined,
      etag: headers.etag as string | undefined,
      retryAfterMs: Math.min(Number(headers['retry-after']) * SECOND, LONGEST_PAUSE_MS) || undefined,
    };
  }

  return {
    ping: options => call({ url: '/health', ...timedByCaller(options) }),
    poll: ({ etag }, options) => call({
      url: '/machines?only=fields',
      ...timedByCaller(options, { 'If-None-Match': etag }),
    }),
    send: (data, options) => call({
      method: 'POST',
      url: 'action' in data ? '/actions/put-back' : '/actions',
      data,
      ...timedByCaller(options),
    }),
    lookUp: ({ id }, options) => call({ url: `/actions/${id}`, ...timedByCaller(options) }),
    dismiss: ({ machineId, type, at }) => call({
      method: 'DELETE',
      url: `/machines/${machineId}/missed/${type}`,
      params: { at },
    }),
  };
}
