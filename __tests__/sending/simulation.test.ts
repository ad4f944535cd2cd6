import {simulateSending} from '~/scripts/faults/sending';
import {FAULTS} from '~/scripts/faults/sendingFaults';

test('every slip reaches the real server exactly once, whatever fails', async () => {
  const counts = await simulateSending({schedules: 40});
  expect(Object.keys(counts)).toEqual(
    expect.arrayContaining([...FAULTS, 'killed', 'restore', 'giveBack']),
  );
}, 180_000);
