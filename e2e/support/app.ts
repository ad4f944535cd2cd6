import AxeBuilder from '@axe-core/playwright';
import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import path from 'node:path';
import {TODAY} from '~/support/books/seeds';
import type {PreviewConfig} from '~/preview/config';
import {servePreview} from '~/preview/serve';

export {expect};

export const SIZES = {
  landscape: {width: 1180, height: 820},
  portrait: {width: 820, height: 1180},
  phone: {width: 390, height: 844},
};

/** `today: undefined` leaves the app on the browser's own clock. */
type Options = Partial<PreviewConfig> &
  BrowserContextOptions & {before?(page: Page): unknown};

export const test = base.extend<{openApp(options?: Options): Promise<Page>}>({
  /** Each call is another tablet: landscape, English, and empty unless given a seed. */
  openApp: async ({browser}, use) => {
    const open: (BrowserContext | {close(): Promise<void>})[] = [];
    const errors: string[] = [];
    await use(async (options = {}) => {
      const {seed, today, suggestedServer, before, ...browserOptions} = {
        today: TODAY,
        ...options,
      };
      const folder = path.resolve(__dirname, '../../dist/preview');
      const site = await servePreview(folder, 0, {
        storageName: 'books',
        seed,
        today,
        suggestedServer,
      });
      const context = await browser.newContext({
        viewport: SIZES.landscape,
        locale: 'en-GB',
        timezoneId: 'Asia/Tokyo',
        ...browserOptions,
      });
      open.push(context, site);
      const page = await context.newPage();
      page.on('pageerror', error => errors.push(error.stack ?? error.message));
      await before?.(page);
      await page.goto(site.address);
      return page;
    });
    for (const each of open) {
      await each.close();
    }
    expect(errors).toEqual([]);
  },
});

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', {name, exact: true});
export const field = (page: Page, name: string | RegExp) =>
  page.getByRole('textbox', {name, exact: true});
export const tab = (page: Page, name: string) =>
  page.getByRole('tab', {name, exact: true});
/** Screens lower in the stack stay in the page, hidden. */
export const text = (page: Page, words: string | RegExp) =>
  page.getByText(words, {exact: true}).filter({visible: true});

export async function expectAccessible(page: Page) {
  // Axe would wait for ever in a frame whose scripts are off.
  const {violations} = await new AxeBuilder({page})
    .exclude('iframe[sandbox]')
    .analyze();
  const serious = violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .map(
      ({id, nodes}) =>
        `${id}: ${nodes.map(node => node.html.slice(0, 200)).join(' | ')}`,
    );
  expect(serious).toEqual([]);
}
