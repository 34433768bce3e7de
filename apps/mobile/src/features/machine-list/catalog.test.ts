import { catalogOf, catalogSelector, searchListings } from './catalog';
import { idsOf, sectionsOf } from './sections';

const label = (name, place, fields) => ({ id: name, name, place, role: 'owner', serial: '0'.repeat(20), ...fields });
const stateOf = machines => ({ entries: new Map(machines.map(confirmed => [confirmed.id, { confirmed }])) });

it('orders by place and name, with no place last and shared machines after that', () => {
  const { listings } = catalogOf([
    label('Lent', 'Attic', { role: 'guest' }),
    label('Spare', ''),
    label('Room 10', 'Floor 1'),
    label('room 9', 'FLOOR 1'),
    label('Écurie', 'Barn'),
    label('Forge', 'Barn'),
  ]);
  const outline = options => sectionsOf(listings, options).map(({ title, ids }) => [title, ...ids]);
  expect(outline({ byPlace: true })).toEqual([
    ['Barn', 'Écurie', 'Forge'],
    ['Floor 1', 'room 9', 'Room 10'],
    ['No place', 'Spare'],
    ['Shared with me', 'Lent'],
  ]);
  expect(outline({ byPlace: false })).toEqual([
    [undefined, 'Écurie', 'Forge', 'room 9', 'Room 10', 'Spare'],
    ['Shared with me', 'Lent'],
  ]);
});

it.each([
  ['lobby', ['Lift']],
  ['lobby lift', ['Lift']],
  ['lift lobby', ['Lift']],
  ['🌿', ['🌿']],
  ['1204', ['Room 1204']],
  ['7e-c1', ['Lift']],
  ['7EC', []],
  ['.*', []],
  ['  ', ['Lift', '🌿', 'Room 1204']],
])('a search for "%s" finds %j', (words, found) => {
  const { listings } = catalogOf([
    label('Lift', 'Lobby', { serial: '00001204000000007EC1' }),
    label('Room 1204', 'Tower'),
    label('🌿', 'Spa'),
  ]);
  expect(idsOf(searchListings(listings, words))).toEqual(found);
});

it.each([
  ['renamed', [label('Lift', 'Lobby', { name: 'Door' })]],
  ['moved', [label('Lift', 'Spa')]],
  ['now shared', [label('Lift', 'Lobby', { role: 'guest' })]],
  ['replaced by one of the same name', [label('Lift', 'Lobby', { id: 'other' })]],
  ['removed', []],
])('is kept when a machine is switched, and made anew when it is %s', (_, changed) => {
  const select = catalogSelector();
  const catalog = select(stateOf([label('Lift', 'Lobby')]));
  expect(select(stateOf([label('Lift', 'Lobby', { power: 'on' })]))).toBe(catalog);
  expect(select(stateOf(changed))).toEqual(catalogOf(changed));
  expect(catalogOf(changed)).not.toEqual(catalog);
});
