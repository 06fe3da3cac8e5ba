import type { Application, Job } from '@deskhand/core';
import { addDays, format, setHours, startOfTomorrow } from 'date-fns';
import { stageId, type User } from '../support';

async function listCardsInStage(
  user: User,
  job: Job,
  stageName: string,
): Promise<Application[]> {
  const id = await stageId(user, stageName);
  const { items } = await user.call('getPipeline', { params: job });
  return items.filter(card => card.stageId === id);
}

/** Adds a shortlist, interviews and a placement fee to `job`. */
export async function addSampleClientActivity(
  manager: User,
  job: Job,
): Promise<void> {
  const { contacts } = await manager.call('getClientActivity', { params: job });
  const interviewCards = await listCardsInStage(manager, job, 'Interview');
  await manager.call('sendShortlist', {
    params: job,
    body: {
      contactIds: contacts.map(contact => contact.id),
      subject: `${interviewCards.length} candidates for ${job.title}`,
      bodyText: 'Hello,\n\nHere is my shortlist. All can interview this week.',
      cards: interviewCards.map(card => ({ applicationId: card.id })),
    },
  });
  for (const [index, card] of interviewCards.slice(0, 2).entries()) {
    await manager.call('bookInterview', {
      body: {
        applicationId: card.id,
        startsAt: setHours(startOfTomorrow(), 10 + index * 4).toISOString(),
        location: '4 Wharf Street, Leeds',
      },
    });
  }
  for (const card of await listCardsInStage(manager, job, 'Placed')) {
    await manager.call('updatePlacement', {
      params: card,
      body: {
        startDate: format(addDays(new Date(), 21), 'yyyy-MM-dd'),
        pay: '78000',
        fee: '15600',
      },
    });
  }
}
