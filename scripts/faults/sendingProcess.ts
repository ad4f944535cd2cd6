import {simulateSending} from './sending';

void simulateSending(JSON.parse(process.argv[2])).then(tally =>
  process.send?.(tally, () => process.disconnect()),
);
