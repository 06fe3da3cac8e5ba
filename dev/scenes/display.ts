import type { Page } from 'playwright-core';
import { waitForStableDom } from './waitForStableDom';

export const viewports = {
  '390': { width: 390, height: 844 },
  '320': { width: 320, height: 568 },
  wide: { width: 1280, height: 800 },
};

export type Display = {
  viewportName: keyof typeof viewports;
  colorScheme: 'light' | 'dark';
};

/** Resizes `page` and switches its colour scheme without a reload. */
export async function setDisplay(
  page: Page,
  { viewportName, colorScheme }: Display,
): Promise<void> {
  await page.setViewportSize(viewports[viewportName]);
  await page.emulateMedia({ colorScheme });
  await waitForStableDom(page);
}
