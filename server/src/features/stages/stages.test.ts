import { maxStages } from '@deskhand/core';
import { expect, test } from 'vitest';
import {
  addCard,
  addOpenJob,
  foundAgency,
  serverForFile,
  stageId,
} from '../../testing';

const server = await serverForFile();

async function newPipeline() {
  const maya = await foundAgency(server);
  const named = async (name: string) => ({ id: await stageId(maya, name) });
  return {
    maya,
    add: (name: string, isTerminal?: boolean) =>
      maya.call('createStage', { body: { name, isTerminal } }),
    update: async (name: string, body: object) =>
      maya.call('updateStage', { params: await named(name), body }),
    remove: async (name: string) =>
      maya.call('deleteStage', { params: await named(name) }),
    async names() {
      const { items } = await maya.call('listStages');
      expect(items.map(stage => stage.order)).toEqual([...items.keys()]);
      return items.map(stage => stage.name).join(' ');
    },
  };
}

test('a new stage goes after the last active one, and a terminal one at the end', async () => {
  const { add, names } = await newPipeline();

  expect(await add('Withdrew', true)).toMatchObject({ kind: 'rejected' });
  expect(await add('References')).toMatchObject({ kind: 'active', order: 4 });
  expect(await names()).toBe(
    'Applied Screening Interview Offer References Placed Rejected Withdrew',
  );
});

test('new candidates land in whichever active stage is first', async () => {
  const { maya, update, names } = await newPipeline();
  await update('Applied', { order: 99 });
  await update('Screening', { isTerminal: true });

  const card = await addCard(maya, (await addOpenJob(maya)).id);

  expect(await names()).toBe(
    'Screening Interview Offer Placed Rejected Applied',
  );
  expect(card.stageId).toBe(await stageId(maya, 'Interview'));
});

test('a renamed Placed still fills the job', async () => {
  const { maya, update } = await newPipeline();
  const hired = await update('Placed', { name: 'Hired', isTerminal: true });
  const card = await addCard(maya, (await addOpenJob(maya)).id);

  const { job } = await maya.call('moveApplication', {
    params: card,
    body: { stageId: hired.id, fillJob: true },
  });

  expect(job.status).toBe('filled');
});

test('a stage in use, even by a deleted candidate, can be renamed but not deleted', async () => {
  const { maya, update, remove, names } = await newPipeline();
  const card = await addCard(maya, (await addOpenJob(maya)).id);
  await maya.call('deleteCandidate', { params: { id: card.candidateId } });

  await expect(remove('Applied')).rejects.toMatchObject({
    status: 409,
    message: 'This stage is in use. You can rename it.',
  });
  await update('Applied', { name: 'Sourced' });
  await remove('Screening');
  expect(await names()).toBe('Sourced Interview Offer Placed Rejected');
});

test('one stage of each kind always remains', async () => {
  const { add, update, remove, names } = await newPipeline();
  await add('Withdrew', true);
  for (const name of ['Applied', 'Screening', 'Interview', 'Rejected']) {
    await remove(name);
  }

  const needed = { problem: { code: 'stage_needed' } };
  for (const name of ['Offer', 'Placed', 'Withdrew']) {
    await expect(remove(name)).rejects.toMatchObject(needed);
    await expect(
      update(name, { isTerminal: name === 'Offer' }),
    ).rejects.toMatchObject(needed);
  }
  expect(await names()).toBe('Offer Placed Withdrew');
});

test('names are required and distinct, and the number of stages is limited', async () => {
  const { add, update } = await newPipeline();

  await expect(add('  ')).rejects.toThrow('Name required');
  await expect(add(' offer')).rejects.toThrow('Another stage has this name');
  await expect(update('Applied', { name: 'OFFER' })).rejects.toThrow(
    'Another stage has this name',
  );
  for (let count = 6; count < maxStages; count++) {
    await add(`Round ${count}`);
  }
  await expect(add('One more')).rejects.toThrow('up to 30 stages');
});
