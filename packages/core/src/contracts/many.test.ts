import { describe, expect, it } from 'vitest';
import { machineIdsSchema } from './many';

const ids = length => Array.from({ length }, (_, index) => `id-${index}`);
const problems = value => machineIdsSchema.safeParse(value).error?.issues.map(({ message }) => message);

describe('the machines of a request', () => {
  it('may be all that an account can have', () => {
    expect(machineIdsSchema.parse(ids(5000))).toHaveLength(5000);
  });

  it.each([
    ['none', [], 'Name at least one machine'],
    ['too many', ids(5001), 'A request can name at most 5000 machines'],
    ['one twice, in any letter case', ['a', 'b', 'A'], 'This machine is named twice'],
  ])('are refused with the cause if they are %s', (_what, value, message) => {
    expect(problems(value)).toEqual([message]);
  });
});
