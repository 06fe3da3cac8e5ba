import type { Browser, BrowserContextOptions, Page } from 'playwright-core';
import type { TestServer } from '../support';
import { newPhone, signInOnScreen } from '../support/browser';

type StorageState = BrowserContextOptions['storageState'];

const timeoutMs = 60_000;

// Deletes the cache, the outbox and the drafts. The session stays, so the page remains signed in.
const clearStorageScript = `(async () => {
  const toPromise = request => new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
  for (const { name } of await indexedDB.databases()) {
    const database = await toPromise(indexedDB.open(name));
    for (const storeName of database.objectStoreNames) {
      const store = database.transaction(storeName, 'readwrite').objectStore(storeName);
      const keys = await toPromise(store.getAllKeys());
      keys.filter(key => key !== 'v1|session').forEach(key => store.delete(key));
      await new Promise(resolve => { store.transaction.oncomplete = resolve; });
    }
    database.close();
  }
})()`;

/** Reuses the pages of one account, because a new browser context costs more CPU than a scene does. */
export class PagePool {
  private readonly idlePages: { page: Page; reuseKey?: string }[] = [];
  private storageState?: Promise<StorageState>;

  /** Without `email`, the pages are signed out. */
  constructor(
    private readonly browser: Browser,
    private readonly server: TestServer,
    private readonly email?: string,
  ) {}

  /** Returns a page whose app is still loaded if it was released with the same `reuseKey`, and a blank one otherwise. */
  async acquirePage(reuseKey: string): Promise<Page> {
    this.storageState ??= this.createStorageState();
    const idlePage = this.idlePages.pop();
    if (!idlePage) {
      return this.createPage(await this.storageState);
    }
    if (idlePage.reuseKey !== reuseKey) {
      await this.resetPage(idlePage.page);
    }
    return idlePage.page;
  }

  releasePage(page: Page, reuseKey?: string): void {
    this.idlePages.push({ page, reuseKey });
  }

  private async resetPage(page: Page): Promise<void> {
    // Unload the app before reconnecting, so that its outbox is never sent.
    if (!(await page.evaluate('navigator.onLine'))) {
      await page.goto('about:blank');
      await page.context().setOffline(false);
    }
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    // A document of the app's origin that runs no script.
    await page.goto(`${this.server.url}/health`);
    await page.evaluate(clearStorageScript);
  }

  private async createPage(storageState?: StorageState): Promise<Page> {
    const page = await newPhone(this.browser, {
      storageState,
      serviceWorkers: 'block',
    });
    page.setDefaultTimeout(timeoutMs);
    return page;
  }

  private async createStorageState(): Promise<StorageState> {
    if (!this.email) {
      return undefined;
    }
    const page = await this.createPage();
    await signInOnScreen(page, this.server, this.email, 'more/about');
    const storageState = await page.context().storageState({ indexedDB: true });
    await page.context().close();
    return storageState;
  }
}
