import type { Application } from '@deskhand/core';
import { i18n } from '../../i18n';
import type { RootState } from '../../redux/store';
import {
  selectMailForMove,
  selectMailForStatus,
  selectObstacle,
  selectTemplateNames,
} from './selectors';

type MailNote = { sends: boolean; shown: string; spoken: string };

/** What moving these cards to a stage would send. Nothing, if the stage has no trigger. */
export function selectMoveNote(
  state: RootState,
  cards: Application[],
  stageId: string,
): MailNote | undefined {
  const template = selectTemplateNames(state, stageId).join(', ');
  const [card] = cards;
  if (!template || !card) {
    return undefined;
  }
  const count = selectMailForMove(state, cards, stageId);
  const note = (shown: string, spoken = shown): MailNote => ({
    sends: count > 0,
    shown,
    spoken,
  });
  if (cards.length > 1) {
    return note(
      count > 0
        ? i18n.t('triggers.sendsCount', { count })
        : i18n.t('triggers.allSkipped'),
    );
  }
  const obstacle = selectObstacle(state, card.candidate);
  return obstacle
    ? note(
        i18n.t('triggers.skipped', {
          obstacle: i18n.t(`triggers.obstacles.${obstacle}`),
        }),
      )
    : note(template, i18n.t('triggers.sendsAloud', { template }));
}

/** The sentence that ends each question about filling a job. Empty if that sends nothing. */
export function selectFillNote(
  state: RootState,
  jobId: string | undefined,
  placing?: Application[],
): string {
  const count = selectMailForStatus(state, jobId, 'filled', placing);
  return count > 0 ? i18n.t('triggers.fillingSends', { count }) : '';
}

export function undoStops(count: number): string | undefined {
  return count > 0 ? i18n.t('triggers.undoStops', { count }) : undefined;
}
