import type { Power, Setting, SettingType } from '@scent/core';
import type { SimMachine } from '../sim-machine';
import type { Ask, Findings, Tap } from './evidence';
import { asOf, COMMAND_LIFETIME_MS, currentSetting, DAY, HOUR, sameSetting } from '@scent/core';
import { OFF } from '../cases';
import { LONGEST_DELAY_MS } from '../steps';
import { asksOf, has, mayHaveChangedUnasked, statesDuring, switchOffMayFall, tapOf, whenHeard } from './evidence';

// The referee's own record of what was wanted of a machine at each moment. It comes from the gestures, the orders
// and the reports, and never from the product's `before` or `joins`. Where messages crossed, it allows either value.

const ORDER_LASTS_MS: Record<Power, number> = { off: 7 * DAY, on: 12 * HOUR };
/** A report that arrives this long after an ask was made when the machine could no longer carry it out. */
const BEYOND_DOUBT_MS = COMMAND_LIFETIME_MS + LONGEST_DELAY_MS + 1;

/** `sure` is false once something may have ended it. `since` is when it was last known to stand. */
type Order = { setting: Setting; userId: string; givenAt: number; until: number; since: number; sure: boolean };

/** A tap that the server took up. */
export type Want = Ask & {
  tap: Tap;
  /** The values that may have been wanted just before it. */
  befores: Setting[];
  orderBefore: Order | undefined;
  /** The order that stood once it was taken up. */
  orderAfter: Order | undefined;
};

export class Wanted {
  readonly wants: Want[] = [];

  constructor(private readonly findings: Findings, readonly machine: SimMachine, readonly type: SettingType) {
    for (const ask of asksOf(findings, machine, type)) {
      const tap = tapOf(findings, ask);
      if (!tap)
        continue;
      const orderBefore = this.orderAt(ask.createdAt, { byAsk: true });
      const befores = this.valuesBefore(ask, orderBefore).map(setting => asOf(setting, ask.serverAt));
      const orders = [orderBefore, this.restoredBy(tap, ask)];
      const order = orders.find(each => each && sameSetting(each.setting, ask.setting));
      this.wants.push({ ...ask, tap, befores, orderBefore, orderAfter: order && { ...order, since: ask.createdAt } });
    }
  }

  /** The first that this machine got of what a Put back is for. */
  firstOf({ gesture, entry }: NonNullable<Tap['putsBack']>): Want | undefined {
    return this.wants.find(want => (
      entry ? want.actionId === entry && !want.joined : (want.tap.repeats ?? want.tap.id) === gesture
    ));
  }

  /** The order that may stand at this time. One given at the very moment of an ask came after that. */
  orderAt(at: number, { byAsk = false } = {}): Order | undefined {
    const last = this.wants.findLast(({ createdAt }) => createdAt <= at);
    const given = this.findings.orders.filter(order => (
      this.type === 'power' && order.machine === this.machine
      && order.at >= (last?.createdAt ?? 0) && (byAsk ? order.at < at : order.at <= at)
    ));
    let order = last?.orderAfter;
    for (const { power, userId, at: givenAt } of given) {
      const standing = order && this.stillStands(order, givenAt);
      const setting: Setting = { type: 'power', payload: { power } };
      const isKept = standing?.sure && (userId !== 'owner' || standing.userId === userId);
      const until = givenAt + ORDER_LASTS_MS[power];
      // If an earlier one may have stood, its giver and its end may still count.
      order = isKept ? standing : { setting, userId, givenAt, until, since: givenAt, sure: standing?.sure ?? true };
    }
    return order && this.stillStands(order, at);
  }

  private stillStands(order: Order, at: number): Order | undefined {
    const { findings, machine } = this;
    const { setting, userId, since } = order;
    const lostAccess = userId !== 'owner' && findings.revokedAt < at;
    const isOn = !sameSetting(setting, OFF);
    const heldBack = isOn && asksOf(findings, machine, 'timer').some(({ setting: asked, createdAt }) => (
      createdAt > order.givenAt && createdAt < at && asked.type === 'timer'
      && (asked.payload.timer?.kind === 'pause' || asked.payload.timer?.kind === 'off')
    ));
    const tookEffect = this.tookEffect(setting, { since, at });
    if (at > order.until + findings.steppedMs || lostAccess || heldBack || tookEffect === true)
      return undefined;
    const mayHaveEnded = tookEffect === undefined || at >= order.until - findings.steppedMs
      || (userId !== 'owner' && findings.revokedAt === at)
      || (isOn && (switchOffMayFall(findings, machine, { from: order.givenAt, until: at }) || this.timerAskedAt(at)));
    return { ...order, sure: order.sure && !mayHaveEnded };
  }

  private timerAskedAt(at: number): boolean {
    return asksOf(this.findings, this.machine, 'timer').some(({ createdAt }) => createdAt === at);
  }

  /** Whether the server has heard the machine at this value. Undefined if that report left room for doubt. */
  private tookEffect(setting: Setting, { since, at }: { since: number; at: number }): boolean | undefined {
    const heard = this.machine.reported.filter(report => report.at >= since && report.at <= at && has(report, setting));
    if (heard.some(report => report.at > since + BEYOND_DOUBT_MS && report.at < at))
      return true;
    // A report of another value still tells by its `seq` what was carried out before.
    const wasTaken = this.machine.carriedOut.some(({ command, at: takenAt }) => (
      since <= takenAt && sameSetting(setting, command as Setting) && whenHeard(this.machine, takenAt) <= at
    ));
    return heard.length > 0 || wasTaken ? undefined : false;
  }

  private restoredBy({ putsBack }: Tap, { createdAt }: Ask): Order | undefined {
    const order = putsBack && this.firstOf(putsBack)?.orderBefore;
    return order && this.stillStands({ ...order, since: createdAt }, createdAt);
  }

  /** The value of an open ask, an order or a missed Off, and otherwise the last reported. */
  private valuesBefore({ createdAt: at }: Ask, order: Order | undefined): Setting[] {
    const { findings, machine, type } = this;
    const last = this.wants.at(-1);
    const reported = statesDuring(machine.reported, at, at).map(state => currentSetting({ ...state, slots: [] }, type));
    const since = last?.createdAt ?? 0;
    if (type === 'power' && switchOffMayFall(findings, machine, { from: since, until: at }))
      return [OFF, ...reported, ...last ? [last.setting] : []];
    if (last?.reason === 'superseded')
      return mayHaveChangedUnasked(findings, last, at) ? [last.setting, ...reported] : [last.setting];
    if (order)
      return order.sure ? [order.setting] : [order.setting, ...reported];
    if (!last || !sameSetting(last.setting, OFF) || last.state === 'acked')
      return reported;

    const dismissedAt = findings.dismissals.find(each => each.machine === machine && each.order === last.order)?.at;
    const tookEffect = this.tookEffect(OFF, { since, at });
    if (tookEffect || (dismissedAt ?? Infinity) < at)
      return reported;
    const isSure = tookEffect === false && dismissedAt !== at && last.reason !== 'access_expired';
    return isSure ? [OFF] : [OFF, ...reported];
  }
}
