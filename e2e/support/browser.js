import assert from 'node:assert/strict';

import { chromium } from 'playwright-core';

import { CHROMIUM } from './requirements.js';

const WAIT_MS = 30_000;
const DEFAULT_FONT_PX = 16;

// The browser itself logs each refused request, and tests cause those on purpose.
const NETWORK_NOISE = /^Failed to load resource|^WebSocket connection to/;

export const launchBrowser = () => chromium.launch({ executablePath: CHROMIUM });

/** A page the size of a small phone, with storage of its own. `page.errors` collects what it throws. */
export async function newPhone(browser, options = {}) {
  const { width = 360, height = 740, textScale = 1, ...contextOptions } = options;
  const context = await browser.newContext({
    viewport: { width, height },
    hasTouch: true,
    locale: 'en-US',
    reducedMotion: 'reduce',
    ...contextOptions,
  });
  context.setDefaultTimeout(WAIT_MS);
  const page = await context.newPage();

  page.errors = [];
  page.on('pageerror', (error) => page.errors.push(error.stack ?? error.message));
  page.on('console', (line) => {
    if (line.type() === 'error' && !NETWORK_NOISE.test(line.text())) page.errors.push(line.text());
  });

  if (textScale !== 1) {
    const devtools = await context.newCDPSession(page);
    await devtools.send('Page.setFontSizes', {
      fontSizes: { standard: DEFAULT_FONT_PX * textScale },
    });
  }
  return page;
}

/** A phone for the length of test `t`, which fails if the page throws or logs an error. */
export async function openPhone(t, options) {
  const browser = await launchBrowser();
  const page = await newPhone(browser, options);
  t.after(async () => {
    await browser.close();
    assert.deepEqual(page.errors, [], 'the page reported errors');
  });
  return page;
}
