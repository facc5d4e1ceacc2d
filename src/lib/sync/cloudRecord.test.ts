import { buildCloudRecord } from '@test/support/sync/cloudFixtures';

import { selectLatestVersions } from './cloudRecord';

test.each([
  ['a later edit beats an earlier one', { updatedAt: 2 }, { updatedAt: 1 }],
  ['a later edit beats a tombstone', { updatedAt: 2 }, { updatedAt: 1, content: null }],
  ['a tombstone beats an edit of the same millisecond', { content: null }, {}],
  ['the greater content wins a tie between edits', { note: 'b' }, { note: 'a' }],
  [
    'a newer format beats a later edit',
    { formatVersion: 2, updatedAt: 1 },
    { formatVersion: 1, updatedAt: 2 },
  ],
])('%s, in either order of arrival', (_title, winnerFields, loserFields) => {
  const winner = buildCloudRecord(winnerFields);
  const loser = buildCloudRecord(loserFields);

  expect(selectLatestVersions([winner, loser])).toEqual([winner]);
  expect(selectLatestVersions([loser, winner])).toEqual([winner]);
});
