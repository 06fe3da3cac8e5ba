import { randomUUID } from 'node:crypto';
import type { RequestOf, RouteName } from '@deskhand/core';
import type { Records } from '../../app/src/redux/slice/cacheSlice';
import type { Dice } from './dice';

/** One thing that a recruiter does. */
export type Deed = {
  [Name in RouteName]: { route: Name; request: RequestOf<Name> };
}[RouteName];

/** Something that can be done with what a phone shows. `mark` is a word that no other deed uses. */
export function chooseDeed(
  view: Records,
  dice: Dice,
  mark: string,
): Deed | undefined {
  const anyIdOf = (held: object): string | undefined =>
    dice.pick(Object.keys(held));
  const id = randomUUID();
  const clientId = anyIdOf(view.client);
  const jobId = anyIdOf(view.job);
  const candidateId = anyIdOf(view.candidate);
  const cardId = anyIdOf(view.application);
  const stageId = anyIdOf(view.stage);
  // Some addresses are shared, so that some new candidates are refused as duplicates.
  const email = `${dice.chance(0.4) ? 'shared' : mark}@example.com`;
  const deeds: Deed[] = [];
  const offer = (weight: number, deed: Deed): unknown =>
    deeds.push(...Array<Deed>(weight).fill(deed));

  offer(1, { route: 'createClient', request: { body: { id, name: mark } } });
  offer(3, {
    route: 'createCandidate',
    request: { body: { id, firstName: mark, email } },
  });
  offer(1, {
    route: 'sendEmail',
    request: { body: { id, to: [email], subject: mark, bodyText: mark } },
  });
  if (clientId) {
    offer(1, {
      route: 'createJob',
      request: { body: { id, clientId, title: mark } },
    });
  }
  if (candidateId) {
    const params = { id: candidateId };
    offer(7, {
      route: 'updateCandidate',
      request: {
        params,
        body: dice.chance(0.7) ? { title: mark } : { location: mark },
      },
    });
    offer(3, {
      route: 'createNote',
      request: {
        body: {
          id,
          recordType: 'candidate',
          recordId: candidateId,
          body: mark,
        },
      },
    });
    offer(Number(dice.chance(0.5)), {
      route: 'deleteCandidate',
      request: { params },
    });
  }
  if (candidateId && jobId) {
    offer(3, {
      route: 'createApplication',
      request: { body: { id, jobId, candidateId } },
    });
  }
  if (cardId && stageId) {
    offer(7, {
      route: 'moveApplication',
      request: { params: { id: cardId }, body: { stageId, moveId: id } },
    });
  }
  const moveId = cardId && view.application[cardId]?.moveId;
  if (moveId) {
    offer(2, {
      route: 'undoMove',
      request: { params: { id: cardId }, body: { moveId } },
    });
  }
  return dice.pick(deeds);
}
