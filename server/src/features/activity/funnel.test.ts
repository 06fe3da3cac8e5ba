import { expect, test } from 'vitest';
import { dayMs } from '../../clock';
import { addCard, addOpenJob, foundAgency, serverForFile } from '../../testing';
import { move } from '../../testing/pipeline';

const server = await serverForFile();

const waitDays = days => server.clock.advance(days * dayMs);
const now = () => server.clock.now().toISOString();

async function funnelOf(user, query) {
  const { steps } = await user.call('getFunnel', { query });
  return {
    reached: steps.map(step => step.reached),
    rejected: steps.map(step => step.rejected),
    days: steps.map(
      ({ medianStayMs }) => medianStayMs && Math.round(medianStayMs / dayMs),
    ),
  };
}

test('the funnel counts how far each card got, where it was rejected and how long it stayed', async () => {
  const maya = await foundAgency(server);
  const { id: jobId } = await addOpenJob(maya, { openings: 5 });
  const [placed, rejected, slipped, mistaken] = await Promise.all(
    Array.from({ length: 4 }, () => addCard(maya, jobId)),
  );
  waitDays(2);
  await move(maya, placed, 'Screening');
  waitDays(2);
  await move(maya, rejected, 'Interview');
  await move(maya, slipped, 'Offer');
  await maya.call('undoMove', { params: slipped, body: {} });
  await move(maya, mistaken, 'Offer');
  await maya.call('removeApplication', { params: mistaken });
  waitDays(5);
  await move(maya, placed, 'Placed');
  await move(maya, rejected, 'Rejected');

  expect(await funnelOf(maya, { jobId })).toEqual({
    reached: [3, 2, 2, 1, 1],
    rejected: [0, 0, 1, 0, 0],
    days: [3, 7, 5, null, null],
  });
});

test("a period's funnel follows the cards that were added in it, up to today", async () => {
  const maya = await foundAgency(server);
  const [first, second] = [await addOpenJob(maya), await addOpenJob(maya)];
  const earlier = await addCard(maya, first.id);
  waitDays(1);
  const from = now();
  const within = await addCard(maya, first.id);
  await addCard(maya, second.id);
  await move(maya, earlier, 'Offer');
  const to = now();
  waitDays(1);
  await addCard(maya, first.id);
  await move(maya, within, 'Screening');

  expect((await funnelOf(maya, { from, to })).reached).toEqual([2, 1, 0, 0, 0]);
  expect((await funnelOf(maya, { jobId: first.id })).reached).toEqual([
    3, 2, 1, 1, 0,
  ]);
});

test('an open job goes quiet after a week in which nothing happened on it', async () => {
  const maya = await foundAgency(server);
  const card = await addCard(maya, (await addOpenJob(maya)).id);
  await addOpenJob(maya, { title: 'Night Porter' });
  await maya.call('changeJobStatus', {
    params: await addOpenJob(maya),
    body: { status: 'on_hold' },
  });
  waitDays(6);
  expect((await maya.call('listQuietJobs')).total).toBe(0);

  await move(maya, card, 'Screening');
  waitDays(2);
  expect(await maya.call('listQuietJobs')).toMatchObject({
    total: 1,
    items: [{ title: 'Night Porter' }],
  });
});
