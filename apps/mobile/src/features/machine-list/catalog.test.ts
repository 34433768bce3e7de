import { catalogOf, catalogSelector, idsOf } from './catalog';
import { layoutOf } from './layout';
import { rowsByOwner } from './rows';
import { searchIn } from './search';

const label = (name, place, fields) => ({ id: name, name, place, serial: '0'.repeat(20), ...fields });
const stateOf = machines => ({ entries: new Map(machines.map(confirmed => [confirmed.id, { confirmed }])) });

const lentBy = (ownerId, endsAt) => ({ ownerId, grant: { endsAt } });
const outline = rows => rows.map(row => (row.kind ? `# ${row.place?.name ?? Object.values(row.host)}` : row.id));

it('orders by place and name, with no place last, and then each owner\'s shared machines likewise', () => {
  const { listings } = catalogOf([
    label('Lent', 'Barn', lentBy('anna', 'May')),
    label('Yard', 'Attic', lentBy('ben', 'May')),
    label('Loft', 'Attic', lentBy('anna', 'May')),
    label('Shed', 'Attic', lentBy('ben', 'June')),
    label('Spare', ''),
    label('Room 10', 'Floor 1'),
    label('room 9', 'FLOOR 1'),
    label('Écurie', 'Barn'),
    label('Forge', 'Barn'),
  ]);
  expect(outline(rowsByOwner(listings, { byPlace: true }))).toEqual([
    ...['# Barn', 'Écurie', 'Forge', '# Floor 1', 'room 9', 'Room 10', '# ', 'Spare'],
    ...['# anna,May', '# Attic', 'Loft', '# Barn', 'Lent'],
    ...['# ben,', '# Attic', 'Shed', 'Yard'],
  ]);
  expect(outline(rowsByOwner(listings, { byPlace: false })))
    .toEqual(['Écurie', 'Forge', 'room 9', 'Room 10', 'Spare', '# anna,May', 'Loft', 'Lent', '# ben,', 'Shed', 'Yard']);
});

it.each([
  [1, 1, 'single'],
  [2, 2, 'grid'],
  [6, 6, 'grid'],
  [7, 1, 'sections'],
  [50, 8, 'sections'],
  [51, 2, 'folded'],
  [300, 1, 'sections'],
])('lays out %i machines in %i places as %s', (length, places, layout) => {
  const machines = Array.from({ length }, (_, index) => label(`Room ${index}`, `Floor ${index % places}`));
  expect(layoutOf(catalogOf(machines))).toBe(layout);
});

it.each([
  ['lobby', ['Lift']],
  ['lobby lift', ['Lift']],
  ['lift lobby', ['Lift']],
  ['lift, lobby!', ['Lift']],
  ['lift tower', []],
  ['room1204', ['Room 1204']],
  ['lift 7ec1', ['Lift']],
  ['🌿', ['🌿']],
  ['1204', ['Room 1204']],
  ['7e-c1', ['Lift']],
  ['7EC', []],
  ['.*', []],
  ['  ', ['Lift', '🌿', 'Room 1204']],
])('a search for "%s" finds %j', (words, found) => {
  const { listings } = catalogOf([
    label('Lift A', 'Lobby', { id: 'Lift', serial: '00001204000000007EC1' }),
    label('Room 1204', 'Tower'),
    label('🌿', 'Spa'),
  ]);
  expect(idsOf(searchIn(listings, words))).toEqual(found);
});

it.each([
  ['renamed', [label('Lift', 'Lobby', { name: 'Door' })]],
  ['moved', [label('Lift', 'Spa')]],
  ['now shared', [label('Lift', 'Lobby', lentBy('anna', 'May'))]],
  ['replaced by one of the same name', [label('Lift', 'Lobby', { id: 'other' })]],
  ['removed', []],
])('is kept when a machine is switched, and made anew when it is %s', (_, changed) => {
  const select = catalogSelector();
  const catalog = select(stateOf([label('Lift', 'Lobby')]));
  expect(select(stateOf([label('Lift', 'Lobby', { power: 'on' })]))).toBe(catalog);
  expect(select(stateOf(changed))).toEqual(catalogOf(changed));
  expect(catalogOf(changed)).not.toEqual(catalog);
});
