import type { Locator, Page } from 'playwright-core';
import { expect, test } from 'vitest';
import {
  addCandidate,
  addRecruiter,
  expectText,
  foundAgency,
  productForFile,
  tap,
} from './support';

const { server, openPhone } = await productForFile();
const manager = await foundAgency(server);
const amara = await addCandidate(manager);
await addCandidate(manager, { firstName: 'Ravi' });

async function openWideWindow(path: string): Promise<Page> {
  const recruiter = await addRecruiter(server, manager);
  return openPhone(recruiter, path, { viewport: { width: 1440, height: 900 } });
}

function getRecordHeading(page: Page): Locator {
  return page.getByRole('heading', { name: 'Amara Osei' });
}

test('the tabs form a vertical rail on the left', async () => {
  const page = await openWideWindow('search');

  const firstTab = await page
    .getByRole('tab', { name: 'Search' })
    .boundingBox();
  const lastTab = await page.getByRole('tab', { name: 'More' }).boundingBox();

  expect(lastTab.x).toBeLessThan(100);
  expect(lastTab.y).toBeGreaterThan(firstTab.y + firstTab.height);
});

test('a record opens beside its list', async () => {
  const page = await openWideWindow('search');

  await tap(page, /^Amara Osei/);

  const detail = await getRecordHeading(page).boundingBox();
  const listRow = await page
    .getByRole('button', { name: /^Ravi Osei/ })
    .boundingBox();
  expect(detail.x).toBeGreaterThan(listRow.x + listRow.width);
});

test('opening a record updates the URL', async () => {
  const page = await openWideWindow('search');

  await tap(page, /^Amara Osei/);

  await expect
    .poll(() => page.url())
    .toBe(`${server.url}/app/search/candidate/${amara.id}`);
});

test('a reload keeps the open record', async () => {
  const page = await openWideWindow('search');
  await tap(page, /^Amara Osei/);
  await page.waitForURL(/candidate/);

  await page.reload();

  await getRecordHeading(page).waitFor();
});

test("the browser's Back closes the open record", async () => {
  const page = await openWideWindow('search');
  await tap(page, /^Amara Osei/);
  await page.waitForURL(/candidate/);

  await page.goBack();

  await expectText(page, 'Choose a record to see it here');
});

test("the browser's Back returns to the previous tab and its record", async () => {
  const page = await openWideWindow('search');
  await tap(page, /^Amara Osei/);
  await tap(page, 'Jobs', 'tab');
  await page.waitForURL(/jobs$/);

  await page.goBack();

  await getRecordHeading(page).waitFor();
});
