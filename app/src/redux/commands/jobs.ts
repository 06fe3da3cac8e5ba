import { i18n } from '../../i18n';
import type { Records } from '../slice/cacheSlice';
import type { CommandRules, Made } from './rule';

function statusWords(
  view: Records,
  { params, body }: Made<'changeJobStatus'>,
): { title: string; status: string } {
  return {
    title: view.job[params.id]?.title ?? i18n.t('sync.unnamed.job'),
    status: i18n.t(`timeline.choices.status.${body.status}`),
  };
}

export const jobCommands: CommandRules = {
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
