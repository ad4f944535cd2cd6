import {i18n, problemText} from '@/i18n';
import {seedWith, TODAY} from '~/support/books/seeds';
import {linkedApp, paid} from './support';

test('a write that fails without a message still names its cause', async () => {
  const app = await linkedApp();
  app.keyValues.before = call => {
    if (call === 'setMany') {
      throw Object.assign(new Error(''), {name: 'QuotaExceededError'});
    }
  };
  const failure = await app.pay('a', 1).catch(error => error);
  expect(problemText(i18n.getFixedT('en'), failure)).toMatch(
    /try again \(QuotaExceededError\)$/,
  );
});

test.each([
  ['returnBatch', {code: 'firm.returnedDamaged', values: {n: 1}}],
  ['acceptBatch', undefined],
])(
  'after %s, a slip in a damaged month is mentioned only if the firm waits for it',
  async (decide, problem) => {
    const app = await linkedApp(
      seedWith([paid('old', 1, '2020-05-05'), paid('a', 2)]),
    );
    const {id} = await app.send({from: '2020-01-01', to: TODAY});
    const {values} = app.keyValues;
    const key = [...values.keys()].find(each => each.endsWith('slips/2020-05'));
    values.set(key!, 'damaged');
    await app.restart();
    await app.staff[decide](id, 'note');
    await app.sync();
    await app.restart();
    await app.sync();
    expect(app.batches()[0].problem).toEqual(problem);
  },
);
