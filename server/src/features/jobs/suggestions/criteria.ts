import { wordsCondition, type WordField } from '@deskhand/core';
import type { Criterion, Wish } from '../../../db/search/weighing';
import { roleWords } from '../../../resumes/words/roles';
import type { Brief } from './brief';
import { wordingsOf } from './words';

/** Where to look, and the share of a wish's points that finding it there earns. */
type Source = { fields: WordField[]; share: number };

/** Nearly half of the skills, or most of the title's subject, or some of each. */
export const pointsToQualify = 18;

const title: Source = { fields: ['title'], share: 1 };
const location: Source = { fields: ['location'], share: 1 };
const profile: Source = { fields: ['skills', 'tags', 'title'], share: 1 };
const skillsInstead: Source = { fields: ['skills'], share: 0.5 };
const resumeInstead: Source = { fields: ['longText'], share: 0.6 };

function wishFor(label: string, ...sources: Source[]): Wish {
  return {
    label,
    ways: sources.map(({ fields, share }) => ({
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
function wishForSkill(skill: string): Wish {
  return /^\p{L}{1,2}$/u.test(skill)
    ? wishFor(skill, profile)
    : wishFor(skill, profile, resumeInstead);
}

/** The trade outweighs what narrows it, so a Head Chef is offered for a Sous Chef. */
function wishForSubject(word: string): Wish {
  return {
    ...wishFor(word, title, skillsInstead),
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
}: Brief): (Criterion & { name: keyof Brief })[] {
  return [
    { name: 'skills', points: 40, wishes: skills.map(wishForSkill) },
    {
      name: 'subjects',
      points: 32,
      wishes: subjects.map(wishForSubject),
    },
    {
      name: 'roles',
      points: 14,
      isBonus: true,
      wishes: roles.map(word => wishFor(word, title)),
    },
    {
      name: 'places',
      points: 10,
      isBonus: true,
      wishes: places.map(place => wishFor(place, location)),
    },
    {
      name: 'levels',
      points: 4,
      isBonus: true,
      wishes: levels.map(word => wishFor(word, title)),
    },
  ];
}
