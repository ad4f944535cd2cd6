import {simulateSending} from '../../scripts/faults/sending';
import {FAULTS} from '../../scripts/faults/sendingFaults';

test('every slip reaches the real server exactly once, whatever fails', async () => {
  const {failures, events} = await simulateSending({schedules: 40});
  expect(failures).toEqual([]);
  expect(Object.keys(events)).toEqual(
    expect.arrayContaining([...FAULTS, 'killed', 'restore', 'giveBack']),
  );
}, 180_000);
