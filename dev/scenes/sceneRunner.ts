import type { Browser, BrowserContextOptions, Page } from 'playwright-core';
import { startTestServer } from '../support';
import { launchBrowser, newPhone, signInOnScreen } from '../support/browser';
import { expectText } from '../support/pageActions';
import { createSceneFixtures, type SceneFixtures } from './fixtures';
import type { AccountName, Scene } from './scene';
import { waitForStableDom } from './waitForStableDom';

type StorageState = BrowserContextOptions['storageState'];

export type SceneOptions = BrowserContextOptions & {
  /** Multiplies the browser's default font size. */
  fontScale?: number;
};

export type SceneRunner = {
  browser: Browser;
  fixtures: SceneFixtures;
  /** Opens `scene` in a new browser context, calls `inspect`, and closes the context. */
  runScene<Result>(
    scene: Scene,
    inspect: (page: Page) => Promise<Result>,
    options?: SceneOptions,
  ): Promise<Result>;
  stop(): Promise<void>;
};

const timeoutMs = 60_000;
const defaultFontSizePx = 16;

// A paged list keeps a skeleton after its last row, so those below the viewport are ignored.
const noVisibleSkeletonExpression = `[...document.querySelectorAll('[aria-label=Loading]')]
  .map(element => element.getBoundingClientRect())
  .every(({ top, height }) => height === 0 || top >= innerHeight)`;

function resolvePath(
  { name, path }: Scene,
  { pathParams }: SceneFixtures,
): string {
  return path.replace(/:(\w+)/g, (_match, paramName: string) => {
    const value = pathParams[paramName];
    if (!value) {
      throw new Error(`Scene "${name}": pathParams.${paramName} is ${value}`);
    }
    return encodeURIComponent(value);
  });
}

async function setFontScale(page: Page, fontScale: number): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Page.setFontSizes', {
    fontSizes: { standard: Math.round(defaultFontSizePx * fontScale) },
  });
}

async function injectApiFault(
  page: Page,
  fault: Scene['apiFault'],
): Promise<void> {
  await page.route(
    url => !url.pathname.startsWith('/app/'),
    route => (fault === 'error' ? route.fulfill({ status: 500 }) : undefined),
  );
}

async function waitForContent(page: Page, scene: Scene): Promise<void> {
  await page.getByRole('heading').first().waitFor();
  if (scene.apiFault !== 'pending') {
    await page.waitForFunction(noVisibleSkeletonExpression);
  }
  await waitForStableDom(page);
}

/** Starts the real server with the scene fixtures, and Chromium. Needs the built app in `dist/`. */
export async function startSceneRunner(): Promise<SceneRunner> {
  const [server, browser] = await Promise.all([
    startTestServer(),
    launchBrowser(),
  ]);
  const fixtures = await createSceneFixtures(server);
  const emails = {
    sample: fixtures.sample.manager.member.email,
    empty: fixtures.emptyAgencyManager.member.email,
    newcomer: 'alex@example.com',
  };
  const storageStates = new Map<AccountName, Promise<StorageState>>();

  async function createStorageState(email: string): Promise<StorageState> {
    const page = await newPhone(browser, { serviceWorkers: 'block' });
    page.setDefaultTimeout(timeoutMs);
    await signInOnScreen(page, server, email, 'more/about');
    const storageState = await page.context().storageState({ indexedDB: true });
    await page.context().close();
    return storageState;
  }

  async function getStorageState(account: AccountName): Promise<StorageState> {
    if (account !== 'signedOut' && !storageStates.has(account)) {
      storageStates.set(account, createStorageState(emails[account]));
    }
    return storageStates.get(account);
  }

  return {
    browser,
    fixtures,
    async runScene(scene, inspect, { fontScale, ...contextOptions } = {}) {
      const page = await newPhone(browser, {
        storageState: await getStorageState(scene.account ?? 'sample'),
        serviceWorkers: 'block',
        reducedMotion: 'reduce',
        ...contextOptions,
      });
      page.setDefaultTimeout(timeoutMs);
      try {
        if (fontScale) {
          await setFontScale(page, fontScale);
        }
        if (scene.apiFault) {
          await injectApiFault(page, scene.apiFault);
        }
        await page.goto(server.url + resolvePath(scene, fixtures));
        if (scene.interact) {
          await waitForContent(page, scene);
          await scene.interact(page);
          // Clears the hover style of the last control that was clicked.
          await page.mouse.move(0, 0);
        }
        await expectText(page, scene.expectedText);
        await waitForContent(page, scene);
        return await inspect(page);
      } finally {
        await page.context().close();
      }
    },
    async stop() {
      await browser.close();
      await server.stop();
    },
  };
}
