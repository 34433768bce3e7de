import type { Clock } from '@scent/core';
import type { SimMachine } from '../sim-machine';
import type { SimPhone } from '../sim-phone';

type Party = SimPhone | SimMachine;

export type Trouble = {
  party: Party;
  /** What is wrong: one of its lanes, its whole link, its supply, or something that ends by itself. */
  with: 'up' | 'down' | 'network' | 'power' | 'outage';
  from: number;
  until: number;
  longestDelay: number;
};

const RECONNECTED_MS = 50;

/** When each phone and machine could not be counted on. */
export class Troubles {
  readonly all: Trouble[] = [];

  constructor(private readonly clock: Clock) {}

  onLane(party: Party, direction: 'up' | 'down', fates: number[][]): void {
    this.start(party, direction).longestDelay = Math.max(0, ...fates.flat());
  }

  clearLanes(): void {
    for (const trouble of this.all.filter(isOnLane))
      trouble.until = Math.min(trouble.until, this.clock.now());
  }

  /** It lasts until `end`. */
  lasting(party: Party, what: 'network' | 'power'): void {
    this.start(party, what);
  }

  end(party: Party, what: Trouble['with']): void {
    for (const trouble of this.all.filter(each => each.party === party && each.with === what))
      trouble.until = Math.min(trouble.until, this.clock.now() + RECONNECTED_MS);
  }

  async during(parties: Party[], outage: () => unknown): Promise<void> {
    parties.forEach(party => this.start(party, 'outage'));
    await outage();
    parties.forEach(party => this.end(party, 'outage'));
  }

  private start(party: Party, what: Trouble['with']): Trouble {
    const trouble = { party, with: what, from: this.clock.now(), until: Infinity, longestDelay: 0 };
    this.all.push(trouble);
    return trouble;
  }
}

export function isOnLane(trouble: Trouble): boolean {
  return trouble.with === 'up' || trouble.with === 'down';
}
