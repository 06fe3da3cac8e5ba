import type { pipelineRoutes } from '@deskhand/core';
import type { Handlers } from '../../http/handlers';
import { addCandidates } from './addCandidates';
import { readBoard } from './board';
import { moveApplication, moveApplications } from './moves';
import { updatePlacement } from './placement';
import { addToJob, removeFromJob } from './service';
import { undoMove, undoMoves } from './undo';

export const pipelineHandlers: Handlers<typeof pipelineRoutes> = {
  getPipeline: ({ db, params }) => readBoard(db, params.id),
  createApplication: ({ write, body }) => write(tx => addToJob(tx, body)),
  addCandidates: ({ write, params, body }) =>
    write(tx => addCandidates(tx, params.id, body)),
  removeApplication: ({ write, params }) =>
    write(tx => removeFromJob(tx, params.id)),
  updatePlacement: ({ write, params, body }) =>
    write(tx => updatePlacement(tx, params.id, body)),
  moveApplication: ({ write, params, body }) =>
    write(tx => moveApplication(tx, params.id, body)),
  undoMove: ({ write, params, body }) =>
    write(tx => undoMove(tx, params.id, body)),
  moveApplications: ({ write, params, body }) =>
    write(tx => moveApplications(tx, params.id, body)),
  undoMoves: ({ write, params, body }) =>
    write(tx => undoMoves(tx, params.id, body)),
};
