import { distinct, splitWords, type Job } from '@deskhand/core';
import { findMentions } from '../../../resumes/phrases/skillVocabulary';
import { advertWords, broadRoles, levelWords } from './words';

/** What a job asks for. A Senior Java Developer has a level, a subject and a role, in that order. */
export type JobRequirements = {
  levels: string[];
  subjects: string[];
  roles: string[];
  skills: string[];
  places: string[];
};

const maxTitleWords = 10;
const maxSkills = 20;
const maxPlaces = 5;

const aroundAPlace =
  /\b(?:fully|remote|hybrid|on-?site|office|based|near|area|central|greater|city cent(?:re|er))\b/gi;
const betweenPlaces = /[/|;()–]| - | or /i;
const hasLetters = (text: string): boolean => /\p{L}/u.test(text);
const wordsOf = (text: string): string[] =>
  splitWords(text).map(word => word.text);

/** The towns in "Leeds or York, UK (hybrid)". What follows a comma is a region, too wide to count. */
function readPlaces(location: string): string[] {
  const towns =
    location.replace(aroundAPlace, '').split(',').find(hasLetters) ?? '';
  return towns.split(betweenPlaces).filter(hasLetters).slice(0, maxPlaces);
}

function readTitle({
  title,
  location,
}: Pick<Job, 'title' | 'location'>): Pick<
  JobRequirements,
  'levels' | 'subjects' | 'roles'
> {
  const placeWords = wordsOf(location.replace(aroundAPlace, ''));
  const words = distinct(wordsOf(title))
    .filter(
      word =>
        !/^\d+k?$/.test(word) &&
        !advertWords.has(word) &&
        !placeWords.includes(word),
    )
    .slice(0, maxTitleWords);
  const levels = words.filter(word => levelWords.has(word));
  const roles = words.filter(word => broadRoles.has(word));
  const subjects = words.filter(
    word => !levelWords.has(word) && !broadRoles.has(word),
  );
  // A plain "Administrator" has nothing narrower to go by.
  return subjects.length > 0
    ? { levels, subjects, roles }
    : { levels, subjects: roles, roles: [] };
}

export function parseJobRequirements(
  job: Pick<Job, 'title' | 'location' | 'skills' | 'description'>,
): JobRequirements {
  const skills =
    job.skills.length > 0
      ? job.skills
      : distinct(
          findMentions(`${job.title}; ${job.description}`).map(
            skill => skill.name,
          ),
        );
  return {
    ...readTitle(job),
    skills: skills.slice(0, maxSkills),
    places: readPlaces(job.location),
  };
}
