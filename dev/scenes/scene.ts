import type { Page } from 'playwright-core';
import type { SceneFixtures } from './fixtures';

/** `sample` and `empty` are the managers of those agencies. `newcomer` is signed in, with no agency. */
export type AccountName = 'sample' | 'empty' | 'newcomer' | 'signedOut';

/** One state of one screen. Scenes share a server, so a scene that saves anything goes offline first or has its own record. */
export type Scene = {
  name: string;
  /** URL path. Each `:name` is replaced with that value from `createSceneFixtures`. */
  path: string;
  /** Defaults to `sample`. */
  account?: AccountName;
  /** Makes every API request fail with status 500, or never complete. */
  apiFault?: 'error' | 'pending';
  /** Runs after `path` has loaded. */
  interact?: (page: Page, fixtures: SceneFixtures) => Promise<void>;
  /** Text that is visible once the scene has rendered. */
  expectedText: string | RegExp;
};
