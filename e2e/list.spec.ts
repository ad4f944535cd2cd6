import {newId} from '@/domain/id';
import {withBatch} from '@/domain/sending/batchLog';
import {bills} from '~/support/books/copySamples';
import {line, seedWith, slip, TODAY, typedIn} from '~/support/books/seeds';
import {
  button,
  expect,
  expectAccessible,
  SIZES,
  test,
  text,
} from './support/app';
import {rows, swipeRow, todayTotal} from './support/list';

const paid = (date, amount, words, more?) =>
  slip('payment', date, [line(728, 111, amount, words)], more);

test('the list shows a month newest first, with statuses, drafts and today’s totals', async ({
  openApp,
}) => {
  const edited = paid('2027-01-02', 200, 'Tape');
  const seed = seedWith([
    paid('2019-06-01', 98_000, 'Fridge', {status: 'accepted'}),
    edited,
    paid('2027-01-03', 300, 'Pens', {
      status: 'returned',
      returnNote: 'Which shop?',
    }),
    paid('2027-01-04', 400, 'Ink', {batchId: 'b'}),
    paid(TODAY, 3000, 'Paper'),
    slip('sales', TODAY, [line(111, 511, 50_000, 'Takings')], {status: 'sent'}),
  ]);
  const batch = {
    id: newId(),
    periodFrom: '2027-01-01',
    periodTo: '2027-01-03',
    status: 'returned' as const,
    note: 'Which shop?',
    at: '2027-01-04T00:00:00.000Z',
    slipCount: 1,
    imageCount: 0,
    total: 300,
  };
  seed.documents.history = withBatch(seed.documents.history, batch);
  seed.documents.drafts = [
    typedIn(seed.documents, paid('2026-10-09', 900, 'Half typed')),
    {...typedIn(seed.documents, edited), savedDate: edited.date},
  ];
  const page = await openApp({seed});
  await expect(rows(page)).toHaveText([
    /9 Oct.*Half typed.*¥900Draft/,
    /6 JanPaymentNo\. 4Paper.*¥3,000Saved/,
    /Takings.*Sent/,
    /Ink.*Queued/,
    /Pens.*Returned/,
    /Tape.*Unsaved changes/,
  ]);
  await expect(text(page, 'From the firm: Which shop?')).toBeVisible();
  await expect(todayTotal(page, 'cashIn')).toContainText('¥50,000');
  await expect(todayTotal(page, 'cashOut')).toContainText('¥3,000');
  await expect(text(page, 'Unsent slips: 4')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('radio', {name: 'Sales'}).click();
  await expect(rows(page)).toHaveText([/Tape/, /Half typed/, /Takings/]);
  await page.getByRole('radio', {name: 'All'}).click();
  await button(page, 'Previous month').click();
  await button(page, 'Go to June 2019').click();
  await expect(rows(page, 'Fridge')).toContainText('Accepted');
});

test('unsent slips are deleted by swipes and all come back with one Undo; a sent one cannot be', async ({
  openApp,
}) => {
  const page = await openApp({
    seed: seedWith([
      paid(TODAY, 3000, 'Paper'),
      paid(TODAY, 400, 'Ink', {status: 'sent'}),
      paid(TODAY, 200, 'Tape'),
    ]),
    viewport: SIZES.phone,
    hasTouch: true,
  });
  await swipeRow(page, 'Paper');
  await button(page, 'Delete').dblclick({delay: 60});
  await expect(rows(page)).toHaveText([/Tape/, /Ink/]);
  await swipeRow(page, 'Tape');
  await button(page, 'Delete').click();
  await expect(text(page, '2 slips deleted')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(rows(page)).toHaveText([/Tape/, /Ink/, /Paper.*No\. 1/]);
  await button(page, 'Actions for Payment slip No. 2').click();
  await expect(button(page, 'Copy')).toBeVisible();
  await expect(button(page, 'Delete')).toHaveCount(0);
});

test('on a small phone the overview leaves the first slip in view', async ({
  openApp,
}) => {
  const today = paid(TODAY, 1_234_567, 'Paper');
  const page = await openApp({
    seed: seedWith(
      [...bills(), today],
      {},
      {shortcuts: {favourites: [today], skips: []}},
    ),
    viewport: {width: 360, height: 640},
  });
  await expect(text(page, 'Due this month (20)')).toBeVisible();
  await expect(rows(page, 'Paper')).toBeInViewport({ratio: 1});
  await button(page, 'Unfold Due this month (20)').click();
  await expect(page.getByTestId('due').first()).toBeVisible();
  await button(page, 'Favourites').click();
  await expect(page.getByTestId('favourite')).toContainText('Paper');
});
