import { rowsByCause } from './rows';
import { steadyFilter } from './steady-filter';

const listings = ['a', 'b', 'c', 'd'].map(id => ({ id }));
const stateOf = causes => ({ entries: new Map(listings.map(({ id }) => [id, causes[id] ?? 'none'])), now: 0 });

it('sorts machines by cause, and then moves none of them when causes come, change or go', () => {
  const filter = steadyFilter(['fault', 'oil'], cause => cause);
  const rowsFor = causes => rowsByCause(filter(listings, stateOf(causes))).map(row => row.cause ?? row.id);
  expect(rowsFor({ a: 'oil', c: 'fault', d: 'oil' })).toEqual(['fault', 'c', 'oil', 'a', 'd']);
  expect(rowsFor({ a: 'fault', b: 'fault' })).toEqual(['fault', 'c', 'oil', 'a', 'd', 'fault', 'b']);
});
