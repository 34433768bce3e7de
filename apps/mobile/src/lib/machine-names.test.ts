import { t } from './i18n';
import { nameOf, namesOf } from './machine-names';

const at = (place, ...names) => names.map(name => ({ name, place }));
const knownOf = machines => new Map(machines.map((confirmed, index) => [String(index), { confirmed }]));

const oak = at('Oak Hotel', 'Reception', 'Bar', 'Lift', 'Gym');
const elm = at('Elm Court', 'reception', 'Spa', 'Pool');
const others = [...at('Attic', 'Study'), ...at('', 'Spare')];
const known = knownOf([...oak, ...elm, ...others]);

it('adds the place only to a name that another place has too', () => {
  expect([oak[0], oak[1], elm[0]].map(machine => nameOf(known, machine)))
    .toEqual(['Reception (Oak Hotel)', 'Bar', 'reception (Elm Court)']);
});

it.each([
  [[oak[0], oak[1], elm[1]], 'Reception (Oak Hotel), Bar, Spa'],
  [oak, 'Oak Hotel: all 4'],
  [[...others, elm[0], elm[1], ...oak], 'Oak Hotel: all 4, Elm Court: 2 of 3, Study and 1 more'],
])('names a few machines, and tells more by place', (machines, text) => {
  expect(namesOf(known, machines)).toBe(text);
});

it('names machines where there is only one place', () => {
  expect(namesOf(knownOf(oak), oak)).toBe('Reception, Bar, Lift and 1 more');
});

it('keeps a name in a right-to-left script from reordering its line, and leaves other names alone', () => {
  expect(t('list.names.atPlace', { name: 'חדר 2', place: '<A & B>' })).toBe('\u200E\u2068חדר 2\u2069 (<A & B>)');
  const rooms = at('', 'غرفة', 'חדר');
  expect(namesOf(knownOf(rooms), rooms)).toBe('\u200E\u2068غرفة\u2069, \u200E\u2068חדר\u2069');
});
