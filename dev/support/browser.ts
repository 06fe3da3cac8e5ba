import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import {
  chromium,
  type Browser,
  type BrowserContextOptions,
  type Page,
} from 'playwright-core';
import type { SignInTarget } from './accounts';

function findChromium(): string | undefined {
  const folders = (process.env.PATH ?? '').split(delimiter);
  return ['chromium', 'chromium-browser', 'google-chrome']
    .flatMap(name => folders.map(folder => join(folder, name)))
    .find(path => existsSync(path));
}

export function launchBrowser(): Promise<Browser> {
  const executablePath = process.env.CHROMIUM_PATH ?? findChromium();
  if (!executablePath) {
    throw new Error(
      'Install Chromium, or set CHROMIUM_PATH to a Chromium or Chrome program.',
    );
  }
  // Software compositing takes less CPU than an emulated GPU.
  return chromium.launch({ executablePath, args: ['--disable-gpu'] });
}

/** A browser of its own, at the size of a phone. */
export async function newPhone(
  browser: Browser,
  options: BrowserContextOptions = {},
): Promise<Page> {
  const context = await browser.newContext({
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    ...options,
  });
  context.setDefaultTimeout(45_000);
  return context.newPage();
}

/** Signs in as a person would, starting from a path such as `jobs/job/ID`. */
export async function signInOnScreen(
  page: Page,
  { url, mailbox }: SignInTarget,
  email: string,
  path = '',
): Promise<void> {
  await page.goto(`${url}/app/${path}`);
  await page.getByLabel('Work email').fill(email);
  await page.getByRole('button', { name: 'Sign in' }).click();
  const codeBox = page.getByRole('textbox', { name: 'Code', exact: true });
  await codeBox.fill(await mailbox.takeCode(email));
  await codeBox.waitFor({ state: 'detached' });
}
