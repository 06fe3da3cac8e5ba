import type { Candidate } from '../candidates/candidate';
import type { Client } from '../clients/client';
import type { Contact } from '../contacts/contact';
import type { Job } from '../jobs/job';
import { fullName } from '../records/person';

export type SearchableRecord = Candidate | Contact | Client | Job;

/** All that search can find a record by. */
export type SearchDocument = {
  /** A person's or a company's name. A job has only a title. */
  name: string | null;
  title: string | null;
  skills: string[];
  tags: string[];
  location: string | null;
  company: string | null;
  emails: string[];
  phones: string[];
  /** The current resume, or a job's description. */
  longText: string | null;
};

export const blankDocument: SearchDocument = {
  name: null,
  title: null,
  skills: [],
  tags: [],
  location: null,
  company: null,
  emails: [],
  phones: [],
  longText: null,
};

const listed = (value: string | null): string[] => (value ? [value] : []);

export function toSearchDocument(
  record: SearchableRecord,
  resumeText: string | null = null,
): SearchDocument {
  switch (record.entity) {
    case 'candidate':
      return {
        name: fullName(record),
        title: record.title,
        skills: record.skills,
        tags: record.tags,
        location: record.location,
        company: record.employer,
        emails: [...listed(record.email), ...record.otherEmails],
        phones: [...listed(record.phone), ...record.otherPhones],
        longText: resumeText,
      };
    case 'contact':
      return {
        ...blankDocument,
        name: fullName(record),
        title: record.position,
        company: record.clientName,
        emails: listed(record.email),
        phones: listed(record.phone),
      };
    case 'client':
      return { ...blankDocument, name: record.name, company: record.name };
    case 'job':
      return {
        ...blankDocument,
        title: record.title,
        skills: record.skills,
        location: record.location,
        company: record.clientName,
        longText: record.description,
      };
  }
}
