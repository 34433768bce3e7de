import type { SettingType } from '@scent/core';
import type { MachineEntry } from '../../apps/mobile/src/stores/machines/machine-entry';
import type { Verdict } from '../../apps/mobile/src/stores/machines/verdict';
import type { SimMachine } from '../sim-machine';
import type { SimPhone } from '../sim-phone';
import type { Evidence, Showing, Tap } from './evidence';
import { isSameState } from '../sim-machine';
import { TYPES } from './evidence';

type Said = Pick<Showing, 'setting' | 'tap'> & { verdict: Verdict };

/** Follows all that one phone shows. It checks promise 6, and notes each verdict for promise 11. */
export class ScreenWatch {
  private readonly reached = new Map<SimMachine, number>();
  private readonly showing = new Map<string, Showing>();

  constructor(private readonly evidence: Evidence, private readonly phone: SimPhone) {}

  /** Call it on each change of the phone's state, and when the app leaves or returns. */
  look(): void {
    for (const machine of this.evidence.world.machines) {
      const entry = this.phone.entry(machine);
      if (entry)
        this.checkForward(machine, entry);
      for (const type of TYPES) {
        const shown = this.phone.inFront ? entry : undefined;
        const mark = shown?.missed[type];
        this.note(machine, `own ${type}`, shown && this.ownVerdict(machine, shown, type));
        this.note(machine, `mark ${type}`, mark?.at ? { ...mark, tap: undefined } : undefined);
      }
    }
  }

  private tapOn(machine: SimMachine, id: string | undefined): Tap | undefined {
    return this.evidence.taps.findLast(tap => tap.id === id && tap.machine === machine);
  }

  private ownVerdict(machine: SimMachine, { attempts, verdicts }: MachineEntry, type: SettingType): Said | undefined {
    const [tap, verdict] = [this.tapOn(machine, attempts[type]?.tap.id), verdicts[type]];
    return tap && verdict && { setting: attempts[type]!.setting, verdict, tap };
  }

  private note(machine: SimMachine, place: string, said: Said | undefined): void {
    const { phone, evidence } = this;
    const now = evidence.world.clock.now();
    const key = `${machine.id} ${place}`;
    const before = this.showing.get(key);
    const lagMs = Math.max(0, evidence.world.server.now() - phone.control.now());
    if (before)
      Object.assign(before, { until: now, lagMs: Math.max(before.lagMs, lagMs) });
    const latestOrder = said && (phone.entry(machine)?.confirmed.latest[said.setting.type]?.order ?? 0);
    const unchanged = said?.tap === before?.tap && latestOrder === before?.latestOrder
      && said?.verdict.kind === before?.verdict.kind && said?.verdict.reason === before?.verdict.reason;
    if (unchanged)
      return;
    this.showing.delete(key);
    if (said) {
      const showing = { ...said, phone, machine, latestOrder: latestOrder ?? 0, from: now, until: now, lagMs };
      this.showing.set(key, showing);
      evidence.showings.push(showing);
    }
  }

  /** What a phone has confirmed must walk forward through the states that the machine was really in. */
  private checkForward(machine: SimMachine, { confirmed }: MachineEntry): void {
    const from = this.reached.get(machine) ?? 0;
    const index = machine.timeline.findIndex((state, at) => at >= from && isSameState(state, confirmed));
    this.evidence.expect(6, index >= 0, 'a phone went back to an earlier state');
    this.reached.set(machine, Math.max(index, from));
  }
}
