import type { Candidate } from '@deskhand/core';
import { addDays, format } from 'date-fns';
import type { User } from '../support';
import { getAgeHeaders } from './ageHeaders';
import { pick } from './sampleCandidate';

const notes = [
  { candidateIndex: 0, body: 'Referred by Sofia. Wants to work on payments.' },
  { candidateIndex: 4, body: 'Can only talk after 17:00.' },
  {
    candidateIndex: 6,
    body: 'Led the card ledger rewrite at Fernhill. Looking for £80,000.',
  },
  { candidateIndex: 10, body: 'Grace liked his take-home test.' },
  { candidateIndex: 12, body: 'Would like three days at home.' },
  { candidateIndex: 18, body: 'Has run a month-end for two sites.' },
];

const followUps = [
  { candidateIndex: 13, body: 'Chase the second reference.', dueInDays: -1 },
  {
    candidateIndex: 8,
    body: 'Ring back about the salary range.',
    dueInDays: 0,
  },
  { candidateIndex: 14, body: 'Check in before her first day.', dueInDays: 14 },
];

/** Adds notes, a mention of the manager, a logged call and the manager's follow-ups. */
export async function addSampleNotes(
  team: User[],
  candidates: Candidate[],
): Promise<void> {
  const manager = pick(team, 0);
  const getRecordKey = (candidateIndex: number) =>
    ({
      recordType: 'candidate',
      recordId: pick(candidates, candidateIndex).id,
    }) as const;

  for (const [index, { candidateIndex, body }] of notes.entries()) {
    await pick(team, index).call(
      'createNote',
      { body: { ...getRecordKey(candidateIndex), body } },
      getAgeHeaders(0.1 + index),
    );
  }
  for (const { candidateIndex, body, dueInDays } of followUps) {
    const dueOn = format(addDays(new Date(), dueInDays), 'yyyy-MM-dd');
    await manager.call(
      'createNote',
      { body: { ...getRecordKey(candidateIndex), body, dueOn } },
      getAgeHeaders(2),
    );
  }
  await pick(team, 1).call(
    'createNote',
    {
      body: {
        ...getRecordKey(6),
        body: `Strong on Kafka, four weeks' notice. @${manager.member.name} can you get her in front of Larkfield this week?`,
        mentions: [manager.member.id],
      },
    },
    getAgeHeaders(0.1),
  );
  await pick(team, 2).call(
    'logCall',
    {
      body: {
        ...getRecordKey(9),
        outcome: 'spoke',
        body: 'Has another offer due on Friday.',
      },
    },
    getAgeHeaders(1),
  );
}
