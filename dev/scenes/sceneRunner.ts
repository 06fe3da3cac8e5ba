import type { Browser, Page } from 'playwright-core';
import { startTestServer } from '../support';
import { launchBrowser } from '../support/browser';
import { expectText } from '../support/pageActions';
import { viewports, type Display } from './display';
import { createSceneFixtures, type SceneFixtures } from './fixtures';
import { PagePool } from './pagePool';
import type { AccountName, Scene } from './scene';
import { waitForStableDom } from './waitForStableDom';

export type SceneOptions = Partial<Display> & {
  reducedMotion?: 'reduce' | 'no-preference';
  /** Multiplies the browser's default font size. */
  fontScale?: number;
};

export type SceneRunner = {
  browser: Browser;
  fixtures: SceneFixtures;
  /** Opens `scene`, and calls `inspect` once it has rendered. */
  runScene<Result>(
    scene: Scene,
    inspect: (page: Page) => Promise<Result>,
    options?: SceneOptions,
  ): Promise<Result>;
  stop(): Promise<void>;
};

const defaultFontSizePx = 16;
const skeletonTimeoutMs = 30_000;

const errorResponse = {
  status: 500,
  json: {
    error: {
      code: 'server_error',
      message: 'Something went wrong. Try again.',
    },
  },
};

// A paged list keeps a skeleton after its last row, so those below the viewport are ignored.
const hasVisibleSkeletonExpression = `[...document.querySelectorAll('[aria-label=Loading]')]
  .map(element => element.getBoundingClientRect())
  .some(({ top, height }) => height > 0 && top < innerHeight)`;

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

async function applyOptions(
  page: Page,
  {
    viewportName = '390',
    colorScheme = 'light',
    reducedMotion = 'reduce',
    fontScale = 1,
  }: SceneOptions,
): Promise<void> {
  await page.setViewportSize(viewports[viewportName]);
  await page.emulateMedia({ colorScheme, reducedMotion });
  await setFontScale(page, fontScale);
}

async function injectApiFault(
  page: Page,
  fault: Scene['apiFault'],
): Promise<void> {
  await page.route(
    url => !url.pathname.startsWith('/app/'),
    route => (fault === 'error' ? route.fulfill(errorResponse) : undefined),
  );
}

// `page.waitForFunction` polls a string with `eval`, which the app's Content Security Policy blocks.
async function waitForNoSkeleton(page: Page): Promise<void> {
  const deadline = Date.now() + skeletonTimeoutMs;
  while (await page.evaluate(hasVisibleSkeletonExpression)) {
    if (Date.now() > deadline) {
      throw new Error(
        `A skeleton is still visible after ${skeletonTimeoutMs} ms at ${page.url()}`,
      );
    }
    await page.waitForTimeout(100);
  }
}

async function waitForContent(page: Page, scene: Scene): Promise<void> {
  await page.getByRole('heading').first().waitFor();
  if (scene.apiFault !== 'pending') {
    await waitForNoSkeleton(page);
  }
  await waitForStableDom(page);
}

/** Navigates inside the app if it is loaded, which is several times faster than a reload. */
async function navigateTo(page: Page, url: string): Promise<void> {
  if (page.url().includes('/app/') && url.includes('/app/')) {
    await page.evaluate(
      `history.replaceState(null, '', ${JSON.stringify(url)})`,
    );
    await page.evaluate("dispatchEvent(new PopStateEvent('popstate'))");
    await waitForStableDom(page);
  } else {
    await page.goto(url);
  }
}

async function openScene(
  page: Page,
  scene: Scene,
  serverUrl: string,
  fixtures: SceneFixtures,
): Promise<void> {
  if (scene.apiFault) {
    await injectApiFault(page, scene.apiFault);
  }
  await navigateTo(page, serverUrl + resolvePath(scene, fixtures));
  if (scene.interact) {
    await waitForContent(page, scene);
    await scene.interact(page, fixtures);
    // Clears the hover style of the last control that was clicked.
    await page.mouse.move(0, 0);
  }
  await expectText(page, scene.expectedText);
  await waitForContent(page, scene);
}

/** Starts the real server with the scene fixtures, and Chromium. Needs the built app in `dist/`. */
export async function startSceneRunner(): Promise<SceneRunner> {
  const [server, browser] = await Promise.all([
    startTestServer(),
    launchBrowser(),
  ]);
  const fixtures = await createSceneFixtures(server);
  const pagePools: Record<AccountName, PagePool> = {
    sample: new PagePool(browser, server, fixtures.sample.manager.member.email),
    empty: new PagePool(
      browser,
      server,
      fixtures.emptyAgencyManager.member.email,
    ),
    newcomer: new PagePool(browser, server, 'alex@example.com'),
    signedOut: new PagePool(browser, server),
  };

  return {
    browser,
    fixtures,
    async runScene(scene, inspect, options = {}) {
      const pagePool = pagePools[scene.account ?? 'sample'];
      const reuseKey = JSON.stringify([options, scene.apiFault]);
      const page = await pagePool.acquirePage(reuseKey);
      try {
        await applyOptions(page, options);
        await openScene(page, scene, server.url, fixtures);
        return await inspect(page);
      } catch (error) {
        await page.screenshot({ path: `screenshots/failed/${scene.name}.png` });
        throw error;
      } finally {
        // An interaction can leave drafts or unsent commands behind.
        pagePool.releasePage(page, scene.interact ? undefined : reuseKey);
      }
    },
    async stop() {
      await browser.close();
      await server.stop();
    },
  };
}
