import { describe, expect, test } from 'vitest';
import {
  addCandidate,
  addCard,
  addOpenJob,
  serverForFile,
} from '../../testing';
import {
  boardOf,
  countedMoves,
  historyOf,
  madeAgo,
  move,
  setUpBoard,
} from '../../testing/pipeline';

const server = await serverForFile();

test('two phones adding one candidate at once make one card, which is not a move', async () => {
  const { maya, tom, job } = await setUpBoard(server);
  const body = { jobId: job.id, candidateId: (await addCandidate(maya)).id };

  const replies = await Promise.all(
    [maya, tom].map(user => user.attempt('createApplication', { body })),
  );

  const added = (await boardOf(maya, job)).filter(
    ({ candidateId }) => candidateId === body.candidateId,
  );
  expect(added).toHaveLength(1);
  expect(replies.sort((a, b) => a.status - b.status)).toMatchObject([
    { status: 201 },
    {
      status: 409,
      body: {
        error: { code: 'duplicate_application', existingId: added[0]?.id },
      },
    },
  ]);
  expect([await countedMoves(maya), await countedMoves(maya, tom)]).toEqual([
    0, 0,
  ]);
});

test('each read of a board shows every change since the one before', async () => {
  const { maya, job, card } = await setUpBoard(server);
  const person = { params: { id: card.candidateId } };
  expect(await boardOf(maya, job)).toEqual([card]);

  const { application } = await move(maya, card, 'Offer');
  expect(await boardOf(maya, job)).toEqual([application]);

  await maya.call('updateCandidate', {
    ...person,
    body: { title: 'Architect' },
  });
  expect(await boardOf(maya, job)).toMatchObject([
    { candidate: { title: 'Architect' } },
  ]);

  await maya.call('deleteCandidate', person);
  expect(await boardOf(maya, job)).toEqual([]);

  await maya.call('restoreCandidate', person);
  expect(await boardOf(maya, job)).toMatchObject([{ id: card.id }]);

  await maya.call('removeApplication', { params: card });
  const replacement = await addCard(maya, job.id);
  expect(await boardOf(maya, job)).toEqual([replacement]);
});

test('a removed candidate keeps their history and can be added again', async () => {
  const { maya, job, card } = await setUpBoard(server);

  const removed = await maya.call('removeApplication', { params: card });
  await maya.call('createApplication', {
    body: { jobId: job.id, candidateId: card.candidateId },
  });

  expect(removed.job.stageCounts).toEqual({ [card.stageId]: 0 });
  expect(await historyOf(maya, card)).toEqual([
    'added_to_job Applied',
    'removed_from_job',
    'added_to_job Applied',
  ]);
  await expect(move(maya, card, 'Offer')).rejects.toThrow(
    'This candidate is no longer in this job.',
  );
});

test("a candidate's applications come with their jobs, except deleted ones", async () => {
  const { maya, job, card } = await setUpBoard(server);
  const dropped = await addOpenJob(maya, { clientId: job.clientId });
  await maya.call('createApplication', {
    body: { jobId: dropped.id, candidateId: card.candidateId },
  });
  await maya.call('changeJobStatus', {
    params: dropped,
    body: { status: 'closed' },
  });
  await maya.call('deleteJob', { params: dropped });

  expect(
    await maya.call('listCandidateApplications', {
      params: { id: card.candidateId },
    }),
  ).toMatchObject({
    items: [card],
    jobs: [{ id: job.id, title: job.title }],
  });
});

describe('a placement', () => {
  test('holds a start date, pay and fee, but only on a placed card', async () => {
    const { maya, job, card } = await setUpBoard(server);
    const body = { startDate: '2027-03-01', pay: '72000', fee: '14400' };
    await expect(
      maya.call('updatePlacement', { params: card, body }),
    ).rejects.toThrow('Only a placed candidate');

    await move(maya, card, 'Placed');
    await maya.call('updatePlacement', { params: card, body });
    await maya.call('updatePlacement', { params: card, body: { fee: '' } });

    expect(await boardOf(maya, job)).toMatchObject([{ ...body, fee: null }]);
  });

  test('reads amounts as people type them, and refuses what is not one', async () => {
    const { maya, card } = await setUpBoard(server);
    await move(maya, card, 'Placed');
    const save = async (pay: string) =>
      (await maya.call('updatePlacement', { params: card, body: { pay } })).pay;

    expect(await save('1,250,000.50')).toBe('1250000.50');
    expect(await save('45.000')).toBe('45000');
    expect(await save('12,50')).toBe('12.50');
    await expect(save('-5')).rejects.toThrow('Enter an amount');
    await expect(save('lots')).rejects.toThrow('Enter an amount');
  });

  test('is settled field by field when two people edit it', async () => {
    const { maya, tom, card } = await setUpBoard(server);
    await move(maya, card, 'Placed');
    await tom.call('updatePlacement', { params: card, body: { fee: '9000' } });

    const late = await maya.attempt(
      'updatePlacement',
      { params: { id: card.id }, body: { fee: '8000', pay: '40000' } },
      madeAgo(60_000),
    );

    expect(late.body).toMatchObject({
      fee: '9000',
      pay: '40000',
      overwritten: ['fee'],
    });
  });
});
