import type { Page } from 'playwright-core';

const stableFrameCount = 8;

// A string, because this package is compiled without DOM types.
const script = `(async () => {
  await document.fonts.ready;
  let frameCount = 0;
  const observer = new MutationObserver(() => { frameCount = 0; });
  observer.observe(document.body, { subtree: true, childList: true, attributes: true });
  while (frameCount++ < ${stableFrameCount}) {
    await new Promise(requestAnimationFrame);
  }
  observer.disconnect();
})()`;

/** Waits for renders and animations to end. It counts frames, not time, so machine load does not affect it. */
export async function waitForStableDom(page: Page): Promise<void> {
  await page.evaluate(script);
}
