import path from 'node:path';

import type { Page } from 'playwright-core';

import { ARTIFACTS_DIRECTORY } from '../scripts/launcher/script';
import { PHONE_VIEWPORT } from './PreviewDevice';

export const SCREENSHOT_DIRECTORY = path.join(ARTIFACTS_DIRECTORY, 'screenshots');

/** Longer than the longest transition, which is the stack navigator's. */
const ANIMATION_MS = 600;

/** The last variant is the one in which scenes are driven. */
const VARIANTS = [
  {
    name: 'small',
    colorScheme: 'light',
    viewport: { width: 320, height: 568 },
    top: 20,
    bottom: 0,
  },
  { name: 'dark', colorScheme: 'dark', viewport: PHONE_VIEWPORT, top: 47, bottom: 34 },
  { name: 'light', colorScheme: 'light', viewport: PHONE_VIEWPORT, top: 47, bottom: 34 },
] as const;

/** Writes `<variant>/<stateName>.png` for each size and color scheme. */
export async function captureVariants(page: Page, stateName: string, isScrolledToEnd: boolean) {
  const session = await page.context().newCDPSession(page);
  for (const { name, colorScheme, viewport, top, bottom } of VARIANTS) {
    // React Native Web misses a change of color scheme in a frame in which it also renders a resize.
    await page.emulateMedia({ colorScheme });
    await page.evaluate(() => new Promise(requestAnimationFrame));
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: { top, bottom } });
    await page.setViewportSize(viewport);
    await page.waitForTimeout(ANIMATION_MS);
    await scrollFrontScreen(page, isScrolledToEnd ? Number.MAX_SAFE_INTEGER : 0);
    await page.screenshot({ path: path.join(SCREENSHOT_DIRECTORY, name, `${stateName}.png`) });
  }
}

async function scrollFrontScreen(page: Page, offset: number): Promise<void> {
  await page.locator('div:not([aria-hidden="true"] *)').evaluateAll((elements, top) => {
    for (const element of elements) {
      const isScrollable = ['auto', 'scroll'].includes(getComputedStyle(element).overflowY);
      if (isScrollable) element.scrollTop = Math.min(top, element.scrollHeight);
    }
  }, offset);
}
