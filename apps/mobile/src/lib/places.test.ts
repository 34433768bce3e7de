import { placesOf } from './places';

it('lists each place once, in natural order and its first spelling, with no place last', () => {
  const places = placesOf(['', 'Floor 10', 'Giriş', 'floor 2', 'GİRİŞ', 'Étage', ' Floor  2']);
  expect(places.map(({ name }) => name)).toEqual(['Étage', 'floor 2', 'Floor 10', 'Giriş', '']);
});
