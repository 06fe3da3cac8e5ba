import { checkTrigger, type BodyOf, type TriggerFields } from '@deskhand/core';
import type { AgencyDb } from '../../db/agencyDb';
import type { Rows } from '../../db/tables';
import type { WriteTx } from '../../db/writeTx';
import { conflict, notFound, refuseIfAny } from '../../errors';
import type { Result } from '../../http/handlers';
import { getStage } from '../stages/service';
import { getTemplate } from '../templates/service';
import { countLeft } from './dailyLimit';

type TriggerRow = Rows['triggers'];

const maxTriggers = 100;

export async function listTriggers(
  db: AgencyDb,
  memberId: string,
  now: string,
): Promise<Result<'listTriggers'>> {
  const items = await db.list('triggers');
  const templateIds = new Set(items.map(trigger => trigger.templateId));
  return {
    items,
    nextCursor: null,
    templates: await db.findMany('templates', templateIds),
    leftToday: await countLeft(db, memberId, now),
  };
}

async function getTrigger(db: AgencyDb, id: string): Promise<TriggerRow> {
  const trigger = await db.find('triggers', id);
  if (!trigger) {
    throw notFound('This trigger no longer exists.');
  }
  return trigger;
}

async function checked(
  db: AgencyDb,
  { event, templateId, enabled, ...given }: TriggerFields,
  others: TriggerRow[],
): Promise<TriggerFields> {
  const targetValue = event === 'candidate_created' ? null : given.targetValue;
  refuseIfAny(
    checkTrigger({ event, targetValue }, await getTemplate(db, templateId)),
  );
  if (event === 'stage_entered' && targetValue) {
    await getStage(db, targetValue);
  }
  const twin = others.find(
    other =>
      other.targetValue === targetValue && other.templateId === templateId,
  );
  if (twin) {
    throw conflict(
      'duplicate_trigger',
      'Another trigger already sends this template for this event.',
      twin.id,
    );
  }
  return { event, targetValue, templateId, enabled };
}

export async function createTrigger(
  tx: WriteTx,
  { id, ...fields }: BodyOf<'createTrigger'>,
): Promise<TriggerRow> {
  const others = await tx.list('triggers');
  if (others.length >= maxTriggers) {
    throw conflict(
      'too_many_triggers',
      `An agency can keep ${maxTriggers} triggers. Delete one first.`,
    );
  }
  return tx.insert('triggers', { id, ...(await checked(tx, fields, others)) });
}

export async function updateTrigger(
  tx: WriteTx,
  id: string,
  changes: BodyOf<'updateTrigger'>,
): Promise<TriggerRow> {
  const trigger = await getTrigger(tx, id);
  const others = (await tx.list('triggers')).filter(other => other.id !== id);
  const fields = await checked(tx, { ...trigger, ...changes }, others);
  return tx.update('triggers', trigger, fields);
}

export async function deleteTrigger(
  tx: WriteTx,
  id: string,
): Promise<Record<string, never>> {
  await getTrigger(tx, id);
  await tx.remove('triggers', id);
  return {};
}
