import type { Job } from '@deskhand/core';
import type { Locator, Page } from 'playwright-core';
import { expect, test } from 'vitest';
import {
  addCard,
  addOpenJob,
  addRecruiter,
  expectText,
  fill,
  foundAgency,
  productForFile,
  stageId,
  tap,
  type User,
} from './support';

const { server, openPhone } = await productForFile();

const wideWindow = { viewport: { width: 1440, height: 900 } };
const soon = { timeout: 10_000 };

async function setUp(...firstNames: string[]) {
  const maya = await foundAgency(server);
  const job = await addOpenJob(maya);
  const cards = [];
  for (const firstName of firstNames.toReversed()) {
    cards.unshift(await addCard(maya, job.id, { firstName, lastName: 'Lee' }));
  }
  return { maya, job, cards, path: `jobs/job/${job.id}` };
}

const cardIn = (page: Page, stage: string, firstName: string) =>
  page
    .getByRole('group', { name: stage })
    .getByRole('button', { name: `${firstName} Lee,` });

/** Waits until the server has each of these people in that stage. */
async function expectOnServer(
  user: User,
  job: Job,
  expected: Record<string, string>,
) {
  const { items: stages } = await user.call('listStages');
  const stagesByName = async () =>
    Object.fromEntries(
      (await user.call('getPipeline', { params: job })).items.map(card => [
        card.candidate.firstName,
        [stages.find(({ id }) => id === card.stageId)?.name, card.reason]
          .filter(Boolean)
          .join(': '),
      ]),
    );
  await expect.poll(stagesByName, soon).toMatchObject(expected);
}

async function centreOf(area: Locator) {
  const box = await area.boundingBox();
  return box
    ? { x: box.x + box.width / 2, y: box.y + box.height / 2 }
    : expect.fail('It is not on show');
}

async function drag(page: Page, from: Locator, to: Locator) {
  const [start, end] = [await centreOf(from), await centreOf(to)];
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(end.x, end.y, { steps: 6 });
  await page.mouse.up();
}

async function swipe(page: Page, distance: number) {
  const touch = await page.context().newCDPSession(page);
  const at = (share: number) => [{ x: 195 + distance * (share - 0.5), y: 420 }];
  await touch.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: at(0),
  });
  for (const share of [0.1, 0.2, 0.5, 0.8, 1]) {
    await touch.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: at(share),
    });
  }
  await touch.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}

test('acceptance check 5: stage move', async () => {
  const { maya, job, path } = await setUp('Amara');
  const page = await openPhone(maya, path);

  await cardIn(page, 'Applied', 'Amara').click();
  await tap(page, 'Move to Interview');

  await cardIn(page, 'Interview', 'Amara').waitFor();
  await expectText(page, 'No one in Applied');
  await expectOnServer(maya, job, { Amara: 'Interview' });
  await tap(page, 'Back');
  await tap(page, 'Activity', 'tab');
  await expectText(page, 'Amara Lee moved to Interview');
  expect((await maya.call('listActivity', {})).items[0]?.kind).toBe(
    'stage_moved',
  );
});

test('acceptance check 6: auto-fill, and one Undo for the placement and the fill', async () => {
  const { maya, job, path } = await setUp('Amara');
  const status = async () =>
    (await maya.call('getJob', { params: job })).status;
  const { feedToken } = maya.agency;
  const onWebsite = async () =>
    (await maya.call('getFeed', { params: { feedToken } })).jobs.map(
      ({ id }) => id,
    );
  const page = await openPhone(maya, `${path}?section=details`);
  await tap(page, /^Publish to website/, 'switch');
  await expect.poll(onWebsite, soon).toEqual([job.id]);
  await tap(page, 'Pipeline', 'tab');

  await cardIn(page, 'Applied', 'Amara').click();
  await expectText(page, 'Fills this job');
  await tap(page, 'Move to Placed');
  await tap(page, 'Cancel');
  await cardIn(page, 'Applied', 'Amara').click();
  await tap(page, 'Move to Placed');
  await tap(page, 'Place and fill job');

  await expectText(page, /^Filled$/);
  await expect.poll(status, soon).toBe('filled');
  expect(await onWebsite()).toEqual([]);

  await tap(page, 'Undo');
  await cardIn(page, 'Applied', 'Amara').waitFor();
  await expectText(page, /^Open$/);
  expect(await status()).toBe('open');
  expect(await onWebsite()).toEqual([job.id]);
});

test('a placed card holds its pay and fee, and its Undo outlasts the toast', async () => {
  const { maya, job, path } = await setUp('Amara');
  const page = await openPhone(maya, path);
  await cardIn(page, 'Applied', 'Amara').click();
  await tap(page, 'Move to Placed');
  await tap(page, 'Place and keep open');

  await tap(page, 'Moved to Placed');
  await page
    .getByRole('button', { name: 'Placed, 1 candidate', pressed: true })
    .waitFor();
  await cardIn(page, 'Placed', 'Amara').click();
  await tap(page, /^Placement/);
  await fill(page, `Pay a year (${job.currency})`, '60,000');
  await fill(page, `Fee (${job.currency})`, '12000');
  await expectText(page, "20% of a year's pay");
  await tap(page, 'Save placement');

  await cardIn(page, 'Placed', 'Amara').click();
  await expectText(page, /Pay \D+60,000 · Fee \D+12,000/);
  await tap(page, 'Undo');
  await expectOnServer(maya, job, { Amara: 'Applied' });
});

test('a long press selects several cards for one move with one Undo', async () => {
  const { maya, job, path } = await setUp('Amara', 'Ravi', 'Hana');
  const page = await openPhone(maya, path);

  await cardIn(page, 'Applied', 'Amara').hover();
  await page.mouse.down();
  await expectText(page, '1 selected');
  await page.mouse.up();
  await cardIn(page, 'Applied', 'Hana').click();
  await tap(page, 'Move 2 candidates');
  await tap(page, 'Reject: Salary');
  await expectOnServer(maya, job, {
    Amara: 'Rejected: Salary',
    Ravi: 'Applied',
    Hana: 'Rejected: Salary',
  });

  await tap(page, 'Undo');
  await expectOnServer(maya, job, { Amara: 'Applied', Hana: 'Applied' });
  expect((await maya.call('listActivity', {})).counts).toMatchObject([
    { stageMoves: 0 },
  ]);
});

test('review mode clears a column by taps and swipes', async () => {
  const { maya, job, path } = await setUp(
    'Amara',
    'Ravi',
    'Hana',
    'Jonas',
    'Mei',
  );
  const page = await openPhone(maya, path, { hasTouch: true });
  const showing = (firstName: string) =>
    page.getByRole('heading', { name: `${firstName} Lee` }).waitFor();

  await tap(page, 'Review Applied');
  await showing('Amara');
  await tap(page, 'Reject');
  await tap(page, 'Undo');
  await showing('Amara');
  await tap(page, 'Advance to Screening');
  await showing('Ravi');
  await tap(page, 'Reject: Skills');
  await showing('Hana');
  await tap(page, 'Skip');
  await showing('Jonas');
  await swipe(page, 240);
  await showing('Mei');
  await swipe(page, -240);

  await expectText(page, '2 advanced · 2 rejected · 1 skipped');
  await expectOnServer(maya, job, {
    Amara: 'Screening',
    Ravi: 'Rejected: Skills',
    Hana: 'Applied',
    Jonas: 'Screening',
    Mei: 'Rejected',
  });
  await tap(page, 'Back to the board');
  await cardIn(page, 'Applied', 'Hana').waitFor();
});

test('in a wide window cards drag between lanes, alone or as a selection', async () => {
  const { maya, job, path } = await setUp('Amara', 'Ravi', 'Hana');
  const page = await openPhone(maya, path, wideWindow);
  const lane = (name: string) => page.getByRole('group', { name });

  await drag(page, cardIn(page, 'Applied', 'Hana'), lane('Offer'));
  await cardIn(page, 'Offer', 'Hana').waitFor();
  expect(await page.getByRole('dialog').count()).toBe(0);

  await cardIn(page, 'Applied', 'Amara').click({ modifiers: ['Shift'] });
  await cardIn(page, 'Applied', 'Ravi').click({ modifiers: ['Shift'] });
  await drag(page, cardIn(page, 'Applied', 'Ravi'), lane('Screening'));
  await expectOnServer(maya, job, {
    Amara: 'Screening',
    Ravi: 'Screening',
    Hana: 'Offer',
  });
});

test('a keyboard alone moves a card', async () => {
  const { maya, job, path } = await setUp('Amara', 'Ravi');
  const page = await openPhone(maya, path, wideWindow);

  await cardIn(page, 'Applied', 'Amara').press('ArrowDown');
  await page.keyboard.press('Enter');
  await page
    .getByRole('button', { name: 'Move to Screening' })
    .press('ArrowDown');
  await page.keyboard.press('Enter');

  await expectOnServer(maya, job, { Amara: 'Applied', Ravi: 'Interview' });
});

test('Ctrl+Z undoes the move that the toast reports', async () => {
  const { maya, path } = await setUp('Amara');
  const page = await openPhone(maya, path, wideWindow);
  await cardIn(page, 'Applied', 'Amara').click();
  await tap(page, 'Move to Screening');
  await expectText(page, 'Moved to Screening');

  await page.keyboard.press('Control+z');

  await cardIn(page, 'Applied', 'Amara').waitFor();
});

test("a teammate's move arrives without shifting the cards being read", async () => {
  const { maya, cards, path } = await setUp(
    ...Array.from({ length: 30 }, (_, index) => `No${index}`),
  );
  const tom = await addRecruiter(server, maya);
  const page = await openPhone(maya, path);
  await cardIn(page, 'Applied', 'No1').hover();
  await page.mouse.wheel(0, 1500);
  const beingRead = cardIn(page, 'Applied', 'No17');
  await beingRead.hover();
  const before = await beingRead.boundingBox();

  // One card is far above those in view, and one only just.
  for (const [moved, card] of [cards[0], cards[13]].entries()) {
    await tom.call('moveApplication', {
      params: { id: card?.id ?? '' },
      body: { stageId: await stageId(tom, 'Offer') },
    });
    await page
      .getByRole('button', { name: `Offer, ${moved + 1} candidate` })
      .waitFor();
    await expect.poll(() => beingRead.boundingBox()).toEqual(before);
  }
});

test('moves made offline show at once and reach the server later, except one that was undone', async () => {
  const { maya, job, path } = await setUp('Amara', 'Ravi');
  const page = await openPhone(maya, path);
  await cardIn(page, 'Applied', 'Amara').waitFor();
  await page.context().setOffline(true);
  await expectText(page, "You're offline");

  await cardIn(page, 'Applied', 'Ravi').click();
  await tap(page, 'Move to Rejected');
  await tap(page, 'Undo');
  await cardIn(page, 'Applied', 'Amara').click();
  await tap(page, 'Move to Screening');
  await expectText(cardIn(page, 'Screening', 'Amara'), 'Waiting to sync');
  await page.context().setOffline(false);

  await expectOnServer(maya, job, { Amara: 'Screening', Ravi: 'Applied' });
  const { items } = await maya.call('listActivity', {});
  expect(items.filter(({ kind }) => kind.includes('move'))).toHaveLength(1);
});
