import type {Page} from '@playwright/test';

/** Writes under the app's own keys. It shows after a reload. */
export const storeValues = (page: Page, values: Record<string, string>) =>
  page.evaluate(async all => {
    const opening = indexedDB.open('books');
    await new Promise(resolve => (opening.onsuccess = resolve));
    const entries = opening.result
      .transaction('entries', 'readwrite')
      .objectStore('entries');
    Object.entries(all).forEach(([key, value]) => entries.put(value, key));
    await new Promise(resolve => (entries.transaction.oncomplete = resolve));
  }, values);
