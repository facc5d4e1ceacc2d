import { resolveLimits } from './budget';

const LINES = [{ categoryId: 'hobby', monthlyCents: 5_000 }];

test('leaves out the line of a deleted category', () => {
  expect(resolveLimits(LINES, [])).toEqual([]);
});

test('leaves out the line of a category that became a transfer', () => {
  expect(
    resolveLimits(LINES, [{ id: 'hobby', name: 'Hobby', group: 'transfer', icon: '' }]),
  ).toEqual([]);
});
