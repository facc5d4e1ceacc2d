import { test as baseTest, expect, type Page } from '@playwright/test';

/** Playwright's `test`, which also fails on a page error or a request to another host. */
export const test = baseTest.extend({
  page: async ({ page, baseURL }, runTest) => {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(error.stack ?? error.message));
    page.on('console', (message) => message.type() === 'error' && problems.push(message.text()));
    page.on('request', (request) => {
      const url = request.url();
      if (url.startsWith('http') && new URL(url).origin !== baseURL)
        problems.push(`request to ${url}`);
    });
    await runTest(page);
    expect(problems).toEqual([]);
  },
});

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

export async function fillField(page: Page, name: string, text: string): Promise<void> {
  const field = page.getByRole('textbox', { name, exact: true });
  await field.fill(text);
  await field.blur();
}

/** Runs an action of the dev menu and waits until it has finished. */
export async function runDevAction(page: Page, label: string): Promise<void> {
  await pressButton(page, 'Dev menu');
  await pressButton(page, label);
  await expect(page.getByRole('button', { name: 'Dev menu' })).toBeVisible();
}

/** Opens `url` on the first day of the trial, after running the dev actions in `actionLabels`. */
export async function openApp(page: Page, url: string, actionLabels: string[] = []): Promise<void> {
  await page.goto('/');
  for (const label of ['Trial day 1', ...actionLabels]) await runDevAction(page, label);
  if (url !== '/') await page.goto(url);
  await expect(page.getByRole('button', { name: 'Dev menu' })).toBeVisible();
}
