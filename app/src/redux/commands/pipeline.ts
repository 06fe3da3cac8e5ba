import { fullName } from '@deskhand/core';
import { i18n } from '../../i18n';
import type { Records } from '../slice/cacheSlice';
import {
  replayAdd,
  replayMoves,
  replayRemove,
  replayUndos,
} from './cardReplays';
import type { CommandRules } from './rule';

type Names = { name: string; firstName: string };

export function getDisplayNames(person?: {
  firstName: string;
  lastName: string;
}): Names {
  const name = person ? fullName(person) : i18n.t('sync.unnamed.candidate');
  return { name, firstName: person?.firstName || name };
}

const namesOnCard = (view: Records, id: string): Names =>
  getDisplayNames(view.application[id]?.candidate);

export const pipelineCommands: CommandRules = {
  createApplication: {
    replay: replayAdd,
    describe: (view, { body }) =>
      i18n.t('pipeline.commands.add', {
        ...getDisplayNames(view.candidate[body.candidateId]),
        job: view.job[body.jobId]?.title ?? i18n.t('sync.unnamed.job'),
      }),
  },
  removeApplication: {
    replay: (view, { params }) => replayRemove(view, params.id),
    describe: (view, { params }) =>
      i18n.t('pipeline.commands.remove', namesOnCard(view, params.id)),
    whenRefused: (view, { params }) =>
      i18n.t('pipeline.refused.remove', namesOnCard(view, params.id)),
  },
  updatePlacement: {
    replay(view, { params, body }) {
      Object.assign(view.application[params.id] ?? {}, body);
    },
    describe: (view, { params }) =>
      i18n.t('pipeline.commands.placement', namesOnCard(view, params.id)),
  },
  moveApplication: {
    replay: (view, { params, body: { moveId, ...destination }, ...made }) =>
      replayMoves(
        view,
        { ...destination, moves: [{ applicationId: params.id, moveId }] },
        made,
      ),
    describe: (view, { params }) =>
      i18n.t('pipeline.moveOne', namesOnCard(view, params.id)),
    whenRefused: (view, { params }) =>
      i18n.t('pipeline.refused.move', namesOnCard(view, params.id)),
  },
  moveApplications: {
    replay: (view, made) => replayMoves(view, made.body, made),
    describe: (_view, { body }) =>
      i18n.t('pipeline.moveMany', { count: body.moves.length }),
    whenRefused: (_view, { body }) =>
      i18n.t('pipeline.refused.moveMany', { count: body.moves.length }),
  },
  undoMove: {
    replay: (view, { params, body }) =>
      replayUndos(view, [{ applicationId: params.id, ...body }]),
    describe: () => i18n.t('pipeline.commands.undo', { count: 1 }),
    whenRefused: () => i18n.t('pipeline.refused.undo'),
  },
  undoMoves: {
    replay: (view, { body }) => replayUndos(view, body.moves),
    describe: (_view, { body }) =>
      i18n.t('pipeline.commands.undo', { count: body.moves.length }),
    whenRefused: () => i18n.t('pipeline.refused.undo'),
  },
};
