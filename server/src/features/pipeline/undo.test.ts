import { expect, test } from 'vitest';
import { addCard, serverForFile, stageId } from '../../testing';
import {
  boardOf,
  countedMoves,
  historyOf,
  madeAgo,
  move,
  setUpBoard,
} from '../../testing/pipeline';

const server = await serverForFile();

test('Undo restores the stage, its age, mover and reason, and the move stops counting', async () => {
  const { maya, tom, card } = await setUpBoard(server);
  const { version, ...before } = (
    await move(tom, card, 'Rejected', { reason: 'Salary' })
  ).application;
  server.clock.advance(86_400_000);
  const moved = (await move(maya, card, 'Offer')).application;

  const undone = await maya.call('undoMove', { params: card, body: {} });

  expect(undone).toMatchObject({ application: before, mailStopped: false });
  expect(undone.job.stageCounts).toMatchObject({
    [before.stageId]: 1,
    [moved.stageId]: 0,
  });
  expect([await countedMoves(maya), await countedMoves(maya, tom)]).toEqual([
    0, 1,
  ]);
  expect((await historyOf(maya, card)).slice(-2)).toEqual([
    'stage_moved Offer',
    'move_undone Rejected',
  ]);
});

test("Undo is refused unless the move is the latest and the caller's", async () => {
  const { maya, tom, card } = await setUpBoard(server);
  const undo = async (user: typeof maya, moveId?: string | null) =>
    (
      await user.attempt('undoMove', {
        params: { id: card.id },
        body: { moveId },
      })
    ).status;

  expect(await undo(maya)).toBe(409);
  const first = (await move(maya, card, 'Screening')).application;
  const second = (await move(maya, card, 'Offer')).application;
  expect(await undo(maya, first.moveId)).toBe(409);
  expect(await undo(tom, second.moveId)).toBe(409);
  expect(await undo(maya, second.moveId)).toBe(200);
  expect(await undo(maya, second.moveId)).toBe(409);
  await move(tom, card, 'Interview');
  expect(await undo(maya)).toBe(409);
});

test.each(['open', 'on_hold'] as const)(
  'one Undo takes back a placement and its fill, leaving the job %s',
  async status => {
    const { maya, job, card } = await setUpBoard(server);
    if (status !== job.status) {
      await maya.call('changeJobStatus', { params: job, body: { status } });
    }
    expect(
      (await move(maya, card, 'Placed', { fillJob: true })).job.status,
    ).toBe('filled');

    expect(
      await maya.call('undoMove', { params: card, body: {} }),
    ).toMatchObject({
      application: { stageId: card.stageId },
      job: { status },
    });
  },
);

test('Undo leaves a job that was filled by hand', async () => {
  const { maya, job, card } = await setUpBoard(server);
  await move(maya, card, 'Placed');
  await maya.call('changeJobStatus', {
    params: job,
    body: { status: 'filled' },
  });

  expect(
    (await maya.call('undoMove', { params: card, body: {} })).job.status,
  ).toBe('filled');
});

test("an undone move does not overtake a teammate's earlier offline one", async () => {
  const { maya, tom, card } = await setUpBoard(server);
  await move(maya, card, 'Rejected');
  await maya.call('undoMove', { params: card, body: {} });
  const offer = await stageId(tom, 'Offer');

  const late = await tom.attempt(
    'moveApplication',
    { params: { id: card.id }, body: { stageId: offer } },
    madeAgo(60_000),
  );

  expect(late.body).toMatchObject({
    application: { stageId: offer },
    overwritten: [],
  });
});

test('a bulk Undo takes back the fill and every move but one that a teammate followed', async () => {
  const { maya, tom, job, card } = await setUpBoard(server, 3);
  const followed = await addCard(maya, job.id);
  const moves = [card, followed, await addCard(maya, job.id)].map(({ id }) => ({
    applicationId: id,
  }));
  await maya.call('moveApplications', {
    params: job,
    body: { stageId: await stageId(maya, 'Placed'), fillJob: true, moves },
  });
  await move(tom, followed, 'Offer');

  const undone = await maya.call('undoMoves', { params: job, body: { moves } });

  expect(undone).toMatchObject({
    skippedIds: [followed.id],
    job: { status: 'open', stageCounts: { [card.stageId]: 2 } },
  });
  expect(
    (await boardOf(maya, job)).filter(other => other.stageId === card.stageId),
  ).toHaveLength(2);
  expect(await countedMoves(maya)).toBe(1);
});
