import { randomUUID } from 'node:crypto';
import type { RequestOf, RouteName } from '@deskhand/core';
import type { Records } from '../../app/src/redux/slice/cacheSlice';
import type { Random } from './random';

/** One write request made by a recruiter. */
export type UserAction = {
  [Name in RouteName]: { route: Name; request: RequestOf<Name> };
}[RouteName];

/** Picks a weighted random action on the records in `view`. `marker` is a word that no other action uses. */
export function chooseAction(
  view: Records,
  random: Random,
  marker: string,
): UserAction | undefined {
  const pickId = (records: object): string | undefined =>
    random.pick(Object.keys(records));
  const id = randomUUID();
  const clientId = pickId(view.client);
  const jobId = pickId(view.job);
  const candidateId = pickId(view.candidate);
  const cardId = pickId(view.application);
  const stageId = pickId(view.stage);
  // Some addresses are shared, so that some new candidates are refused as duplicates.
  const email = `${random.chance(0.4) ? 'shared' : marker}@example.com`;
  const actions: UserAction[] = [];
  const addAction = (weight: number, action: UserAction): unknown =>
    actions.push(...Array<UserAction>(weight).fill(action));

  addAction(1, {
    route: 'createClient',
    request: { body: { id, name: marker } },
  });
  addAction(3, {
    route: 'createCandidate',
    request: { body: { id, firstName: marker, email } },
  });
  addAction(1, {
    route: 'sendEmail',
    request: { body: { id, to: [email], subject: marker, bodyText: marker } },
  });
  if (clientId) {
    addAction(1, {
      route: 'createJob',
      request: { body: { id, clientId, title: marker } },
    });
  }
  if (candidateId) {
    const params = { id: candidateId };
    addAction(7, {
      route: 'updateCandidate',
      request: {
        params,
        body: random.chance(0.7) ? { title: marker } : { location: marker },
      },
    });
    addAction(3, {
      route: 'createNote',
      request: {
        body: {
          id,
          recordType: 'candidate',
          recordId: candidateId,
          body: marker,
        },
      },
    });
    addAction(Number(random.chance(0.5)), {
      route: 'deleteCandidate',
      request: { params },
    });
  }
  if (candidateId && jobId) {
    addAction(3, {
      route: 'createApplication',
      request: { body: { id, jobId, candidateId } },
    });
  }
  if (cardId && stageId) {
    addAction(7, {
      route: 'moveApplication',
      request: { params: { id: cardId }, body: { stageId, moveId: id } },
    });
  }
  const moveId = cardId && view.application[cardId]?.moveId;
  if (moveId) {
    addAction(2, {
      route: 'undoMove',
      request: { params: { id: cardId }, body: { moveId } },
    });
  }
  return random.pick(actions);
}
