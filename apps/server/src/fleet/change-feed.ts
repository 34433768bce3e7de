import type { Clock } from '@scent/core';
import type { ClockWatch } from '../base/clock-watch';
import type { UserOutcome } from '../machine/change';

/** What a commit changed: whose lists, and which commands' states. */
export type WakeUp = { userIds: string[]; outcomes: UserOutcome[] };

export type Watch = {
  /** Hears about this user from now on. */
  follow: (userId: string) => void;
  /** Resolves on a wake-up, at once if one came since the last call, or else at the given time. */
  next: (until: number) => Promise<void>;
  /** True once the caller has gone, the clock has stepped or the server is stopping. */
  ended: () => boolean;
  close: () => void;
};

type Watcher = (wakeUp: WakeUp) => void;
type WatchOptions = { signal?: AbortSignal; onOutcome?: (outcome: UserOutcome) => void };

/**
 * Wakes held requests. A wake-up is only a hint to look again: the database has the truth, so one
 * that is lost between servers delays an answer and never falsifies it.
 */
export class ChangeFeed {
  private readonly watchers = new Map<string, Set<Watcher>>();
  private stopping = false;

  /** Set in a cluster, to carry this server's wake-ups to the others. */
  relay?: (wakeUp: WakeUp) => void;

  constructor(private readonly clock: Clock, private readonly clockWatch: ClockWatch) {}

  publish(wakeUp: WakeUp): void {
    this.hear(wakeUp);
    this.relay?.(wakeUp);
  }

  nudge(userId: string): void {
    this.publish({ userIds: [userId], outcomes: [] });
  }

  hear(wakeUp: WakeUp): void {
    const watchers = new Set(wakeUp.userIds.flatMap(userId => [...this.watchers.get(userId) ?? []]));
    watchers.forEach(watcher => watcher(wakeUp));
  }

  wakeAll(): void {
    this.hear({ userIds: [...this.watchers.keys()], outcomes: [] });
  }

  stop(): void {
    this.stopping = true;
    this.wakeAll();
  }

  watch({ signal, onOutcome }: WatchOptions): Watch {
    const followed = new Set<string>();
    let unheard = false;
    let wake: (() => void) | undefined;
    const ring = () => {
      unheard = true;
      wake?.();
    };
    const watcher: Watcher = ({ outcomes }) => {
      if (onOutcome)
        outcomes.forEach(onOutcome);
      ring();
    };
    const { setting } = this.clockWatch.read();
    const ended = () => this.stopping || this.clockWatch.read().setting !== setting || Boolean(signal?.aborted);
    signal?.addEventListener('abort', ring);

    return {
      ended,
      follow: (userId) => {
        followed.add(userId);
        this.watchers.set(userId, (this.watchers.get(userId) ?? new Set<Watcher>()).add(watcher));
      },
      next: async (until) => {
        if (!unheard && !ended()) {
          const cancel = this.clock.after(until - this.clock.now(), ring);
          await new Promise<void>((resolve) => {
            wake = resolve;
          });
          cancel();
        }
        unheard = false;
      },
      close: () => {
        signal?.removeEventListener('abort', ring);
        for (const userId of followed) {
          const watchers = this.watchers.get(userId);
          watchers?.delete(watcher);
          if (watchers?.size === 0)
            this.watchers.delete(userId);
        }
      },
    };
  }
}
