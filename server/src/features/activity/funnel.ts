import { setImmediate as nextTurn } from 'node:timers/promises';
import type { FunnelStep, QueryOf } from '@deskhand/core';
import type { AgencyDb } from '../../db/agencyDb';
import type { Rows } from '../../db/tables';
import { getRecord } from '../records/lookup';
import { listStages } from '../stages/service';
import { readPeriod, type Period } from './period';
import { marksOf } from './queries';

type CardEntry = Pick<
  Rows['activities'],
  'position' | 'kind' | 'at' | 'detail'
>;

/** One card's way through the stages. */
type Journey = {
  startedInPeriod: boolean;
  stageIds: string[];
  stays: { stageId: string; lengthMs: number }[];
};

const batchSize = 1_000;

/** From the period's start until now, oldest first. An undone move has lost its tally, so it is left out. */
async function* readCardEntries(
  db: AgencyDb,
  { start = '' }: Period,
  jobId: string | undefined,
): AsyncGenerator<CardEntry> {
  let after: string | undefined = start;
  while (after !== undefined) {
    const entries: CardEntry[] = await db
      .selectFrom('activities')
      .select(['position', 'kind', 'at', 'detail'])
      .where('position', '>', after)
      .where(eb => eb.and({ jobId }))
      .where(eb =>
        eb('tally', 'in', marksOf('stageMoves')).or(
          eb('tally', 'is', null).and('kind', 'in', [
            'added_to_job',
            'removed_from_job',
          ]),
        ),
      )
      .orderBy('position')
      .limit(batchSize)
      .execute();
    yield* entries;
    after = entries[batchSize - 1]?.position;
    await nextTurn();
  }
}

async function listJourneys(
  db: AgencyDb,
  period: Period,
  jobId: string | undefined,
): Promise<Journey[]> {
  const journeys = new Map<string | undefined, Journey>();
  for await (const { kind, at, detail } of readCardEntries(db, period, jobId)) {
    const { applicationId, stageId, previous } = detail;
    if (kind === 'removed_from_job') {
      journeys.delete(applicationId);
    } else if (applicationId && stageId) {
      const journey = journeys.get(applicationId) ?? {
        startedInPeriod: false,
        stageIds: [],
        stays: [],
      };
      journeys.set(applicationId, journey);
      journey.stageIds.push(stageId);
      if (previous) {
        const lengthMs = Math.max(
          Date.parse(at) - Date.parse(previous.movedAt),
          0,
        );
        journey.stays.push({ stageId: previous.stageId, lengthMs });
      } else {
        journey.startedInPeriod = !period.end || at < period.end;
      }
    }
  }
  return [...journeys.values()].filter(journey => journey.startedInPeriod);
}

function median(values: number[]): number | null {
  const sorted = values.toSorted((a, b) => a - b);
  const middle = (sorted.length - 1) / 2;
  const [low, high] = [sorted[Math.floor(middle)], sorted[Math.ceil(middle)]];
  return low === undefined || high === undefined ? null : (low + high) / 2;
}

/** A card that skipped a stage counts as having passed it, so the funnel never widens. */
export async function getFunnel(
  db: AgencyDb,
  { from, to, jobId }: QueryOf<'getFunnel'>,
): Promise<FunnelStep[]> {
  if (jobId) {
    await getRecord(db, 'job', jobId);
  }
  const stages = await listStages(db);
  const idsOf = (kind: Rows['stages']['kind']): string[] =>
    stages.filter(stage => stage.kind === kind).map(({ id }) => id);
  const ladder = [...idsOf('active'), ...idsOf('placed')];
  const rejections = new Set<string | undefined>(idsOf('rejected'));

  const journeys = await listJourneys(
    db,
    readPeriod(from, to, db.agency.timeZone),
    jobId,
  );
  const stays = journeys.flatMap(journey => journey.stays);
  const outcomes = journeys.map(({ stageIds }) => ({
    furthest: stageIds.reduce(
      (rung, id) => Math.max(rung, ladder.indexOf(id)),
      0,
    ),
    rejected: rejections.has(stageIds.at(-1)),
  }));
  return ladder.map((stageId, rung) => ({
    stageId,
    reached: outcomes.filter(({ furthest }) => furthest >= rung).length,
    rejected: outcomes.filter(
      ({ furthest, rejected }) => rejected && furthest === rung,
    ).length,
    medianStayMs: median(
      stays.filter(stay => stay.stageId === stageId).map(stay => stay.lengthMs),
    ),
  }));
}
