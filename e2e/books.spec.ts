import AxeBuilder from '@axe-core/playwright';
import {pdfPages} from '~/support/programs/pdfPages';
import {line, seedWith, slip, TODAY} from '~/support/books/seeds';
import {BENCH_TODAY, sampleBooks} from '~/support/books/sampleBooks';
import {
  button,
  expect,
  expectAccessible,
  field,
  SIZES,
  tab,
  test,
  text,
} from './support/app';
import {
  bookRows,
  choosePeriod,
  expectClosing,
  figure,
  openBook,
  savedPdf,
} from './support/books';

const AWKWARD = ['髙橋商店 ㈱ ｶﾌｪ 𠮷', '<b>A&B</b>'];

test('acceptance 9: the revenue-and-expense table is saved offline as a PDF with its period and totals', async ({
  openApp,
}) => {
  const page = await openApp({
    seed: seedWith([
      slip('sales', TODAY, [line(111, 511, 50_000)]),
      slip('payment', TODAY, [line(728, 111, 3000), line(725, 111, 1200)]),
    ]),
  });
  await expect(tab(page, 'Books')).toBeVisible();
  await page.context().setOffline(true);
  await openBook(page, 'Revenue and expenses');
  await expect(figure(page, 'Approximate profit')).toHaveText('¥45,800');
  const {name, texts} = await savedPdf(page);
  expect(name).toBe(
    'Revenue and expenses (approximate) 1 Jan 2027 – 31 Jan 2027.pdf',
  );
  for (const words of [
    '喫茶みどり|1 Jan 2027 – 31 Jan 2027',
    'Total revenue|50,000',
    'Total expenses|4,200',
    'Approximate profit|45,800',
  ]) {
    expect(texts.join('|')).toContain(words);
  }
  await expect(text(page, 'PDF saved')).toBeVisible();
  await expectAccessible(page);
});

test('a book shows text literally on a dark phone, and prints on the same pages as its PDF', async ({
  openApp,
}) => {
  const descriptions = [...AWKWARD, ...Array<string>(60).fill('Paper')];
  const page = await openApp({
    viewport: SIZES.phone,
    colorScheme: 'dark',
    seed: seedWith(
      descriptions.map(words =>
        slip('payment', TODAY, [line(728, 111, 1000, words)]),
      ),
    ),
  });
  await expectClosing(page, '¥38,000');
  await expect(bookRows(page).nth(1)).toContainText(AWKWARD[0]);
  await expect(bookRows(page).nth(2)).toContainText(AWKWARD[1]);
  await expectAccessible(page);

  // A frame without scripts can be neither checked nor printed here, so each is opened as a page.
  const other = await page.context().newPage();
  await other.setContent(
    (await page.locator('iframe').getAttribute('srcdoc'))!,
  );
  expect(
    (await new AxeBuilder({page: other}).withTags('wcag2aa').analyze())
      .violations,
  ).toEqual([]);
  expect(await other.evaluate(() => document.documentElement.scrollWidth)).toBe(
    SIZES.phone.width,
  );

  await button(page, 'Share').click();
  await expect(page.locator('[data-page]')).toHaveCount(2);
  await button(page, 'Print').click();
  await other.setContent(
    (await page.locator('iframe[aria-hidden]').getAttribute('srcdoc'))!,
  );
  const printed = pdfPages(await other.pdf({preferCSSPageSize: true})).map(
    sheet =>
      sheet.texts
        .map(each => each.text)
        .join('')
        .replace(/\s/g, ''),
  );
  expect(printed).toEqual([
    expect.stringMatching(/Balance.*髙橋商店㈱ｶﾌｪ𠮷.*<b>A&B<\/b>.*1\/2$/u),
    expect.stringMatching(/Balance.*Closingbalance38,0002\/2$/),
  ]);
});

test('each bank account has its own book, hidden or not, for any period of any year', async ({
  openApp,
}) => {
  const seed = seedWith([
    slip('transfer', '2020-02-10', [line(121, 111, 7000, 'Long ago')]),
    slip('transfer', '2020-02-20', [line(131, 121, 2000, 'Moved')]),
  ]);
  seed.documents.accounts = seed.documents.accounts.map(each => ({
    ...each,
    hidden: each.code === '131',
  }));
  const page = await openApp({seed});
  await openBook(page, 'Bank book');
  await expect(figure(page, 'Brought forward')).toHaveText('¥5,000');
  await page.getByRole('button', {name: 'January 2027'}).click();
  await field(page, 'From').fill('2020/2/15');
  await button(page, 'Done').click();
  await expect(figure(page, 'Brought forward')).toHaveText('¥7,000');
  await page.getByRole('radio', {name: 'Checking Deposit (hidden)'}).click();
  await expect(figure(page, 'Closing balance')).toHaveText('¥2,000');
  await expect(bookRows(page).nth(1)).toContainText(
    'Ordinary DepositMoved2,000',
  );
});

test('a year of 10,000 slips is read in stretches, and its PDF shows progress and can be cancelled', async ({
  openApp,
}) => {
  const page = await openApp({seed: sampleBooks(1), today: BENCH_TODAY});
  await openBook(page, 'Journal book');
  await choosePeriod(page, 'March 2027', 'This fiscal year');
  await expect(figure(page, 'Slips')).toHaveText('10,000');
  await expect(bookRows(page)).toHaveCount(500);
  await button(page, 'Last rows').click();
  await expect(bookRows(page).last()).toContainText('Total');

  // Slowed, so that the work outlasts the tap on any machine.
  const processor = await page.context().newCDPSession(page);
  await processor.send('Emulation.setCPUThrottlingRate', {rate: 8});
  await button(page, 'Share').click();
  await expect(
    page.getByRole('progressbar', {name: 'Making the PDF'}),
  ).toHaveAttribute('aria-valuenow', /^[1-9]/);
  await button(page, 'Cancel').click();
  await processor.send('Emulation.setCPUThrottlingRate', {rate: 1});
  await expect(button(page, 'Earlier rows')).toBeEnabled();
});
