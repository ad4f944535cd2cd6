import type {Page} from '@playwright/test';
import {strFromU8, unzipSync} from 'fflate';
import {readFile} from 'node:fs/promises';
import {line, seedWith, slip} from '~/support/books/seeds';
import {
  sampleBatch,
  sampleFile,
  sampleLine,
  sampleSlip,
} from '~/support/books/serverSamples';
import {
  button,
  expect,
  expectAccessible,
  field,
  tab,
  text,
} from './support/app';
import {openBook} from './support/books';
import {signInAsStaff, test} from './support/firm';
import {look} from './support/look';

async function saved(page: Page, action: string): Promise<Buffer> {
  const download = page.waitForEvent('download');
  await button(page, action).click();
  return readFile(await (await download).path());
}

const inDialog = (page: Page, name: string) =>
  page.getByRole('dialog').getByRole('button', {name, exact: true});

test('staff export a client under their own account names, and not twice', async ({
  openApp,
  server,
  firm,
}) => {
  const {api, business} = await server.createClient(firm);
  const file = sampleFile(business.id);
  await api.uploadMedia(file);
  const batch = sampleBatch(business, [
    sampleSlip({
      receipts: [file.receipt],
      lines: [sampleLine({description: '𠮷田様 打合せ'})],
    }),
  ]);
  await api.submitBatch(batch);
  await firm.staff.api.acceptBatch(batch.id);
  const page = await openApp();
  await signInAsStaff(page, firm);
  await tab(page, 'Clients').click();
  await button(page, /喫茶みどり/)
    .first()
    .click();
  await button(page, 'Export').click();

  await button(page, /^Your names for accounts/).click();
  await look(page, 'export-names');
  await button(page, /^会議費/).click();
  await field(page, 'Name in your software').fill('現金');
  await inDialog(page, 'Save').click();
  await expect(text(page, /Two accounts cannot share a name/)).toBeVisible();
  await field(page, 'Name in your software').fill('打合会議費');
  await page.keyboard.press('Enter');
  await expect(text(page, '→ 打合会議費')).toBeVisible();
  await page.keyboard.press('Escape');
  await look(page, 'export-form');
  await inDialog(page, 'Export').click();
  await expect(text(page, /lacks 𠮷/)).toBeVisible();
  await expectAccessible(page);
  await look(page, 'export-summary');
  const files = unzipSync(await saved(page, 'Save file'));
  const stem = '喫茶みどり_2026-05-01_2026-05-31';
  expect(Object.keys(files)).toEqual([
    `${stem}_yayoi_2026-001.txt`,
    'receipts/2026-05-12_出金1_1.jpg',
    `${stem}_notes.txt`,
  ]);
  expect(
    new TextDecoder('shift_jis').decode(Object.values(files)[0]),
  ).toContain('"打合会議費"');
  await expect(text(page, 'Exported. Slips: 1')).toBeVisible();

  await tab(page, 'Inbox').click();
  await page.getByRole('radio', {name: 'Accepted'}).click();
  await look(page, 'export-inbox');
  await expect(text(page, /^Exported \d+ \w+$/)).toBeVisible();
  await button(page, /^喫茶みどり/).click();
  await look(page, 'export-batch');
  await button(page, 'Export').click();
  await inDialog(page, 'Export').click();
  await expect(text(page, /has been exported before$/)).toBeVisible();
  await page.getByRole('radio', {name: 'Export again'}).click();
  await expect(text(page, /has been exported before$/)).toBeHidden();
  await page.getByRole('radio', {name: 'CSV'}).click();
  await look(page, 'export-again');
  await inDialog(page, 'Export').click();
  const [csv] = Object.values(unzipSync(await saved(page, 'Save file')));
  expect(strFromU8(csv)).toContain('"𠮷田様 打合せ"');
});

test('a bookkeeper saves the journal as csv', async ({openApp}) => {
  const page = await openApp({
    seed: seedWith([
      slip('payment', '2027-01-05', [line(728, 111, 3000, '=紙')]),
    ]),
  });
  await openBook(page, 'Journal book');
  await button(page, 'Share').click();
  await expect(button(page, 'Save PDF')).toBeVisible();
  await look(page, 'export-books');
  const csv = (await saved(page, 'Save CSV')).toString();
  expect(csv).toMatch(
    /^\uFEFF"日付".*\r\n"2027\/01\/05","出金",.*,3000,.*"'=紙"/,
  );
});
