import { DAY, HOUR, isoTime, MINUTE, SECOND } from '@scent/core';
import { describe, expect, it } from 'vitest';
import { cancelOrder, giveOrder } from '../apps/server/src/control/misses';
import { revokeGrant } from '../apps/server/src/sharing/grants';
import { extendGuest } from '../apps/server/src/sharing/guests';
import { shareMachine } from '../apps/server/src/sharing/share';
import { level, markOn } from './cases';
import { createWorld, GUEST, OWNER } from './world';

/** A running machine that has missed an Off, and a guest who has it for an hour. */
async function ordered({ by = OWNER } = {}) {
  const { world, phone, machine } = await createWorld({ machines: [{ power: 'on', mlPerWorkSecAtLevel1: 0 }] });
  const as = caller => ({ caller, id: machine.id });
  const inAnHour = world.clock.now() + HOUR;
  const window = { startsAt: isoTime(world.clock.now()), endsAt: isoTime(inAnHour), canEditSchedule: false };
  const grant = await world.run(context => shareMachine(context, as(OWNER), { ...window, guestEmail: GUEST.email }));
  machine.disconnect();
  phone.switch(machine, 'off');
  await world.advance(11 * SECOND);
  await world.run(context => giveOrder(context, as(by), 'off'));
  await world.advance(100);

  async function powerOnReturn(awayMs = 0) {
    phone.leave({ asleep: false });
    await world.advance(awayMs);
    machine.reconnect();
    phone.comeBack();
    await world.advance(SECOND);
    return machine.flash.power;
  }
  return { world, phone, machine, as, grant, inAnHour, powerOnReturn };
}

describe('"Switch off when it\'s back"', () => {
  it('shows, outlasts a restart, switches off once, and raises no alert for the miss', async () => {
    const { world, phone, machine, powerOnReturn } = await ordered();
    expect(phone.entry(machine).confirmed.offWhenBack).toMatchObject({ canCancel: true });
    await world.restartServer();
    expect(await powerOnReturn(5 * MINUTE)).toBe('off');
    expect([phone.entry(machine).confirmed.offWhenBack, markOn(phone, machine)]).toEqual([null, undefined]);

    machine.pressButton();
    await world.advance(MINUTE);
    expect([machine.flash.power, await world.rows('alerts')]).toEqual(['on', []]);
  });

  it('overrides a button that was pressed while the machine was away', async () => {
    const { machine, powerOnReturn } = await ordered();
    machine.pressButton();
    machine.pressButton();
    expect(await powerOnReturn()).toBe('off');
  });

  it('keeps trying on a machine that ignores it, as the ending of the Off that it missed', async () => {
    const { world, machine, powerOnReturn } = await ordered();
    machine.hop.down.lose();
    expect(await powerOnReturn()).toBe('on');
    await world.advance(5 * MINUTE);
    machine.hop.down.clear();
    await world.advance(11 * SECOND);
    expect(machine.flash.power).toBe('off');
    expect(await world.rows('actions')).toMatchObject([{ source: 'user' }]);
    expect((await world.rows('commands')).at(-1)).toMatchObject({ result: 'done', orderedBy: OWNER.id });
  });

  it('goes on trying after a restart with the clock set back', async () => {
    const { world, machine, powerOnReturn } = await ordered();
    machine.hop.down.lose();
    await powerOnReturn();
    world.server.skewMs = -HOUR;
    await world.restartServer();
    machine.hop.down.clear();
    await world.advance(15 * SECOND);
    expect(machine.flash.power).toBe('off');
  });

  it('is ended by an On, even one that is refused, but not by a level or a dismissal', async () => {
    const { world, phone, machine } = await ordered();
    phone.control.set(machine.id, level(2));
    phone.control.dismissMiss(machine.id, 'power');
    await world.advance(11 * MINUTE);
    expect(phone.entry(machine).confirmed).toMatchObject({ online: false, offWhenBack: { canCancel: true } });
    phone.switch(machine, 'on');
    await world.advance(100);
    expect(phone.entry(machine).confirmed.offWhenBack).toBeNull();

    const accepting = await ordered();
    accepting.phone.switch(accepting.machine, 'on');
    await accepting.world.advance(11 * SECOND);
    expect(await accepting.powerOnReturn()).toBe('on');
  });

  it('ends after 7 days, and the owner is then told that the machine is on', async () => {
    const [inTime, late] = [await ordered(), await ordered()];
    expect(await inTime.powerOnReturn(7 * DAY - MINUTE)).toBe('off');
    expect(await late.powerOnReturn(7 * DAY)).toBe('on');
    expect((await late.world.rows('alerts')).map(({ kind }) => kind)).toContain('missed');
  });

  it('is cancelled by its giver or the owner, and by no other guest', async () => {
    const { world, as, powerOnReturn } = await ordered();
    await world.run(context => giveOrder(context, as(GUEST), 'off'));
    const byGuest = world.run(context => cancelOrder(context, as(GUEST), 'off'));
    await expect(byGuest).rejects.toMatchObject({ statusCode: 403 });
    await world.run(context => cancelOrder(context, as(OWNER), 'off'));
    expect(await powerOnReturn()).toBe('on');

    const guests = await ordered({ by: GUEST });
    await guests.world.run(context => cancelOrder(context, guests.as(GUEST), 'off'));
    expect(await guests.powerOnReturn()).toBe('on');
  });

  it('lasts just as long as the access of the guest who gave it', async () => {
    const byGuest = () => ordered({ by: GUEST });
    const [expired, revoked, extended] = [await byGuest(), await byGuest(), await byGuest()];
    expect(await expired.powerOnReturn(HOUR)).toBe('on');

    await revoked.world.run(context => revokeGrant(context, revoked.as(OWNER), revoked.grant.id));
    expect(await revoked.powerOnReturn()).toBe('on');

    const parties = { caller: OWNER, ownerId: OWNER.id, guestEmail: GUEST.email };
    const longer = { ...parties, endsAt: isoTime(extended.inAnHour + HOUR) };
    await extended.world.run(context => extendGuest(context, longer, async () => {}));
    expect(await extended.powerOnReturn(1.5 * HOUR)).toBe('off');
  });
});
