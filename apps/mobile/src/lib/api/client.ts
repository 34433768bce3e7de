import type { ErrorBody } from '@scent/core';
import type { AxiosRequestConfig, AxiosResponse } from 'axios';
import { SECOND } from '@scent/core';
import axios from 'axios';
import { create } from 'zustand';
import { t } from '@/lib/i18n';
import { LinkPace } from './link-pace';

/** What the server may take for a call's work, beyond the link's share. */
const WORK_MS = 11 * SECOND;

/** The list's polls time the link, for all calls. */
export const linkPace = new LinkPace();

/** A call that failed, in words for the user. */
export class ApiProblem extends Error {
  readonly code: string;
  readonly field?: string;

  constructor({ code, message, field }: ErrorBody) {
    // The message goes beside its field, so it needn't name it again.
    super(field && message.startsWith(`${field}: `) ? message.slice(field.length + 2) : message);
    this.code = code;
    this.field = field;
  }
}

export const noAnswer = (): ApiProblem => new ApiProblem({ code: 'network', message: t('common.unreachable') });

/** Whether the last call met a proxy that wants a password. Our token takes the header in which that would go. */
export const useProxyWantsPassword = create(() => false);

type Account = { server: string; token?: string };
type Caller = { account: () => Account; onTokenRefused: (token: string) => void };

let caller: Caller;

/** The session store says here, once, whom `call` speaks for. */
export function callAs(given: Caller): void {
  caller = given;
}

/** Resolves with any answer of our own server's. A proxy's or a Wi-Fi portal's is no answer. */
export async function request<Body>(config: AxiosRequestConfig, account: Account): Promise<AxiosResponse<Body>> {
  const { server, token } = account;
  const response = await axios.request<Body>({
    baseURL: server,
    timeout: WORK_MS + linkPace.patienceMs,
    validateStatus: null,
    // In a browser, axios would wait for a cookie that we never set, and so send a tap only after drawing it.
    withXSRFToken: false,
    ...config,
    headers: { ...config.headers, ...(token && { Authorization: `Bearer ${token}` }) },
  }).catch(() => undefined);
  const proxyStatus = response?.headers['server-time'] ? undefined : response?.status;
  useProxyWantsPassword.setState(proxyStatus === 401);
  if (proxyStatus === 401)
    throw new ApiProblem({ code: 'proxy_password', message: t('server.proxyPassword') });
  // A proxy may limit the rate, or answer "not modified", on the server's behalf.
  if (!response || (proxyStatus && proxyStatus !== 429 && proxyStatus !== 304))
    throw noAnswer();
  return response;
}

/** A call as the signed-in user. It throws an ApiProblem unless it succeeds. */
export async function call<Body>(method: string, url: string, config: AxiosRequestConfig = {}): Promise<Body> {
  const account = caller.account();
  const { status, data } = await request<Body>({ method, url, ...config }, account);
  if (status < 300)
    return data;
  const refusal = data as Partial<ErrorBody> | undefined;
  if (refusal?.code === 'unauthorized' && account.token)
    caller.onTokenRefused(account.token);
  throw refusal?.code && refusal.message ? new ApiProblem(refusal as ErrorBody) : noAnswer();
}
