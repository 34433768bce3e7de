import { machine } from '@/testing/machines';
import { asOfNow, inRows, rowWords } from './alert-rows';

function alert(machineId, kind, minute = 0) {
  const at = new Date(minute * 60_000).toISOString();
  return { id: `${machineId}-${minute}`, machineId, kind, message: `${machineId}: ${kind}`, at, read: false };
}

function overOf(alerts, fields) {
  return asOfNow(alerts, () => machine('Hall', { faults: [], ...fields })).map(({ over }) => over);
}

it('calls an alert over once its cause has gone, and not because the machine fell silent', () => {
  const alerts = ['pump', 'fan', 'oil_low', 'offline'].map(kind => alert('Hall', kind));
  expect(overOf(alerts, { faults: ['pump'], online: false, oilPercent: 15 })).toEqual([false, true, false, false]);
  expect(overOf(alerts, { oilPercent: 100 })).toEqual([true, true, true, true]);
});

it('calls an earlier incident over while the same fault is back', () => {
  expect(overOf([alert('Hall', 'pump', 60), alert('Hall', 'pump')], { faults: ['pump'] })).toEqual([false, true]);
});

it('leaves out the alerts of a machine that is gone', () => {
  expect(asOfNow([alert('Hall', 'pump')], () => undefined)).toEqual([]);
});

it('makes one row of an outage, around other alerts, and keeps an earlier outage apart', () => {
  const rows = inRows([
    alert('Hall', 'offline', 61),
    alert('Bar', 'pump', 61),
    alert('Spa', 'offline', 60),
    alert('Hall', 'offline', 20),
  ]);
  expect(rows.map(row => rowWords(row, new Map()).title))
    .toEqual(['2 machines went offline', 'Bar: pump', 'Hall: offline']);
});

it('says where, in the names that the machines have now', () => {
  const labels = { a: ['Reception', 'Oak Hotel'], b: ['Bar', 'Oak Hotel'], c: ['Reception', 'Elm Court'] };
  const known = new Map(Object.entries(labels).map(([id, [name, place]]) => [id, { confirmed: { name, place } }]));
  const wordsOf = (kind, ...ids) => rowWords(ids.map(id => alert(id, kind)), known);
  expect(wordsOf('missed', 'c')).toEqual({ title: 'Reception (Elm Court) didn\'t switch off' });
  expect(wordsOf('pump', 'b')).toEqual({ title: 'Bar has a pump fault' });
  expect(wordsOf('from_a_newer_server', 'b')).toEqual({ title: 'b: from_a_newer_server' });
  expect(wordsOf('offline', 'a', 'b')).toEqual({ title: 'Oak Hotel: all 2 offline' });
  expect(wordsOf('offline', 'b', 'c'))
    .toEqual({ title: '2 machines went offline', detail: 'Bar, Reception (Elm Court)' });
});
