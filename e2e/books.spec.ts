import AxeBuilder from '@axe-core/playwright';
import {pdfPages, textsOf} from '~/support/programs/pdfPages';
import {account, line, seedWith, slip, TODAY} from '~/support/books/seeds';
import {BENCH_TODAY, sampleBooks} from '~/support/books/sampleBooks';
import {rowScript} from '@/components/viewers/HtmlViewRows';
import {newId} from '@/domain/id';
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
  bookFrame,
  bookRows,
  choosePeriod,
  expectClosing,
  figure,
  openBook,
  savedPdf,
} from './support/books';
import {write} from './support/entry';
import {look} from './support/look';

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
  await expectAccessible(page);
});

test('a book shows text literally on a dark phone, and prints its PDF', async ({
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

  // A frame without scripts cannot be checked here, so it is opened as a page.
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
  const printed = await page
    .locator('iframe[aria-hidden]')
    .evaluate(async (frame: HTMLIFrameElement) => [
      ...new Uint8Array(await (await fetch(frame.src)).arrayBuffer()),
    ]);
  expect(
    pdfPages(Uint8Array.from(printed)).map(sheet => textsOf(sheet).join('|')),
  ).toEqual([
    expect.stringMatching(/Balance.*髙橋商店 ㈱ ｶﾌｪ 𠮷.*<b>A&B<\/b>.*1 \/ 2$/u),
    expect.stringMatching(/Balance.*Closing balance\|38,000\|2 \/ 2$/),
  ]);
});

test('what a customer owes is reached from the balances, and a row opens its slip and is come back to', async ({
  openApp,
}) => {
  const customer = {
    id: newId(),
    accountId: account(151),
    name: '青木商事',
    hidden: false,
  };
  const sales = Array.from({length: 40}, (_, n) =>
    slip('sales', TODAY, [
      line(151, 511, 1000, `Order ${n + 1}`, {debitSubId: customer.id}),
    ]),
  );
  const page = await openApp({
    seed: seedWith(sales, {}, {subAccounts: [customer]}),
  });
  await button(page, 'Settings').click();
  await button(page, 'Opening balances').click();
  for (const [name, amount] of [
    ['青木商事', '5万'],
    ['Accounts Payable', '7,000'],
  ]) {
    await field(page, 'Search accounts').fill(name);
    await button(page, new RegExp(`${name} ¥0`)).click();
    await field(page, 'Opening balance').fill(amount);
    await button(page, 'Save').click();
  }
  await field(page, 'Search accounts').fill('');
  await look(page, 'opening-balances');
  await button(page, 'Back').click();
  await button(page, 'Back').click();

  await openBook(page, 'Balances');
  await expect(bookRows(page)).toHaveText([
    '111Cash100,000',
    '151Accounts Receivable90,000',
    'Accounts Receivable / 青木商事90,000',
    '311Accounts Payable7,000',
    '511Sales40,000',
  ]);
  await look(page, 'balances');
  await bookRows(page).nth(2).click();
  await expect(figure(page, 'Brought forward')).toHaveText('¥50,000');
  const row = bookRows(page).filter({hasText: 'Order 30'});
  await row.click();
  await write(page, 'Amount', '3000');
  await button(page, 'Save').click();
  await expect(row).toHaveText(/Order 303,00082,000$/);
  await expect(row).toBeInViewport();
  await expect(figure(page, 'Closing balance')).toHaveText('¥92,000');
  await look(page, 'ledger');

  // The same row again, by keyboard, and left as it is.
  await row.getByRole('button').press('Enter');
  await button(page, 'Back').click();
  await expect(row).toBeInViewport();

  // On a device the web view runs a script in the page in place of the frame's handlers.
  const device = await page.context().newPage();
  await device.setContent((await bookFrame(page).getAttribute('srcdoc'))!);
  await device.evaluate(
    `window.ReactNativeWebView = {postMessage: text => (window.posted = text)};${rowScript(100)}`,
  );
  await device.getByText('Order 30').click();
  expect(JSON.parse(await device.evaluate('window.posted'))).toMatchObject({
    row: 30,
  });

  await button(page, 'Back').click();
  await expect(bookRows(page).nth(2)).toContainText('92,000');
});

test('on a sideways phone a book shows several rows, and a typed period steps by its length', async ({
  openApp,
}) => {
  const page = await openApp({
    viewport: {width: 640, height: 360},
    seed: seedWith(
      Array.from({length: 9}, () =>
        slip('payment', '2026-05-10', [line(728, 111, 1000, 'Paper')]),
      ),
    ),
  });
  await tab(page, 'Books').click();
  await page.getByRole('button', {name: 'January 2027'}).click();
  await field(page, 'From').fill('4/1');
  await field(page, 'To').fill('9/30');
  await button(page, 'Done').click();
  await expect(bookRows(page).nth(4)).toBeInViewport({ratio: 0.9});
  await button(page, 'Next period').click();
  await expect(text(page, '1 Oct 2026 – 31 Mar 2027')).toBeVisible();
  await button(page, 'Cash book').click();
  await button(page, 'Balances').click();
  await expect(bookRows(page).first()).toHaveText('111Cash91,000');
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
