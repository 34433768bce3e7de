import type { ActivityDetail, ActivityEntry } from '@scent/core';
import type { Findings } from './evidence';
import type { Want, Wanted } from './wanted';
import { asOf, asSetting, sameSetting } from '@scent/core';
import { activityDetail, listActivity } from '../../apps/server/src/control/activity';
import { OWNER } from '../world';
import { mayHaveChangedUnasked } from './evidence';

// One gesture is one action, whose time, author and "before" never change.

const ENTRIES_PER_PAGE = 100;

/** The first try of the action that a machine's ask belongs to. */
function founderOf({ wants }: Wanted, want: Want): Want {
  return wants.slice(0, wants.indexOf(want) + 1).findLast(({ joined }) => !joined) ?? want;
}

function checkJoining(findings: Findings, wanted: Wanted, want: Want): void {
  const { tap, joined, setting, createdAt } = want;
  const last = wanted.wants[wanted.wants.indexOf(want) - 1];
  const founder = last && founderOf(wanted, last).tap;
  const isOfMark = last !== undefined && tap.retriesOrder === last.order;
  const isSameValue = last !== undefined && sameSetting(last.setting, setting);
  const mustJoin = isSameValue && (isOfMark || (tap.repeats !== undefined && founder?.id === tap.repeats));
  const mayJoin = isSameValue && (tap.repeats !== undefined || tap.retriesOrder !== undefined);
  // A switch-off that is missed becomes an Off of the server's, which a Retry may join as well.
  const disturbed = mayHaveChangedUnasked(findings, last ?? { ...want, createdAt: 0 }, createdAt);
  const mayJoinServers = disturbed && tap.retriesOrder !== undefined;
  findings.expect(13, !joined || mayJoin || mayJoinServers, 'a new gesture joined an earlier action');
  findings.expect(13, joined || !mustJoin || disturbed, 'a Retry or a double tap became an action of its own');
}

function wasWantedBefore({ type, befores }: Want, before: object | null, serverNow = -Infinity): boolean {
  const stated = before && asOf(asSetting(type, before), serverNow);
  return befores.some(value => stated && sameSetting(asOf(value, serverNow), stated));
}

function checkBefore({ expect }: Findings, want: Want): void {
  const before = JSON.parse(want.before ?? 'null') as object | null;
  expect(13, want.joined || wasWantedBefore(want, before), 'an action\'s "before" is not what was wanted before it');
}

function checkEntry({ expect, skews }: Findings, founders: Want[], entry: ActivityEntry | undefined): void {
  const { tap, createdAt } = founders[0]!;
  expect(13, entry?.count === founders.length, 'an action is missing from Activity, or has other machines');
  const at = Date.parse(entry?.at ?? '');
  const isOnTime = skews.some(({ skewMs }) => tap.at <= at - skewMs && at - skewMs <= createdAt);
  expect(13, !entry || (isOnTime && entry.by === tap.phone.caller.id), 'an entry\'s time or author has changed');
}

function checkDetail(findings: Findings, founders: Want[], detail: ActivityDetail): void {
  const { entry } = detail;
  const { world, expect, detailsSeen } = findings;
  const now = world.server.now();
  for (const founder of founders) {
    const beforeIn = (seen: ActivityDetail) => seen.machines.find(part => part.machineId === founder.machineId)?.before;
    const before = beforeIn(detail) ?? null;
    const earlier = detailsSeen.filter(seen => seen.entry.id === entry.id);
    // A timer that has ended is given as none.
    const isKept = founder.type === 'timer' || earlier.every(seen => (
      JSON.stringify(beforeIn(seen) ?? before) === JSON.stringify(before)
    ));
    expect(13, isKept && wasWantedBefore(founder, before, now), 'an entry\'s "before" has changed');
    expect(13, earlier.every(seen => seen.entry.at === entry.at), 'an entry\'s time or author has changed');
  }
}

export async function checkActions(findings: Findings, wanteds: Wanted[]): Promise<Record<string, number>> {
  const { world, detailsSeen, orders } = findings;
  const foundersOf = new Map<string, Want[]>();
  // Those that something has happened to since. The others' "before" is checked as it is stored.
  const revisited = new Set(detailsSeen.map(({ entry }) => entry.id));
  for (const wanted of wanteds) {
    for (const want of wanted.wants) {
      checkJoining(findings, wanted, want);
      checkBefore(findings, want);
      if (!want.joined)
        foundersOf.set(want.actionId, [...foundersOf.get(want.actionId) ?? [], want]);
      if (want.joined || (want.state === 'failed' && orders.some(({ machine }) => machine === wanted.machine)))
        revisited.add(founderOf(wanted, want).actionId);
    }
  }

  const { entries, next } = await world.run(context => listActivity(context, OWNER, { limit: ENTRIES_PER_PAGE }));
  const strays = entries.filter(({ id, source }) => source === 'user' && !foundersOf.has(id));
  findings.expect(13, strays.length === 0, 'Activity has an entry that no gesture made');
  for (const [id, founders] of foundersOf) {
    const entry = entries.find(each => each.id === id);
    if (entry || !next)
      checkEntry(findings, founders, entry);
    if (entry && revisited.has(id))
      checkDetail(findings, founders, await world.run(context => activityDetail(context, OWNER, id)));
  }
  return { joined: wanteds.flatMap(({ wants }) => wants).filter(({ joined }) => joined).length };
}
