import { isResume } from './classify';
import type { Line, ResumeDocument } from './document';
import { findEducation } from './fields/education';
import { findEmails } from './fields/emails';
import { findJobs } from './fields/employments';
import { collect, doubtful } from './fields/found';
import { findLanguages } from './fields/languages';
import { findLinks } from './fields/links';
import { findLocation } from './fields/location';
import { findName } from './fields/name';
import { findPhones } from './fields/phones';
import { fillFromSender } from './fields/sender';
import { findSkills } from './fields/skills';
import { findTitle } from './fields/title';
import { toEmployer, toEmployments } from './fields/workHistory';
import { limits } from './limits';
import { outlineOf } from './outline/outline';
import { toResumeDetails } from './resumeDetails';
import type { ResumeHints, ResumeReading } from './types';

function toPlainText(lines: Line[]): string {
  return lines
    .map(
      ({ text, bullet, spaceAbove }) =>
        (spaceAbove ? '\n' : '') +
        (bullet ? '• ' : '') +
        text.replaceAll('\t', '   '),
    )
    .join('\n')
    .slice(0, limits.characters)
    .trim();
}

export function parseDocument(
  document: ResumeDocument,
  hints: ResumeHints,
): ResumeReading {
  if (document.lines.length === 0) {
    return { status: 'unreadable' };
  }
  const outline = outlineOf(document);
  const writtenName = findName(outline, hints);
  const [writtenEmail, ...otherEmails] = findEmails(outline, writtenName);
  const { name, email } = fillFromSender(
    { name: writtenName, email: writtenEmail },
    hints.sender,
  );
  // Other details are trusted for standing beside the email only if the email is.
  const ownEmail =
    writtenEmail && writtenEmail.confidence > doubtful
      ? writtenEmail.value
      : undefined;
  const address = findLocation(outline, writtenName, ownEmail);
  const [phone, ...otherPhones] = findPhones(outline, ownEmail, {
    agency: hints.country,
    home: address?.value.countries ?? [],
  });
  const jobs = findJobs(outline);
  const looksLikeResume = isResume(outline, {
    name: writtenName,
    hasContact: (writtenEmail ?? phone) !== undefined,
    jobs,
    fileName: hints.fileName,
  });

  return {
    status: 'read',
    text: toPlainText(document.lines),
    isResume: looksLikeResume,
    resume: toResumeDetails(
      {
        firstName: name && { ...name, value: name.value.first },
        lastName: name && { ...name, value: name.value.last },
        email,
        phone,
        title: findTitle(outline, writtenName, jobs[0]),
        location: address && { ...address, value: address.value.place },
        employer: toEmployer(jobs),
        otherEmails: collect(otherEmails),
        otherPhones: collect(otherPhones),
        links: findLinks(outline),
        skills: findSkills(outline),
        languages: findLanguages(outline),
        employments: toEmployments(jobs),
        education: findEducation(outline),
      },
      document.scanned || !looksLikeResume ? doubtful : 1,
    ),
  };
}
