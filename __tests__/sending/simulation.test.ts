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
