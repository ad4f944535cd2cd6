import {seedWith} from '~/support/books/seeds';
import {
  button,
  expect,
  expectAccessible,
  field,
  test,
  text,
} from './support/app';
import {expectClosing} from './support/books';
import {expectLine, fillLine, save, write} from './support/entry';
import {rowAction, rows, startSlip, todayTotal} from './support/list';

async function setUp(page, cash = '') {
  await field(page, 'Business name').fill('喫茶みどり');
  await field(page, 'Cash').fill(cash);
  await button(page, 'Start').click();
}

test('acceptance 1: after Setup the list is empty and the totals are zero', async ({
  openApp,
}) => {
  const page = await openApp();
  await button(page, 'Start').click();
  await expect(text(page, 'Enter a name')).toBeVisible();
  await expectAccessible(page);
  await setUp(page);
  await expect(text(page, 'No slips yet — tap New.')).toBeVisible();
  for (const name of ['cashIn', 'cashOut', 'sales', 'purchases'] as const) {
    await expect(todayTotal(page, name)).toHaveText(/\D¥0$/);
  }
  await expect(text(page, 'Unsent slips: 0')).toBeVisible();
});

test('acceptance 3: 10,000 less a payment of 3,000 closes the cash book at 7,000, also after a restart', async ({
  openApp,
}) => {
  const page = await openApp();
  await setUp(page, '１０，０００円');
  await startSlip(page, 'payment');
  await fillLine(page, {account: 'Supplies', amount: '3000'});
  await expect(text(page, 'Cash after this slip ¥7,000')).toBeVisible();
  await save(page);
  await expectClosing(page, '¥7,000');
  await page.reload();
  await expectClosing(page, '¥7,000');
});

test('acceptance 4: an amount of 0 blocks Save on every type of slip', async ({
  openApp,
}) => {
  const page = await openApp({seed: seedWith()});
  for (const type of [
    'receipt',
    'payment',
    'sales',
    'purchase',
    'transfer',
  ] as const) {
    await startSlip(page, type);
    await write(page, 'Amount', '0');
    await button(page, 'Save').click();
    await expect(text(page, 'Amount must be at least 1')).toBeVisible();
    await button(page, 'Cancel').click();
    await button(page, 'Discard').click();
  }
  await expect(text(page, 'No slips yet — tap New.')).toBeVisible();
});

test('a double tap on Save makes one slip, and a deleted number is not used again', async ({
  openApp,
}) => {
  const page = await openApp({seed: seedWith()});
  await startSlip(page, 'payment');
  await fillLine(page, {account: '726', amount: '210'});
  await button(page, 'Save').evaluate((saving: HTMLElement) => {
    saving.click();
    saving.click();
  });
  await expect(rows(page)).toHaveText([/No\. 1/]);
  await rowAction(page, '¥210', 'Delete');
  await expect(rows(page)).toHaveCount(0);
  await page.reload();
  await startSlip(page, 'payment');
  await expect(text(page, 'No. 2')).toBeVisible();
});

test('a failed write keeps the form open and says so, and Save works once there is room', async ({
  openApp,
}) => {
  const page = await openApp({seed: seedWith()});
  await startSlip(page, 'payment');
  await fillLine(page, {account: '728', description: '電池', amount: '550'});
  const makeRoom = await page.evaluateHandle(() => {
    const {put} = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The disk is full', 'QuotaExceededError');
    };
    return () => {
      IDBObjectStore.prototype.put = put;
    };
  });
  await button(page, 'Save').click();
  await expect(
    text(page, /^Not saved: the device’s storage refused/).first(),
  ).toBeVisible();
  await expectLine(page, {Description: '電池', Amount: '550'});
  await makeRoom.evaluate(call => call());
  await save(page);
  await page.reload();
  await expect(rows(page)).toHaveText([/No\. 1電池.*¥550Saved/]);
});
