import {simulateSending} from '~/scripts/faults/sending';
import {FAULTS} from '~/scripts/faults/sendingFaults';

test('the books end as the user meant, and the real server has each slip once, whatever fails', async () => {
  const {counts, failures} = await simulateSending({
    schedules: 36,
    firstSeed: 1,
  });
  expect(failures).toEqual([]);
  expect(Object.keys(counts)).toEqual(
    expect.arrayContaining([
      ...FAULTS,
      'killed',
      'replace',
      'restoreServer',
      'damage',
    ]),
  );
}, 300_000);

test('a question about a deleted slip of a damaged month does not stay for ever', async () => {
  const {counts, failures} = await simulateSending({
    schedules: 1,
    firstSeed: 4888,
  });
  expect(failures).toEqual([]);
  expect(counts).toMatchObject({damage: 1, remove: 2});
});
