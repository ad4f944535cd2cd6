import type {Page} from '@playwright/test';
import {SIZES} from './app';

/** For pictures only: layout is measured over several frames, and no event says that it has ended. */
export const settled = (page: Page) => page.waitForTimeout(400);

/** With LOOK=folder, saves the screen there at each size and in the dark. LOOK_AT narrows it by name. */
export async function look(page: Page, name: string): Promise<void> {
  const {LOOK, LOOK_AT = ''} = process.env;
  if (!LOOK || !RegExp(LOOK_AT).test(name)) {
    return;
  }
  const take = async (suffix: string) => {
    await settled(page);
    await page.screenshot({path: `${LOOK}/${name}-${suffix}.png`});
  };
  for (const size of ['portrait', 'phone', 'landscape'] as const) {
    await page.setViewportSize(SIZES[size]);
    await take(size);
  }
  await page.emulateMedia({colorScheme: 'dark'});
  await take('dark');
  await page.emulateMedia({colorScheme: 'light'});
}
