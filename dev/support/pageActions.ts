import type { Locator, Page } from 'playwright-core';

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

/** Creates a record through the Search tab's Add menu. `fields` maps labels to values. */
export async function addFromSearch(
  page: Page,
  kind: 'Candidate' | 'Client' | 'Contact',
  fields: Record<string, string>,
): Promise<void> {
  await tap(page, 'Add');
  await tap(page, new RegExp(`^${kind}\\b`));
  for (const [label, text] of Object.entries(fields)) {
    await fill(page, label, text);
  }
  await tap(page, `Save ${kind.toLowerCase()}`);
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
