import type { CaughtMail } from './mailbox';

/** Parses an email's iCalendar attachment into a map of property name to parameters and value. */
export function parseCalendarEvent({
  attachments,
}: CaughtMail): Record<string, string> {
  const part = attachments.find(file => file.contentType === 'text/calendar');
  const unfolded = String(part?.content ?? '').replace(/\r?\n[ \t]/g, '');
  return Object.fromEntries(
    Array.from(unfolded.matchAll(/^([A-Z-]+)[:;](.*)$/gm), line =>
      line.slice(1),
    ),
  );
}
