import { DAY, isoTime, MAX_UPCOMING } from '@scent/core';
import { reviewPromises } from './promised-access';

function coming(day, fields = {}) {
  const window = { startsAt: isoTime(day * DAY), endsAt: isoTime((day + 2) * DAY) };
  return { ownerId: 'anna', from: 'Anna', machineCount: 3, machineName: 'Hall', ...window, ...fields };
}

const ANNA = [{ ownerId: 'anna', displayName: 'Anna' }];
const sooner = Array.from({ length: MAX_UPCOMING }, (_, index) => coming(index + 1));

it.each([
  ['is still to come', { upcomingAccess: [coming(20)] }, []],
  ['was extended', { upcomingAccess: [coming(20, { endsAt: isoTime(30 * DAY) })] }, []],
  ['has begun', { day: 21, sharedBy: ANNA }, []],
  ['has come and gone', { day: 22 }, []],
  ['made way for sooner access', { upcomingAccess: sooner }, []],
  ['was revoked', {}, [0]],
  ['was revoked by an owner who shares something else', { sharedBy: ANNA }, [0]],
  ['was revoked, and would have begun by now', { day: 21 }, [0]],
  ['was revoked on two machines', { upcomingAccess: [coming(20, { machineCount: 1 })] }, [1]],
])('knows access that %s', (_what, { day = 0, ...news }, machinesLeft) => {
  const { revoked } = reviewPromises([coming(20)], { upcomingAccess: [], sharedBy: [], ...news }, day * DAY);
  expect(revoked.map(access => access.machinesLeft)).toEqual(machinesLeft);
});

it('keeps a revoked promise until it is given again', () => {
  const nothing = { upcomingAccess: [], sharedBy: [] };
  const { promised } = reviewPromises([coming(20)], nothing, 0);
  expect(reviewPromises(promised, nothing, 0).revoked).toHaveLength(1);
  expect(reviewPromises(promised, { ...nothing, upcomingAccess: [coming(20)] }, 0).revoked).toEqual([]);
});
