import { describe, expect, it } from 'vitest';
import { currentSetting, hasSetting, needsOil, sameSetting, SETTING_TYPES, withSetting } from './settings';

const slot = { start: '09:00', end: '10:00', workSec: 15, pauseSec: 60, days: [1], enabled: true };
const idle = { power: 'off', intensity: 1, slots: [], timer: null };
const busy = { power: 'on', intensity: 9, slots: [slot], timer: { kind: 'off', atUtcMs: 9000 } };

describe('a setting', () => {
  it.each(SETTING_TYPES)('of type %s changes its own value and no other', (type) => {
    const changed = withSetting(idle, currentSetting(busy, type));
    expect(SETTING_TYPES.filter(each => hasSetting(changed, currentSetting(busy, each)))).toEqual([type]);
    expect(sameSetting(currentSetting(changed, type), currentSetting(idle, type))).toBe(false);
  });

  it('needs oil only to switch on', () => {
    expect(SETTING_TYPES.filter(type => needsOil(currentSetting(busy, type)))).toEqual(['power']);
    expect(needsOil(currentSetting(idle, 'power'))).toBe(false);
  });
});
