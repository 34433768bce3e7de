import { placesOf, placeToJoin } from './places';

it('lists each place once, in natural order and its first spelling, with no place last', () => {
  const places = placesOf(['', 'Floor 10', 'Giriş', 'floor 2', 'GİRİŞ', 'Étage', ' Floor  2']);
  expect(places.map(({ name }) => name)).toEqual(['Étage', 'floor 2', 'Floor 10', 'Giriş', '']);
});

it.each([
  ['buro', ['hall'], 'Büro'],
  ['buro', ['desk'], 'Büro'],
  ['buro', ['desk', 'door', 'hall'], 'Büro'],
  ['buro', ['desk', 'door'], 'buro'],
  ['Attic', ['hall'], 'Attic'],
])('takes "%s", typed for %j, as %s', (typed, moved, place) => {
  const machines = [{ id: 'hall', place: 'Flur' }, { id: 'desk', place: 'Büro' }, { id: 'door', place: 'Büro' }];
  expect(placeToJoin(typed, machines, moved)).toBe(place);
});
