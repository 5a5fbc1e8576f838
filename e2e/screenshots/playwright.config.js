import { defineConfig } from '@playwright/test';

import endToEndConfig from '../playwright.config';

export default defineConfig({
  ...endToEndConfig,
  testMatch: '*.capture.js',
  outputDir: '../../test-results',
  timeout: 300_000,
  use: { ...endToEndConfig.use, contextOptions: { reducedMotion: 'reduce' } },
  projects: ['en', 'he'].map((language) => ({ name: language, use: { language } })),
});
