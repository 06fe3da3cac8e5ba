import type { Stage } from '@deskhand/core';
import type { AgencyDb } from '../../db/agencyDb';
import type { Rows } from '../../db/tables';
import type { WriteTx } from '../../db/writeTx';
import { notFound } from '../../errors';

const defaultStages: Pick<Stage, 'name' | 'kind'>[] = [
  { name: 'Applied', kind: 'active' },
  { name: 'Screening', kind: 'active' },
  { name: 'Interview', kind: 'active' },
  { name: 'Offer', kind: 'active' },
  { name: 'Placed', kind: 'placed' },
  { name: 'Rejected', kind: 'rejected' },
];

export async function addDefaultStages(tx: WriteTx): Promise<void> {
  for (const [order, stage] of defaultStages.entries()) {
    await tx.insert('stages', {
      ...stage,
      order,
      isTerminal: stage.kind !== 'active',
      isInterview: stage.name === 'Interview',
    });
  }
}

export async function listStages(db: AgencyDb): Promise<Rows['stages'][]> {
  return (await db.list('stages')).sort((a, b) => a.order - b.order);
}

export async function getStage(
  db: AgencyDb,
  id: string,
): Promise<Rows['stages']> {
  const stage = await db.find('stages', id);
  if (!stage) {
    throw notFound('This stage no longer exists.');
  }
  return stage;
}
