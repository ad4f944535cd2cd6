import {saveSlip} from '@/store/slips';
import {line, seedWith, slip, typedIn} from '~/support/books/seeds';
import {memoryStore} from '~/support/standIns/memoryStore';
import {startApp} from '~/support/standIns/testApp';

export const payment = (date, description = '') =>
  slip('payment', date, [line(728, 111, 3000, description)]);

export const save = (app, wanted) =>
  app.dispatch(saveSlip(typedIn(app.books(), wanted)));

/** One slip that is years old, one of last fiscal year and one of this month. */
export const threeSlips = () =>
  seedWith(['2020-05-01', '2026-03-31', '2027-01-05'].map(day => payment(day)));

export const nameOf = key => key.replace(/^.*:/, '');

export const keyOf = (store, name) =>
  [...store.values.keys()].find(key => nameOf(key) === name);

/** Notes each call from now on, with its keys' names. */
export function watch(store, before = () => {}) {
  const calls = [];
  store.before = (call, keys) => {
    calls.push({call, names: keys.map(nameOf)});
    return before(call, keys);
  };
  return {
    reads: () =>
      calls.filter(({call}) => call === 'getMany').flatMap(({names}) => names),
    writes: () => calls.filter(({call}) => /^(set|remove)/.test(call)),
  };
}

/** redux-persist takes a turn of the timers for each slice before it writes. */
export async function settled() {
  for (let turn = 0; turn < 20; turn++) {
    await new Promise(resolve => setTimeout(resolve));
  }
}

/** Storage with these books in it, which no running app holds. */
export async function storeWith(seed) {
  const {keyValues} = await startApp({seed});
  await settled();
  return memoryStore(new Map(keyValues.values));
}
