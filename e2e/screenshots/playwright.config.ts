import {defineConfig} from '@playwright/test';
import base from '~/playwright.config';

export default defineConfig(base, {
  testDir: '.',
  testMatch: 'take.ts',
  globalSetup: '../support/globalSetup.ts',
  outputDir: '../../test-results',
});
