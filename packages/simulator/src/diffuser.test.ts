import { describe, expect, it } from 'vitest';
import { FakeClock } from '../../core/src/testing/fake-clock';
import { Diffuser } from './diffuser';
import { newFlash } from './flash';

function started(flash = newFlash('secret')) {
  const clock = new FakeClock();
  const diffuser = new Diffuser({ flash, clock });
  const reports = [];
  diffuser.connected(report => reports.push(report));
  const tell = (command) => {
    const envelope = { id: 'a', seq: 5, boot: flash.boot, applyBy: diffuser.uptimeMs + 9000 };
    diffuser.receive({ ...envelope, type: 'power', payload: { power: 'on' }, ...command });
    return reports.at(-1).ack.reason ?? 'ok';
  };
  return { clock, diffuser, flash, reports, tell };
}

describe('the reference diffuser', () => {
  it('has the serial that the contract gives its secret', () => {
    expect(started().diffuser.serial).toBe('2BB80D537B1DA3E38BD3');
  });

  it('reports on connecting, on a change and every minute, with a rising rev', async () => {
    const { clock, diffuser, reports } = started();
    diffuser.pressButton();
    await clock.advance(60_000);
    expect(reports).toMatchObject([
      { boot: 1, rev: 0, power: 'off' },
      { rev: 1, power: 'on' },
      { rev: 2, uptimeMs: 60_000 },
    ]);
  });

  it.each([
    [{ boot: 0 }, 'expired'],
    [{ applyBy: -1 }, 'expired'],
    [{ applyBy: 10_001 }, 'expired'],
    [{ type: 'dance' }, 'unsupported'],
    [{ payload: { power: 'maybe' } }, 'unsupported'],
  ])('refuses %j as %s', (command, reason) => {
    const { flash, tell } = started();
    expect([tell(command), flash.power]).toEqual([reason, 'off']);
  });

  it('orders commands by type, and remembers the last of each through a power cut', () => {
    const before = started();
    expect(before.tell({})).toBe('ok');
    expect(before.tell({ id: 'b', seq: 4, type: 'intensity', payload: { intensity: 2 } })).toBe('ok');
    before.diffuser.pressButton();

    const { flash, reports, tell } = started(before.flash);
    expect(reports[0]).toMatchObject({ boot: 2, rev: 0, seq: 5, intensity: 2 });
    expect([tell({ boot: 1 }), tell({ id: 'c' }), flash.power]).toEqual(['ok', 'superseded', 'off']);
  });
});
