import { randomUUID } from 'node:crypto';

export const PASSWORD = 'correct horse battery';

/** Calls the API as curl would. */
export function httpClient(url, token) {
  const call = method => async (path, body, headers = {}) => {
    const response = await fetch(url + path, {
      method,
      headers: {
        ...token && { Authorization: `Bearer ${token}` },
        ...body !== undefined && { 'Content-Type': 'application/json' },
        ...headers,
      },
      body: typeof body === 'string' ? body : JSON.stringify(body),
    });
    const text = await response.text();
    const isJson = response.headers.get('content-type')?.includes('json') && text;
    return { status: response.status, headers: response.headers, text, body: isJson ? JSON.parse(text) : undefined };
  };
  const get = (path, headers) => call('GET')(path, undefined, headers);
  return { url, token, call, get, post: call('POST'), put: call('PUT'), patch: call('PATCH'), delete: call('DELETE') };
}

export async function signUp(url, email = `${randomUUID()}@example.com`) {
  const { body } = await httpClient(url).post('/auth/register', { email, password: PASSWORD });
  return { ...httpClient(url, body.token), ...body.user };
}

export async function signIn(url, { email, password = PASSWORD }) {
  return httpClient(url, (await httpClient(url).post('/auth/login', { email, password })).body.token);
}

export const WAIT = { Prefer: 'wait=12' };

/** The headers that hold a poll until the list differs from this answer. */
export function heldAfter({ headers }, waitSec) {
  return { 'If-None-Match': headers.get('ETag'), 'Prefer': `wait=${waitSec}` };
}

export function power(value, extra = {}) {
  return { id: randomUUID(), type: 'power', payload: { power: value }, ...extra };
}
