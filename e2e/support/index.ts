import type { BrowserContextOptions, Locator, Page } from 'playwright-core';
import { afterAll, expect, onTestFinished } from 'vitest';
import { startTestServer, type TestServer, type User } from '../../dev/support';
import {
  launchBrowser,
  newPhone,
  signInOnScreen,
} from '../../dev/support/browser';

export * from '../../dev/support';
export { signInOnScreen };

type Product = {
  server: TestServer;
  /** A phone of its own, signed in as the user if there is one. An error on its page fails the test. */
  openPhone(
    user?: User,
    path?: string,
    options?: BrowserContextOptions,
  ): Promise<Page>;
};

/** The real server and the built app in Chromium, for the tests of one file. */
export async function productForFile(
  environment?: NodeJS.ProcessEnv,
): Promise<Product> {
  const [server, browser] = await Promise.all([
    startTestServer(environment),
    launchBrowser(),
  ]);
  afterAll(async () => {
    await browser.close();
    await server.stop();
  });
  return {
    server,
    async openPhone(user, path, options) {
      const page = await newPhone(browser, options);
      const errors: Error[] = [];
      page.on('pageerror', error => errors.push(error));
      onTestFinished(async ({ task }) => {
        if (task.result?.state === 'fail' && !page.isClosed()) {
          await page.screenshot({
            path: `screenshots/failed/${task.name.replace(/\W+/g, '-').slice(0, 60)}.png`,
          });
        }
        await page.context().close();
        expect(errors).toEqual([]);
      });
      if (user) {
        await signInOnScreen(page, server, user.member.email, path);
      }
      return page;
    },
  };
}

type Area = Page | Locator;
type Role = Parameters<Page['getByRole']>[0];

export function tap(
  area: Area,
  name: string | RegExp,
  role: Role = 'button',
): Promise<void> {
  // The last match is the one on top, when a sheet or dialog repeats a name from its screen.
  return area.getByRole(role, { name, exact: true }).last().click();
}

export function fill(area: Area, name: string, text: string): Promise<void> {
  return area
    .getByLabel(name, { exact: true })
    .filter({ visible: true })
    .last()
    .fill(text);
}

/** Waits until the text is on show, and fails if it never is. */
export function expectText(area: Area, text: string | RegExp): Promise<void> {
  return area.getByText(text).filter({ visible: true }).first().waitFor();
}

export function expectNoText(area: Area, text: string | RegExp): Promise<void> {
  return area
    .getByText(text)
    .filter({ visible: true })
    .first()
    .waitFor({ state: 'detached' });
}
