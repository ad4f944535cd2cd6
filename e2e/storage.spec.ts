import {readFileSync} from 'node:fs';
import type {Page} from '@playwright/test';
import {backUp} from '~/support/standIns/backups';
import {line, seedWith, slip, TODAY} from '~/support/books/seeds';
import {startApp} from '~/support/standIns/testApp';
import {button, expect, expectAccessible, test, text} from './support/app';
import {restoreFrom} from './support/backup';
import {rowAction, rows} from './support/list';
import {storeValues} from './support/storage';

const seed = seedWith(
  ['コピー用紙', '切手'].map(words =>
    slip('payment', TODAY, [line(728, 111, 300, words)]),
  ),
);

/** Puts other text in the stored value of that name, and gives the text that was there. */
const overwrite = (page: Page, name: string, value: string) =>
  page.evaluate(
    async ([wanted, next]) => {
      const result = <T>(request: IDBRequest<T>) =>
        new Promise<T>(
          resolve => (request.onsuccess = () => resolve(request.result)),
        );
      const database = await result(indexedDB.open('books'));
      const entries = database
        .transaction('entries', 'readwrite')
        .objectStore('entries');
      const keys = (await result(entries.getAllKeys())) as string[];
      const key = keys.find(each => each.endsWith(wanted))!;
      const before: string = await result(entries.get(key));
      entries.put(next, key);
      await new Promise(resolve => (entries.transaction.oncomplete = resolve));
      return before;
    },
    [name, value],
  );

test('damaged books show the recovery screen, which retries or restores', async ({
  openApp,
}) => {
  const page = await openApp({seed});
  await expect(rows(page)).toHaveCount(2);
  const sound = await overwrite(page, 'slips/2027-01', '1\n[{"id');
  await page.reload();
  await expect(
    text(page, 'Part of the stored books is damaged (slips/2027-01)'),
  ).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Retry').click();
  await expect(text(page, 'The books could not be opened')).toBeVisible();
  expect(await overwrite(page, 'slips/2027-01', sound)).toBe('1\n[{"id');
  await button(page, 'Retry').click();
  await expect(rows(page)).toHaveCount(2);

  await overwrite(page, 'accounts', '');
  await page.reload();
  await restoreFrom(page, await backUp(await startApp({seed})));
  await expect(
    text(page, /which could not be opened, will be erased/),
  ).toBeVisible();
  await button(page, 'Replace the books').click();
  await expect(rows(page)).toHaveCount(2);
});

test('a second tab is told so, and cannot overwrite the first', async ({
  openApp,
}) => {
  const first = await openApp({seed});
  await expect(rows(first)).toHaveCount(2);
  const second = await first.context().newPage();
  await second.goto(first.url());
  await expect(
    text(second, /^These books are open in another tab/),
  ).toBeVisible();
  await expect(second.getByRole('button')).toHaveText(['Retry']);

  await rowAction(first, '切手', 'Delete');
  await expect(rows(first)).toHaveCount(1);
  await button(second, 'Retry').click();
  await expect(
    text(second, /^These books are open in another tab/),
  ).toBeVisible();
  await first.close();
  await button(second, 'Retry').click();
  await expect(rows(second)).toHaveText([/コピー用紙/]);
});

test('books that 0.1.0 stored open, with their settings', async ({openApp}) => {
  const page = await openApp();
  await expect(button(page, 'Restore from a backup')).toBeVisible();
  const fixture = '__tests__/fixtures/format-1/device.json';
  await storeValues(page, JSON.parse(readFileSync(fixture, 'utf8')).values);
  await page.reload();
  // The sample holds a login, whose token this browser lacks.
  await expect(text(page, /^もう一度ログインしてください/)).toBeVisible();
  await button(page, '戻る').click();
  await expect(text(page, '写し').first()).toBeVisible();
});
