import { settleEdit, type BodyOf } from '@deskhand/core';
import type { WriteTx } from '../../db/writeTx';
import { conflict } from '../../errors';
import type { Result } from '../../http/handlers';
import { getCardInJob } from '../records/cardLookup';
import { getStage } from '../stages/service';
import { type Card } from './cards';
import { logCardActivity } from './history';

export async function updatePlacement(
  tx: WriteTx,
  id: string,
  terms: BodyOf<'updatePlacement'>,
): Promise<Result<'updatePlacement'>> {
  const { card } = await getCardInJob(tx, id);
  if ((await getStage(tx, card.stageId)).kind !== 'placed') {
    throw conflict(
      'not_placed',
      'Only a placed candidate has a start date, pay and fee.',
    );
  }
  const { changes, stamps, overwritten } = settleEdit(card, terms, tx.edit);
  const history = Object.entries(changes).map(([field, to]) => ({
    field,
    from: card[field as keyof Card],
    to,
  }));
  if (history.length > 0) {
    await logCardActivity(tx, card, {
      kind: 'record_updated',
      detail: { changes: history },
    });
  }
  return {
    ...(await tx.update('applications', card, { ...changes, stamps })),
    overwritten,
  };
}
