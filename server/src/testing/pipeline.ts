import {
  writeHeaders,
  type AnswerOf,
  type Application,
  type Job,
  type RequestOf,
} from '@deskhand/core';
import {
  addCard,
  addOpenJob,
  addRecruiter,
  foundAgency,
  stageId,
  type TestServer,
  type User,
} from '../../../dev/support';

type MoveFields = Omit<RequestOf<'moveApplication'>['body'], 'stageId'>;

/** An agency of two with one open job and one card in it. */
export async function setUpBoard(
  server: TestServer,
  openings = 1,
): Promise<{ maya: User; tom: User; job: Job; card: Application }> {
  const maya = await foundAgency(server);
  const tom = await addRecruiter(server, maya);
  const job = await addOpenJob(maya, { openings });
  return { maya, tom, job, card: await addCard(maya, job.id) };
}

export async function move(
  user: User,
  { id }: { id: string },
  stageName: string,
  fields?: MoveFields,
): Promise<AnswerOf<'moveApplication'>> {
  return user.call('moveApplication', {
    params: { id },
    body: { stageId: await stageId(user, stageName), ...fields },
  });
}

/** The headers of a change that waited this long on an offline phone. */
export const madeAgo = (ageMs: number): Record<string, string> => ({
  [writeHeaders.ageMs]: String(ageMs),
});

export async function boardOf(user: User, { id }: Job): Promise<Application[]> {
  return (await user.call('getPipeline', { params: { id } })).items;
}

/** A card's history, oldest first: "stage_moved Offer". */
export async function historyOf(
  user: User,
  { candidateId, jobId }: Application,
): Promise<string[]> {
  const { items } = await user.call('getTimeline', {
    query: { recordType: 'candidate', recordId: candidateId, jobId },
  });
  return items
    .map(({ kind, detail }) => `${kind} ${detail.stageName ?? ''}`.trim())
    .reverse();
}

export async function countedMoves(
  manager: User,
  { member } = manager,
): Promise<number | undefined> {
  const { counts } = await manager.call('listActivity', {});
  return counts.find(({ memberId }) => memberId === member.id)?.stageMoves;
}
