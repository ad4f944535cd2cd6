import {toSentSlip} from '@/domain/api/batchRules';
import {sentSlipSchema} from '@/domain/api/batch';
import {areSlipsOf} from '@/domain/slips/storedSlip';
import {slipLineSchema, slipSchema} from '@/domain/slips/slip';
import {saveSlip} from '@/store/slips';
import {ANSWERS, answeredLine, meeting} from '~/support/books/guidedSamples';
import {
  account,
  line,
  seedWith,
  slip,
  TODAY,
  typedIn,
} from '~/support/books/seeds';
import {backUp, restore} from '~/support/standIns/backups';
import {startApp} from '~/support/standIns/testApp';
import {plain} from '../backup/support';

// No one line can have every field, so these have them between them.
const LINES = [
  answeredLine({...meeting(), firmId: account(1), version: 1}, ANSWERS),
  line(728, 111, 1100, '露店', {
    noInvoice: true,
    noneOfThese: account(728),
    filledBy: {creditAccountId: 'app'},
  }),
];
const wanted = slip('payment', TODAY, LINES);

test('the sample has every field of a line: add a new one to it', () => {
  const filled = new Set(plain(LINES).flatMap(Object.keys));
  expect(filled).toEqual(new Set(Object.keys(slipLineSchema.shape)));
});

test('every field of a line lasts through Save, a restart, a backup and sending', async () => {
  const app = await startApp({seed: seedWith()});
  await app.dispatch(saveSlip(typedIn(app.books(), wanted)));
  const next = await startApp();
  await restore(next, await backUp(await app.restart()));
  const {months, business} = next.books();
  const sent = sentSlipSchema.parse(
    toSentSlip(business.id, months['2027-01'][0]),
  );
  expect(sent.lines).toMatchObject(plain(wanted.lines));
});

test.each([
  ...Object.keys(slipSchema.shape).map(name => [
    name,
    {...wanted, [name]: [7]},
  ]),
  ...Object.keys(slipLineSchema.shape).map(name => [
    `line’s ${name}`,
    {...wanted, lines: [{...LINES[0], [name]: [7]}]},
  ]),
])('a stored slip whose %s is of the wrong type is damage', (_name, stored) => {
  expect(
    [wanted, stored].map(each => areSlipsOf('own', '2027-01', [each])),
  ).toEqual([true, false]);
});
