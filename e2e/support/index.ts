import type { BrowserContextOptions, Page } from 'playwright-core';
import { afterAll, expect, onTestFinished } from 'vitest';
import { startTestServer, type TestServer, type User } from '../../dev/support';
import {
  launchBrowser,
  newPhone,
  signInOnScreen,
} from '../../dev/support/browser';

export * from '../../dev/support';
export * from '../../dev/support/pageActions';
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
