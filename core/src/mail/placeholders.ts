import { fullName } from '../records/person';

type Named = { firstName: string; lastName: string };

/** Who and what a mail is about. A job brings its client. */
export type MailSubjects = {
  candidate?: Named;
  contact?: Named & { clientName?: string };
  job?: { title: string; location: string; clientName: string };
  sender?: { name: string };
  agency?: { name: string };
};

const readers = {
  'candidate.firstName': ({ candidate }) => candidate?.firstName,
  'candidate.fullName': ({ candidate }) => candidate && fullName(candidate),
  'job.title': ({ job }) => job?.title,
  'job.location': ({ job }) => job?.location,
  'client.name': ({ job, contact }) => (job ?? contact)?.clientName,
  'contact.firstName': ({ contact }) => contact?.firstName,
  'sender.firstName': ({ sender }) => sender?.name.split(' ')[0],
  'sender.name': ({ sender }) => sender?.name,
  'agency.name': ({ agency }) => agency?.name,
} satisfies Record<string, (subjects: MailSubjects) => string | undefined>;

export type Placeholder = keyof typeof readers;
export const placeholders = Object.keys(readers) as Placeholder[];

const isPlaceholder = (name: string): name is Placeholder =>
  placeholders.includes(name as Placeholder);

const placeholderPattern = /( ?)\{\{ ?([\w.]{1,40}) ?\}\}/g;

export function placeholdersIn(text: string): Placeholder[] {
  const names = Array.from(
    text.matchAll(placeholderPattern),
    ([, , name = '']) => name,
  );
  return [...new Set(names.filter(isPlaceholder))];
}

/** The first thing that a reader would take for a placeholder, however it is misspelt. */
export function findBraces(text: string): string | undefined {
  return /\{\{[^{}\n]{0,40}\}{0,2}|\{?\b(candidate|job|client|contact|sender|agency)\.\w{1,40} ?\}{1,2}/.exec(
    text,
  )?.[0];
}

/** Any brace that would be left in a template, even with every value at hand. */
export function findUnknownPlaceholder(text: string): string | undefined {
  const rest = text.replace(placeholderPattern, (written, _space, name) =>
    isPlaceholder(name) ? ' ' : written,
  );
  return findBraces(rest) ?? /\{[^{}\s]{0,40}\}*|\}+/.exec(rest)?.[0];
}

/** An empty first name vanishes with its space ("Hi,"). Any other placeholder without a value stays as written. */
export function fillPlaceholders(text: string, subjects: MailSubjects): string {
  return text.replace(
    placeholderPattern,
    (written, space: string, name: string) => {
      const value = isPlaceholder(name) ? readers[name](subjects) : undefined;
      if (value === '' && name.endsWith('.firstName')) {
        return '';
      }
      // Without its braces, a value can never pass for a placeholder.
      return value ? space + value.replace(/[{}]/g, '') : written;
    },
  );
}
