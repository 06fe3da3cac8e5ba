import { wordsCondition, type WordField } from '@deskhand/core';
import type { Criterion, Requirement } from '../../../db/search/scoring';
import { roleWords } from '../../../resumes/words/roles';
import type { JobRequirements } from './jobRequirements';
import { wordingsOf } from './words';

/** Where to look, and the share of a requirement's points that finding it there earns. */
type Source = { fields: WordField[]; share: number };

/** Nearly half of the skills, or most of the title's subject, or some of each. */
export const pointsToQualify = 18;

const title: Source = { fields: ['title'], share: 1 };
const location: Source = { fields: ['location'], share: 1 };
const profile: Source = { fields: ['skills', 'tags', 'title'], share: 1 };
const skillsInstead: Source = { fields: ['skills'], share: 0.5 };
const resumeInstead: Source = { fields: ['longText'], share: 0.6 };

function createRequirement(label: string, ...sources: Source[]): Requirement {
  return {
    label,
    alternatives: sources.map(({ fields, share }) => ({
      share,
      condition: {
        kind: 'or',
        children: wordingsOf(label)
          .map(wording => wordsCondition(wording, fields))
          .filter(({ kind }) => kind === 'words'),
      },
    })),
  };
}

/** "Go", "R" and "C" stand in resumes for too many other things. */
function createSkillRequirement(skill: string): Requirement {
  return /^\p{L}{1,2}$/u.test(skill)
    ? createRequirement(skill, profile)
    : createRequirement(skill, profile, resumeInstead);
}

/** The trade outweighs what narrows it, so a Head Chef is offered for a Sous Chef. */
function createSubjectRequirement(word: string): Requirement {
  return {
    ...createRequirement(word, title, skillsInstead),
    weight: roleWords.has(word) ? 4 : 1,
  };
}

/** How 100 points are shared out. */
export function criteriaFor({
  subjects,
  skills,
  roles,
  levels,
  places,
}: JobRequirements): (Criterion & { name: keyof JobRequirements })[] {
  return [
    {
      name: 'skills',
      points: 40,
      requirements: skills.map(createSkillRequirement),
    },
    {
      name: 'subjects',
      points: 32,
      requirements: subjects.map(createSubjectRequirement),
    },
    {
      name: 'roles',
      points: 14,
      isBonus: true,
      requirements: roles.map(word => createRequirement(word, title)),
    },
    {
      name: 'places',
      points: 10,
      isBonus: true,
      requirements: places.map(place => createRequirement(place, location)),
    },
    {
      name: 'levels',
      points: 4,
      isBonus: true,
      requirements: levels.map(word => createRequirement(word, title)),
    },
  ];
}
