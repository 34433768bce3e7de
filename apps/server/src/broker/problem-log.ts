import type { Logger } from 'pino';
import { MINUTE } from '@scent/core';
import { LRUCache } from 'lru-cache';

/** docs/firmware.md lists these. */
const MESSAGES = {
  tls: 'A TLS handshake failed on the MQTT port',
  protocol: 'Refused a machine',
  user_name: 'Refused a machine',
  client_id: 'Refused a machine',
  claim: 'Refused a machine',
  server: 'A machine\'s message could not be handled',
  subscription: 'Refused a subscription',
  malformed: 'Ignored a malformed report',
  dropped_field: 'Ignored part of a report',
  seq: 'Ignored part of a report',
  deadlines: 'A machine keeps refusing commands as expired',
  dropped: 'Dropped a connection on the MQTT port',
};

export type MachineProblem = {
  problem: keyof typeof MESSAGES;
  reason: string;
  serial?: string;
  address?: string;
  /** With it, a problem is logged once for that connection. Without it, now and then. */
  link?: string;
};

const QUIET_MS = 10 * MINUTE;
// In that time. They bound the log whatever a machine, or a stranger who invents serials, may send.
const MAX_LINES_PER_MACHINE = 20;
const MAX_LINES_PER_PROBLEM = 200;
const MAX_REASON_LENGTH = 300;
const MAX_REMEMBERED = 25_000;

/** Says what is wrong with a machine, without letting one that never stops fill the disk. */
export class ProblemLog {
  private readonly said = new LRUCache<string, true>({ max: MAX_REMEMBERED });
  private readonly lines = new LRUCache<string, number>({ max: MAX_REMEMBERED, ttl: QUIET_MS, noUpdateTTL: true });

  constructor(private readonly log: Logger) {}

  note({ problem, serial, address, link, reason: fullReason }: MachineProblem): void {
    const reason = fullReason.slice(0, MAX_REASON_LENGTH);
    const key = [link ?? serial ?? address, problem, reason].join(' ');
    const [budget, maxLines] = link && serial ? [serial, MAX_LINES_PER_MACHINE] : [problem, MAX_LINES_PER_PROBLEM];
    const lines = this.lines.get(budget) ?? 0;
    if (this.said.has(key) || lines >= maxLines)
      return;
    this.said.set(key, true, { ttl: link ? 0 : QUIET_MS });
    this.lines.set(budget, lines + 1);
    this.log[problem === 'server' ? 'error' : 'warn']({ serial, address, problem, reason }, MESSAGES[problem]);
  }
}
