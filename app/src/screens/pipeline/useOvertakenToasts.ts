import { fullName, type Application } from '@deskhand/core';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSyncEngine } from '../../context/SyncEngineContext';
import { useToast } from '../../context/ToastContext';
import { useMemberName } from '../../hooks';
import { useOwnMoves } from './useOwnMoves';

// After this long a teammate's move is the next step, not a race.
const raceMs = 60_000;
const noticeMs = 8_000;

/** Tells the user when a card that they have just moved ends up where a teammate put it. */
export function useOvertakenToasts(): void {
  const { t } = useTranslation();
  const { store } = useSyncEngine();
  const { showToast } = useToast();
  const memberName = useMemberName();
  const [watched] = useState(
    () => new Map<string, { stageId: string; until: number }>(),
  );

  function check(): void {
    const { cache, account } = store.getState();
    const overtaken: Application[] = [];
    for (const [id, { stageId, until }] of watched) {
      const card = cache.application[id];
      if (!card || Date.now() > until) {
        watched.delete(id);
      } else if (card.stageId !== stageId) {
        watched.delete(id);
        overtaken.push(card);
      }
    }
    const [card, ...others] = overtaken.filter(
      ({ movedBy }) => movedBy !== account.member.id,
    );
    // Undo hands a card back to whoever moved it before, which is no race.
    const undoing = store
      .getState()
      .outbox.commands.some(
        ({ route }) => route === 'undoMove' || route === 'undoMoves',
      );
    if (card && !undoing) {
      showToast({
        tone: 'info',
        durationMs: noticeMs,
        message: t('pipeline.overtaken', {
          count: others.length + 1,
          member: memberName(card.movedBy, 'first'),
          name: fullName(card.candidate),
          stage: cache.stage[card.stageId]?.name,
        }),
      });
    }
  }

  useOwnMoves(({ moves, stageId }) => {
    moves.forEach(({ applicationId }) =>
      watched.set(applicationId, { stageId, until: Date.now() + raceMs }),
    );
    check();
  });
  const onChange = useEffectEvent(check);
  useEffect(() => store.subscribe(() => onChange()), [store]);
}
