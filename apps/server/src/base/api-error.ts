import type { ErrorBody } from '@scent/core';

const REFUSALS = {
  invalid: [400, 'The request is not valid'],
  unauthorized: [401, 'Sign in again'],
  wrong_credentials: [401, 'Wrong e-mail or password'],
  wrong_password: [400, 'Wrong password'],
  wrong_code: [400, 'That code is wrong or has expired'],
  forbidden: [403, 'Only the owner can do this'],
  access_expired: [403, 'Access expired'],
  not_found: [404, 'Not found'],
  email_taken: [409, 'There is already an account with this e-mail address'],
  owned_by_other: [409, 'Machine belongs to another account'],
  not_joined: [409, 'The machine has not joined yet'],
  grant_overlaps: [409, 'This guest already has access for part of that time'],
  declined: [409, 'This guest has left your machines, and takes no new access from you'],
  limit_reached: [409, 'A limit has been reached'],
  no_missed_off: [409, 'This machine has not missed an Off'],
  no_missed_on: [409, 'This machine has not missed an On'],
  offline: [409, 'Machine is offline'],
  oil_empty: [409, 'The oil is empty. Refill it and reset the oil level'],
  expired: [409, 'The command arrived too late'],
  ended: [409, 'This timer has ended already'],
  unsupported: [409, 'This machine\'s firmware has no timers'],
  outdated: [409, 'Someone else has changed this since you read it'],
  id_reused: [409, 'This id belongs to another command'],
  rate_limited: [429, 'Too many requests. Try again later'],
  mail_failed: [503, 'Mail can\'t be sent right now. Try again later, or tell whoever runs this server'],
  unavailable: [503, 'The server can\'t do this now. Try again'],
} as const;

export type RefusalCode = keyof typeof REFUSALS;

/** A refusal that the caller is told about. Whoever throws one has changed nothing. */
export class ApiError extends Error {
  readonly statusCode: number;
  readonly body: ErrorBody;

  constructor(code: RefusalCode, { message, field }: { message?: string; field?: string } = {}) {
    super(message ?? REFUSALS[code][1]);
    this.statusCode = REFUSALS[code][0];
    this.body = { code, message: this.message, field };
  }
}

export function invalid(field: string, problem: string): ApiError {
  return new ApiError('invalid', { field, message: `${field}: ${problem}` });
}
