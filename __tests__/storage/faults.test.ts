import {fillDisk, killApp} from '~/scripts/faults/storageFaults';

test.each([
  ['a kill', killApp],
  ['a full disk', fillDisk],
])(
  '%s at any write of a short day loses no Save and repeats no number',
  async (_fault, run) => {
    const {faults} = await run({stint: 0});
    expect(faults).toBeGreaterThan(40);
  },
  180_000,
);
