import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { addCard, addOpenJob, serverForFile, stageId } from '../../testing';
import {
  boardOf,
  countedMoves,
  historyOf,
  madeAgo,
  move,
  setUpBoard,
} from '../../testing/pipeline';

const server = await serverForFile();

describe('a move', () => {
  test('records who made it, when and why, under the id of its Activity', async () => {
    const { maya, tom, card } = await setUpBoard(server);
    const moveId = randomUUID();
    server.clock.advance(60_000);

    const { application, job } = await move(tom, card, 'Rejected', {
      moveId,
      reason: 'Salary',
    });

    expect(application).toMatchObject({
      movedBy: tom.member.id,
      moveId,
      reason: 'Salary',
    });
    expect(application.movedAt > card.movedAt).toBe(true);
    expect(job.stageCounts).toEqual({
      [card.stageId]: 0,
      [application.stageId]: 1,
    });
    const [latest] = (await maya.call('listActivity', {})).items;
    expect(latest).toMatchObject({
      id: moveId,
      kind: 'stage_moved',
      at: application.movedAt,
      detail: { reason: 'Salary' },
    });
    expect(await countedMoves(maya, tom)).toBe(1);
  });

  test('to the current stage does nothing', async () => {
    const { maya, card } = await setUpBoard(server);
    const first = await move(maya, card, 'Offer');

    expect((await move(maya, card, 'Offer')).application).toEqual(
      first.application,
    );
    expect(await historyOf(maya, card)).toEqual([
      'added_to_job Applied',
      'stage_moved Offer',
    ]);
  });

  test('out of Rejected drops the reason', async () => {
    const { maya, card } = await setUpBoard(server);
    await move(maya, card, 'Rejected', { reason: 'Withdrew' });

    expect((await move(maya, card, 'Screening')).application.reason).toBeNull();
  });
});

describe('races', () => {
  test('two people moving one card at once both end up in its history', async () => {
    const { maya, tom, job, card } = await setUpBoard(server);

    await Promise.all([
      move(maya, card, 'Interview'),
      move(tom, card, 'Offer'),
    ]);

    expect((await historyOf(maya, card)).sort()).toEqual([
      'added_to_job Applied',
      'stage_moved Interview',
      'stage_moved Offer',
    ]);
    const [settled] = await boardOf(maya, job);
    const { stageCounts } = await maya.call('getJob', { params: job });
    expect(Object.entries(stageCounts).filter(([, count]) => count)).toEqual([
      [settled?.stageId, 1],
    ]);
  });

  test('an offline move that a later one overtook is told, kept in the history and not counted', async () => {
    const { maya, tom, card } = await setUpBoard(server);
    server.clock.advance(120_000);
    const { application } = await move(tom, card, 'Offer');

    const late = await maya.attempt(
      'moveApplication',
      {
        params: { id: card.id },
        body: { stageId: await stageId(maya, 'Placed'), fillJob: true },
      },
      madeAgo(60_000),
    );

    expect(late.body).toMatchObject({
      application,
      overwritten: ['stageId'],
      fillsJob: false,
      job: { status: 'open' },
    });
    expect(await historyOf(maya, card)).toEqual([
      'added_to_job Applied',
      'move_overtaken Placed',
      'stage_moved Offer',
    ]);
    expect(await countedMoves(maya)).toBe(0);
  });

  test('a move to a stage that is gone says so and leaves the card', async () => {
    const { maya, job, card } = await setUpBoard(server);

    await expect(
      maya.call('moveApplication', {
        params: card,
        body: { stageId: randomUUID() },
      }),
    ).rejects.toThrow('This stage no longer exists.');
    expect(await boardOf(maya, job)).toEqual([card]);
  });

  test('a move in a deleted job, or of a deleted candidate, says so', async () => {
    const { maya, job, card } = await setUpBoard(server);
    const other = await addCard(maya, job.id);
    await maya.call('deleteCandidate', { params: { id: other.candidateId } });
    await maya.call('changeJobStatus', {
      params: job,
      body: { status: 'closed' },
    });
    await maya.call('deleteJob', { params: job });

    await expect(move(maya, card, 'Offer')).rejects.toThrow(
      'This job has been deleted.',
    );
    await expect(move(maya, other, 'Offer')).rejects.toThrow(
      'This candidate has been deleted.',
    );
  });
});

describe('the last opening', () => {
  test('is reported, and the job is filled only on confirmation', async () => {
    const { maya, job, card } = await setUpBoard(server, 2);
    const second = await addCard(maya, job.id);

    expect(await move(maya, card, 'Placed', { fillJob: true })).toMatchObject({
      fillsJob: false,
      job: { status: 'open' },
    });
    expect(await move(maya, second, 'Placed')).toMatchObject({
      fillsJob: true,
      job: { status: 'open' },
    });
    expect(await move(maya, second, 'Placed', { fillJob: true })).toMatchObject(
      { fillsJob: true, job: { status: 'filled' } },
    );
    expect(await countedMoves(maya)).toBe(2);
  });

  test('is taken by exactly one of two placements made at once', async () => {
    const { maya, tom, job, card } = await setUpBoard(server, 2);
    const second = await addCard(maya, job.id);

    const answers = await Promise.all([
      move(maya, card, 'Placed'),
      move(tom, second, 'Placed'),
    ]);

    expect(answers.map(({ fillsJob }) => fillsJob).sort()).toEqual([
      false,
      true,
    ]);
  });
});

describe('a bulk move', () => {
  const movesOf = (cards: { id: string }[]) =>
    cards.map(({ id }) => ({ applicationId: id }));

  test('moves and counts every card in one transaction', async () => {
    const { maya, job, card } = await setUpBoard(server);
    const cards = [
      card,
      await addCard(maya, job.id),
      await addCard(maya, job.id),
    ];
    const rejected = await stageId(maya, 'Rejected');

    const answer = await maya.call('moveApplications', {
      params: job,
      body: { stageId: rejected, reason: 'Skills', moves: movesOf(cards) },
    });

    const moved = {
      stageId: rejected,
      reason: 'Skills',
      version: answer.job.version,
    };
    expect(await boardOf(maya, job)).toMatchObject([moved, moved, moved]);
    expect(answer.job.stageCounts).toEqual({
      [card.stageId]: 0,
      [rejected]: 3,
    });
    expect(await countedMoves(maya)).toBe(3);
  });

  test("skips cards that are gone, overtaken or another job's, and moves the rest", async () => {
    const { maya, tom, job, card } = await setUpBoard(server);
    const removed = await addCard(maya, job.id);
    const elsewhere = await addCard(
      maya,
      (await addOpenJob(maya, { clientId: job.clientId })).id,
    );
    const overtaken = await addCard(maya, job.id);
    await tom.call('removeApplication', { params: removed });
    await move(tom, overtaken, 'Offer');

    const { body } = await maya.attempt(
      'moveApplications',
      {
        params: { id: job.id },
        body: {
          stageId: await stageId(maya, 'Screening'),
          moves: movesOf([card, removed, elsewhere, overtaken]),
        },
      },
      madeAgo(60_000),
    );

    expect(body).toMatchObject({
      skippedIds: [removed.id, elsewhere.id, overtaken.id],
    });
    expect(await countedMoves(maya)).toBe(1);
  });

  test('that fails part of the way moves nothing', async () => {
    const { maya, job, card } = await setUpBoard(server);
    const moveId = randomUUID();
    const moves = movesOf([card, await addCard(maya, job.id)]).map(named => ({
      ...named,
      moveId,
    }));
    const before = await boardOf(maya, job);

    const { status } = await maya.attempt('moveApplications', {
      params: { id: job.id },
      body: { stageId: await stageId(maya, 'Offer'), moves },
    });

    expect(status).toBe(409);
    expect(await boardOf(maya, job)).toEqual(before);
  });

  test('refuses no cards, the same card twice, and too many', async () => {
    const { maya, job, card } = await setUpBoard(server);
    const send = (cards: { id: string }[]) =>
      maya.call('moveApplications', {
        params: job,
        body: { stageId: card.stageId, moves: movesOf(cards) },
      });

    await expect(send([])).rejects.toThrow('Choose a candidate');
    await expect(send([card, card])).rejects.toThrow(
      'Choose each candidate once',
    );
    await expect(
      send(Array.from({ length: 2_001 }, () => ({ id: randomUUID() }))),
    ).rejects.toThrow('Move up to 2000');
  });
});
