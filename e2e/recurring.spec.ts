import type {Page} from '@playwright/test';
import {bills, rents} from '~/support/books/copySamples';
import {line, seedWith, slip, TODAY} from '~/support/books/seeds';
import {
  button,
  expect,
  expectAccessible,
  field,
  test,
  text,
} from './support/app';
import {countTaps, keyIn, save, tapKeys} from './support/entry';
import {rowAction, rows} from './support/list';
import {look} from './support/look';

const cards = (page: Page) => page.getByTestId('due').filter({visible: true});
const gridRows = (page: Page) => page.getByTestId('grid-row');

test('@copy a card settles its own period, asks when in doubt, and is due again when its slip is not it', async ({
  openApp,
}) => {
  const parking = [1, 2].flatMap(n =>
    [9, 10, 11].map(month =>
      slip('payment', `2026-${String(month).padStart(2, '0')}-15`, [
        line(737, 111, 11_000, `第${n}駐車場`),
      ]),
    ),
  );
  const typed = slip('transfer', TODAY, [line(737, 121, 120_000, '店舗賃料')]);
  const december = slip('payment', '2026-12-15', [
    line(737, 111, 11_000, '第2駐車場'),
  ]);
  const page = await openApp({
    seed: seedWith([...rents(), ...parking, december, typed]),
  });
  await expect(cards(page)).toHaveText([
    /1月分 家賃25 Jan.*Already entered as this\?6 Jan {1,2}店舗賃料/,
    /第1駐車場Late15 Dec/,
    /第1駐車場15 Jan/,
    /第2駐車場15 Jan/,
  ]);
  await look(page, 'due-cards');
  await button(page, 'Yes, that’s it').click();
  await button(page, /^第2駐車場/).click();
  await expect(text(page, 'For January 2027')).toBeVisible();
  await save(page);
  await expect(cards(page)).toHaveText([/第1駐車場Late/, /第1駐車場15 Jan/]);

  await button(page, 'Options for 第1駐車場').first().click();
  await button(page, 'Skip this one').click();
  await expect(cards(page)).toHaveCount(1);
  await page.reload();
  await button(page, 'Due this month (1): Show all').click();
  await expect(page.getByTestId('entered')).toHaveText([
    /第2駐車場/,
    /店舗賃料/,
  ]);
  await look(page, 'due-month');
  await expectAccessible(page);
  await button(page, 'Not this one').last().click();
  await expect(cards(page)).toHaveText([/第1駐車場/, /1月分 家賃/]);
  await button(page, 'Previous month').click();
  await button(page, 'Offer again').click();
  await button(page, 'Next month').click();
  await expect(cards(page)).toHaveCount(3);
});

test('@copy Repeat this sets one up at once, and the list changes and ends it', async ({
  openApp,
}) => {
  const tax = slip('transfer', '2026-10-30', [
    line(737, 121, 45_000, '第2倉庫 賃料 第3期'),
  ]);
  const page = await openApp({seed: seedWith([tax])});
  await button(page, 'Go to October 2026').click();
  await rowAction(page, '第2倉庫', 'Repeat this');
  await page.getByRole('radio', {name: 'Every quarter'}).click();
  await page.getByRole('checkbox', {name: /第3期/}).click();
  await page.getByRole('radio', {name: 'Next working day'}).click();
  await expect(field(page, 'Next description')).toHaveValue(
    '第2倉庫 賃料 第4期',
  );
  await look(page, 'due-plan');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(cards(page)).toHaveText([/第2倉庫 賃料 第4期1 Feb/]);

  await button(page, /Show all$/).click();
  await page.getByRole('tab', {name: 'All recurring (1)'}).click();
  await button(page, /Every quarter · day 30/).click();
  await field(page, 'Next amount').fill('4万8千');
  await button(page, 'Save').click();
  await look(page, 'due-all');
  await button(page, /¥48,000/).click();
  await button(page, 'End it').click();
  await expect(page.getByTestId('recurring-row')).toContainText('Ended');
  await button(page, 'Undo').click();
  await expect(page.getByTestId('recurring-row')).toContainText('Next: 1 Feb');
});

test('@copy twenty bills with three changed amounts take under 12 taps, and one Undo', async ({
  openApp,
}) => {
  const page = await openApp({seed: seedWith(bills()), hasTouch: true});
  const taps = await countTaps(page);
  await button(page, 'Enter all').tap();
  await expect(text(page, 'Amounts to confirm: 4')).toBeVisible();
  for (const row of [1, 2, 3]) {
    await field(page, `Amount, slip ${row}`).tap();
    await tapKeys(page, [String(row), '5', '00']);
  }
  await look(page, 'grid-due');
  await expectAccessible(page);
  await button(page, 'Save all').tap();
  await expect(page.getByRole('dialog')).toContainText('12月分 携帯電話');
  await button(page, 'Confirm and save').tap();
  await expect(text(page, 'January 2027 (20)')).toBeVisible();
  expect(await taps.take()).toBeLessThan(12);
  await expect(text(page, 'Due this month (0)')).toBeVisible();

  await button(page, 'Undo').click();
  await expect(text(page, 'Due this month (20)')).toBeVisible();
  await button(page, 'Continue').click();
  await expect(field(page, 'Amount, slip 3')).toHaveValue('3,500');
});

test('@copy a month is copied in a grid by keyboard, through a restart, without what is already there', async ({
  openApp,
}) => {
  const paid = (date, amount, words) =>
    slip('payment', date, [line(712, 111, amount, words)]);
  const page = await openApp({
    seed: seedWith([
      paid('2026-12-05', 3000, '新聞代'),
      paid('2026-12-20', 60_000, '12月分 給与 佐藤'),
      paid('2026-12-31', 80_000, '12月分 給与 山田'),
      paid('2027-01-05', 3000, '新聞代'),
    ]),
  });
  await button(page, 'Previous month').click();
  await button(page, 'Select slips').click();
  await button(page, 'Select all').click();
  await button(page, 'Copy to a month').click();
  await expect(gridRows(page).first()).toContainText('Already entered');
  await expect(field(page, 'Description, slip 2')).toHaveValue(
    '1月分 給与 佐藤',
  );
  await field(page, 'Amount, slip 2').click();
  await keyIn(page, '６．５万', '0');
  await field(page, 'Date, slip 2').click();
  await keyIn(page, '22');
  await button(page, 'Save all').click();
  await expect(text(page, 'Amount must be at least 1')).toBeVisible();
  await look(page, 'grid-month');
  await expect(field(page, 'Amount, slip 3')).toBeFocused();
  await page.keyboard.type('81000');
  await button(page, 'Back').click();
  await expect(text(page, 'Copies not saved yet: 3')).toBeVisible();

  await page.reload();
  await button(page, 'Continue').click();
  await expect(page.getByTestId('grid-summary')).toHaveText(/2\s+¥146,000/);
  await button(page, 'Next month').click();
  await button(page, 'Save all').click();
  await expect(rows(page)).toHaveText([
    /28 Feb.*2月分 給与 山田.*¥81,000/,
    /22 Feb.*2月分 給与 佐藤.*¥65,000/,
    /5 Feb.*新聞代/,
  ]);
});
