import { i18n } from '../../i18n';
import type { Records } from '../slice/cacheSlice';
import { replayAdd } from './cardReplays';
import type { CommandRules, Made } from './rule';

function titleOf(view: Records, id: string): string {
  return view.job[id]?.title ?? i18n.t('sync.unnamed.job');
}

function statusWords(
  view: Records,
  { params, body }: Made<'changeJobStatus'>,
): { title: string; status: string } {
  return {
    title: titleOf(view, params.id),
    status: i18n.t(`timeline.choices.status.${body.status}`),
  };
}

export const jobCommands: CommandRules = {
  addCandidates: {
    replay(view, made) {
      for (const card of made.body.cards) {
        const body = { ...card, jobId: made.params.id };
        replayAdd(view, { ...made, params: {}, body });
      }
    },
    describe: (view, { params, body }) =>
      i18n.t('jobs.adding.command', {
        count: body.cards.length,
        title: titleOf(view, params.id),
      }),
  },
  changeJobStatus: {
    replay(view, { params, body, at }) {
      Object.assign(view.job[params.id] ?? {}, body, { updatedAt: at });
    },
    describe: (view, made) =>
      i18n.t('jobs.status.command', statusWords(view, made)),
    whenRefused: (view, made) =>
      i18n.t('jobs.status.refused', statusWords(view, made)),
  },
};
