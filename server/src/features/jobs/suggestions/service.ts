import type { Suggestion } from '@deskhand/core';
import type { AgencyDb } from '../../../db/agencyDb';
import { readOffThread } from '../../../db/readerPool';
import {
  scoreCandidates,
  type MetRequirement,
} from '../../../db/search/scoring';
import type { Result } from '../../../http/handlers';
import { getRecord } from '../../records/lookup';
import { parseJobRequirements, type JobRequirements } from './jobRequirements';
import { criteriaFor, pointsToQualify } from './criteria';

const maxSuggestions = 30;

function explain(
  jobRequirements: JobRequirements,
  met: MetRequirement[],
): Omit<Suggestion, 'candidate'> {
  const labels = (name: keyof JobRequirements, inFull = true): string[] =>
    met
      .filter(wish => wish.criterion === name && (wish.share === 1) === inFull)
      .map(wish => wish.label);
  const subjectCount = labels('subjects').length;
  const hasWholeTitle =
    subjectCount + labels('roles').length ===
    jobRequirements.subjects.length + jobRequirements.roles.length;
  const likeness = hasWholeTitle ? 'same' : 'similar';
  return {
    title: subjectCount > 0 ? likeness : null,
    sameLocation: labels('places').length > 0,
    skills: labels('skills'),
    resumeSkills: labels('skills', false),
  };
}

/** The best matches who are not in the job yet and may be contacted. */
export async function suggestCandidates(
  db: AgencyDb,
  jobId: string,
): Promise<Result<'suggestCandidates'>> {
  const jobRequirements = parseJobRequirements(
    await getRecord(db, 'job', jobId),
  );
  const cards = await db
    .selectFrom('applications')
    .select('candidateId')
    .where('jobId', '=', jobId)
    .execute();
  const inJob = new Set(cards.map(card => card.candidateId));
  const ranked = await readOffThread(db, 'candidateScores', scoreCandidates, {
    criteria: criteriaFor(jobRequirements),
    pointsToQualify,
    // With room for those who are left out below.
    limit: inJob.size + 4 * maxSuggestions,
  });

  const items: Result<'suggestCandidates'>['items'] = [];
  for (const { id, met } of ranked.filter(match => !inJob.has(match.id))) {
    const candidate =
      items.length < maxSuggestions && (await db.find('candidates', id));
    if (candidate && !candidate.doNotContact) {
      items.push({ candidate, ...explain(jobRequirements, met) });
    }
  }
  return { items, wantedSkills: jobRequirements.skills };
}
