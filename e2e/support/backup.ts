import type {Page} from '@playwright/test';
import {button} from './app';

/** Chooses the file, from Setup, Settings or the recovery screen, in either language. */
export async function restoreFrom(page: Page, buffer: Buffer): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await button(page, /^(Restore from a backup|バックアップから復元)/).click();
  await (
    await chooser
  ).setFiles({name: 'backup.tar', mimeType: 'application/x-tar', buffer});
}
