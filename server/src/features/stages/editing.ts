import { maxStages, whyStageIsNeeded, type BodyOf } from '@deskhand/core';
import type { Rows } from '../../db/tables';
import type { WriteTx } from '../../db/writeTx';
import { conflict, invalid } from '../../errors';
import type { Result } from '../../http/handlers';
import { isStageInUse } from './inUse';
import { getStage, listStages } from './service';

type StageRow = Rows['stages'];

/** Only the default Placed stage counts placements, so any other terminal stage is a rejection. */
function getKindFields(
  isTerminal: boolean,
): Pick<StageRow, 'isTerminal' | 'kind'> {
  return { isTerminal, kind: isTerminal ? 'rejected' : 'active' };
}

function refuseTakenName(name: string, others: StageRow[]): void {
  if (others.some(other => other.name.toLowerCase() === name.toLowerCase())) {
    throw invalid('name', 'Another stage has this name');
  }
}

function refuseIfNeeded(stage: StageRow, others: StageRow[]): void {
  const reason = whyStageIsNeeded(stage, others);
  if (reason) {
    throw conflict('stage_needed', reason);
  }
}

async function listOthers(tx: WriteTx, id: string): Promise<StageRow[]> {
  return (await listStages(tx)).filter(stage => stage.id !== id);
}

async function saveOrder(tx: WriteTx, stages: StageRow[]): Promise<void> {
  for (const [order, stage] of stages.entries()) {
    if (stage.order !== order) {
      await tx.update('stages', stage, { order });
    }
  }
}

async function insertStageAt(
  tx: WriteTx,
  stage: StageRow,
  others: StageRow[],
  index: number,
): Promise<Result<'updateStage'>> {
  await saveOrder(tx, others.toSpliced(index, 0, stage));
  return { ...(await getStage(tx, stage.id)), stages: await listStages(tx) };
}

export async function createStage(
  tx: WriteTx,
  { id, name, isTerminal, isInterview }: BodyOf<'createStage'>,
): Promise<Result<'createStage'>> {
  const others = await listStages(tx);
  if (others.length >= maxStages) {
    throw conflict(
      'too_many_stages',
      `A pipeline can have up to ${maxStages} stages.`,
    );
  }
  refuseTakenName(name, others);
  const order = isTerminal
    ? others.length
    : others.findLastIndex(other => !other.isTerminal) + 1;
  const stage = await tx.insert('stages', {
    id,
    name,
    order,
    isInterview: isInterview && !isTerminal,
    ...getKindFields(isTerminal),
  });
  return insertStageAt(tx, stage, others, order);
}

export async function updateStage(
  tx: WriteTx,
  id: string,
  patch: BodyOf<'updateStage'>,
): Promise<Result<'updateStage'>> {
  const before = await getStage(tx, id);
  const others = await listOthers(tx, id);
  const { name, isTerminal, isInterview, order } = { ...before, ...patch };
  const changesKind = isTerminal !== before.isTerminal;
  refuseTakenName(name, others);
  if (changesKind) {
    refuseIfNeeded(before, others);
  }
  const stage = await tx.update('stages', before, {
    name,
    isInterview: isInterview && !isTerminal,
    ...(changesKind && getKindFields(isTerminal)),
  });
  return insertStageAt(tx, stage, others, order);
}

export async function deleteStage(
  tx: WriteTx,
  id: string,
): Promise<Result<'deleteStage'>> {
  const stage = await getStage(tx, id);
  const others = await listOthers(tx, id);
  if (await isStageInUse(tx, id)) {
    throw conflict('stage_in_use', 'This stage is in use. You can rename it.');
  }
  refuseIfNeeded(stage, others);
  await tx.remove('stages', id);
  await saveOrder(tx, others);
  return { ...stage, version: tx.agency.version, deletedAt: tx.now };
}
