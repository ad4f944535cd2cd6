import path from 'node:path';
import {buildPreview} from '~/preview/build';
import {ensureChromium} from '~/support/programs/chromium';

export default async function globalSetup() {
  ensureChromium();
  if (!process.env.SKIP_BUILD) {
    await buildPreview(path.resolve(__dirname, '../..'));
  }
}
