import * as z from 'zod';
import {
  clearableText,
  dayField,
  emailField,
  idField,
  line,
  orBlank,
  phoneField,
  textList,
} from '../records/fields';
import {
  newRecordFields,
  ownerField,
  recordFields,
  syncedFields,
} from '../records/record';

export const candidateLimits = {
  skills: 200,
  skillLength: 100,
  tags: 50,
  otherEmails: 20,
  otherPhones: 20,
  links: 20,
  linkLength: 500,
  languages: 30,
  employments: 60,
  education: 30,
} as const;

/** The lists that complete from what the agency's other candidates have. */
export const termFields = ['skills', 'tags'] as const;
export type TermField = (typeof termFields)[number];

const periodMessage = 'Enter a year, or a month as YYYY-MM';
const periodFields = {
  start: orBlank(
    z.string().regex(/^\d{4}(-(0[1-9]|1[0-2]))?$/, periodMessage),
  ).default(null),
  end: orBlank(
    z.string().regex(/^(\d{4}(-(0[1-9]|1[0-2]))?|present)$/, periodMessage),
  ).default(null),
};

export const employmentSchema = z.object({
  employer: line().default(''),
  title: line().default(''),
  ...periodFields,
});
export type Employment = z.infer<typeof employmentSchema>;

export const educationSchema = z.object({
  institution: line().default(''),
  qualification: line().default(''),
  ...periodFields,
});
export type Education = z.infer<typeof educationSchema>;

export const candidateSchema = z.object({
  ...syncedFields('candidate'),
  ...recordFields,
  firstName: z.string(),
  lastName: z.string(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  title: z.string().nullable(),
  location: z.string().nullable(),
  skills: z.array(z.string()),
  resumeFileId: z.string().nullable(),
  otherEmails: z.array(z.string()),
  otherPhones: z.array(z.string()),
  links: z.array(z.string()),
  employer: z.string().nullable(),
  employments: z.array(employmentSchema),
  education: z.array(educationSchema),
  languages: z.array(z.string()),
  payNow: z.string().nullable(),
  payWanted: z.string().nullable(),
  noticePeriod: z.string().nullable(),
  availableFrom: z.string().nullable(),
  rightToWork: z.string().nullable(),
  source: z.string().nullable(),
  tags: z.array(z.string()),
  doNotContact: z.boolean(),
  noteCount: z.number(),
});

export type Candidate = z.infer<typeof candidateSchema>;

const word = line(candidateLimits.skillLength);
export const skillsField = textList(word, candidateLimits.skills);

const removeBlankEntries = <Entry extends object>(
  entries: Entry[] | null,
): Entry[] =>
  (entries ?? []).filter(entry => Object.values(entry).some(Boolean));

const candidateFieldsSchema = z.object({
  firstName: clearableText(line()),
  lastName: clearableText(line()),
  email: orBlank(emailField),
  phone: orBlank(phoneField),
  title: orBlank(line()),
  location: orBlank(line()),
  skills: skillsField,
  resumeFileId: idField().nullable(),
  otherEmails: textList(emailField, candidateLimits.otherEmails),
  otherPhones: textList(phoneField, candidateLimits.otherPhones),
  links: textList(line(candidateLimits.linkLength), candidateLimits.links),
  employer: orBlank(line()),
  employments: z
    .array(employmentSchema)
    .max(candidateLimits.employments)
    .nullable()
    .transform(removeBlankEntries),
  education: z
    .array(educationSchema)
    .max(candidateLimits.education)
    .nullable()
    .transform(removeBlankEntries),
  languages: textList(word, candidateLimits.languages),
  payNow: orBlank(line()),
  payWanted: orBlank(line()),
  noticePeriod: orBlank(line()),
  availableFrom: orBlank(dayField),
  rightToWork: orBlank(line()),
  source: orBlank(line()),
  tags: textList(word, candidateLimits.tags),
  doNotContact: z.boolean(),
});

export type CandidateFields = z.infer<typeof candidateFieldsSchema>;

/** What a new candidate holds in the fields that were left out. */
export const blankCandidate: CandidateFields = {
  firstName: '',
  lastName: '',
  email: null,
  phone: null,
  title: null,
  location: null,
  skills: [],
  resumeFileId: null,
  otherEmails: [],
  otherPhones: [],
  links: [],
  employer: null,
  employments: [],
  education: [],
  languages: [],
  payNow: null,
  payWanted: null,
  noticePeriod: null,
  availableFrom: null,
  rightToWork: null,
  source: null,
  tags: [],
  doNotContact: false,
};

export const candidatePatchSchema = candidateFieldsSchema
  .extend({
    ownerId: ownerField,
    allowDuplicate: z.boolean(),
    sourceEmailId: idField(),
  })
  .partial();

export const newCandidateSchema = candidatePatchSchema.extend(newRecordFields);
