import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import {
  addCard,
  addOpenJob,
  expectText,
  fill,
  foundAgency,
  freshEmail,
  productForFile,
  signInOnScreen,
  tap,
} from './support';

const { server, openPhone } = await productForFile();

function expectStages(page: Page, names: string) {
  const upButtons = page.getByRole('button', { name: /^Move .+ up$/ });
  return expect
    .poll(
      () =>
        upButtons.evaluateAll(all =>
          all.map(button => button.getAttribute('aria-label')),
        ),
      { timeout: 15_000 },
    )
    .toEqual(names.split(' ').map(name => `Move ${name} up`));
}

test('acceptance check 1: new agency', async () => {
  const phone = await openPhone();
  await signInOnScreen(phone, server, freshEmail());
  await fill(phone, 'Your name', 'Maya Okafor');
  await fill(phone, 'Agency name', 'North Staffing');
  await tap(phone, 'Create agency');

  await expectText(phone, 'No records yet — add your first candidate.');
  await tap(phone, 'Jobs', 'tab');
  await expectText(phone, 'No jobs yet — add your first job.');
  await tap(phone, 'Inbox', 'tab');
  await expectText(phone, 'No email yet');
  await tap(phone, 'More', 'tab');
  await expectText(phone, 'Manager · North Staffing');
  await tap(phone, /^Pipeline stages/);
  await expectStages(
    phone,
    'Applied Screening Interview Offer Placed Rejected',
  );
});

test('a manager adds, reorders, renames and deletes stages', async () => {
  const maya = await foundAgency(server);
  await addCard(maya, (await addOpenJob(maya)).id);
  const phone = await openPhone(maya, 'more/stages');

  await tap(phone, 'Add stage');
  await fill(phone, 'Stage name', 'Withdrew');
  await tap(phone, /^Final stage/, 'switch');
  await tap(phone, 'Save stage');
  await tap(phone, 'Move Withdrew up');

  await tap(phone, /^Applied/);
  await tap(phone, 'Delete stage');
  await expectText(phone, 'This stage is in use. You can rename it.');
  await fill(phone, 'Stage name', 'Sourced');
  await tap(phone, 'Save stage');

  await tap(phone, 'Screening');
  await tap(phone, 'Delete stage');

  await expectStages(phone, 'Sourced Interview Offer Placed Withdrew Rejected');
});
