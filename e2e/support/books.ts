import type {Page} from '@playwright/test';
import {readFileSync} from 'node:fs';
import {pdfPages, textsOf} from '~/support/programs/pdfPages';
import {button, expect, tab, text} from './app';

/** Opens the Books tab on a book, for the month of today until a period is chosen. */
export async function openBook(page: Page, name = 'Cash book') {
  await tab(page, 'Books').click();
  await tab(page, name).click();
}

export async function openGraph(page: Page, name: string) {
  await tab(page, 'Graphs').click();
  await tab(page, name).click();
}

/** A figure above the book, such as "Closing balance". */
export const figure = (page: Page, label: string) =>
  page
    .getByRole('group')
    .filter({has: page.getByText(label, {exact: true})})
    .getByText(/^-?¥?[\d,]+$/);

/** `await expectClosing(page, '¥7,000')` from any tab. */
export async function expectClosing(page: Page, amount: string) {
  await openBook(page);
  await expect(figure(page, 'Closing balance')).toHaveText(amount);
}

export const bookFrame = (page: Page) =>
  page.locator('iframe:not([aria-hidden]):visible');

/** The rows of the book in view, without its column heads. */
export const bookRows = (page: Page) =>
  bookFrame(page).contentFrame().locator('tbody tr');

export async function choosePeriod(page: Page, shown: string, usual: string) {
  await page.getByRole('button', {name: shown}).click();
  await button(page, usual).click();
}

/** Share, then Save PDF once the preview shows. */
export async function savedPdf(page: Page) {
  await button(page, 'Share').click();
  await expect(page.locator('[data-page="1"] canvas')).toBeVisible();
  const saving = page.waitForEvent('download');
  await button(page, 'Save PDF').click();
  const file = await saving;
  await expect(text(page, 'PDF saved')).toBeVisible();
  return {
    name: file.suggestedFilename(),
    texts: pdfPages(readFileSync(await file.path())).flatMap(textsOf),
  };
}
