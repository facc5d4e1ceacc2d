import { expect, type Page } from '@playwright/test';

const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
];
const MAXIMUM_OVERFLOW = 2_400;
const REDRAW_DELAY_MS = 300;

/** Returns the height of the content that the visible scroll views hide. Runs in the page. */
function measureOverflow(): number {
  const overflows = [...document.querySelectorAll('div')]
    .filter((element) => getComputedStyle(element).overflowY === 'auto')
    .filter((element) => !element.closest('[aria-hidden="true"]'))
    .map((element) => element.scrollHeight - element.clientHeight);
  return Math.max(0, ...overflows);
}

/** Writes the current screen at full length to `screenshots/<name>.<width>.<theme>.png`. */
export async function captureScreen(
  page: Page,
  name: string,
  { isLoading = false } = {},
): Promise<void> {
  if (!isLoading) await expect(page.locator('[aria-busy="true"]:visible')).toHaveCount(0);

  for (const { width, height } of VIEWPORTS) {
    await page.setViewportSize({ width, height });
    await page.waitForTimeout(REDRAW_DELAY_MS);
    const overflow = Math.min(MAXIMUM_OVERFLOW, await page.evaluate(measureOverflow));
    await page.setViewportSize({ width, height: height + overflow });

    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(REDRAW_DELAY_MS);
      await page.screenshot({
        path: `screenshots/${name}.${width}.${colorScheme}.png`,
        style: '[aria-label="Dev menu"] { display: none !important }',
      });
    }
    await page.setViewportSize({ width, height });
  }
}
