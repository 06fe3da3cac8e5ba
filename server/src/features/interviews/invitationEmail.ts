import { fullName, getInterviewEnd } from '@deskhand/core';
import ical, {
  ICalAttendeeStatus,
  ICalCalendarMethod,
  ICalEventStatus,
} from 'ical-generator';
import type { Rows } from '../../db/tables';
import type { Outgoing } from '../outgoing/queue';

type Participant = { name: string; email: string };

export type Guest = Participant & { firstName: string; isCandidate: boolean };

export type NotificationType = 'booked' | 'changed' | 'cancelled' | 'uninvited';

export type InvitationContext = {
  interview: Rows['interviews'];
  candidate: Rows['candidates'];
  job: Rows['jobs'];
  /** Guests' answers go to this address. */
  organizer: Participant;
  timeZone: string;
};

const subjectPrefixes: Record<NotificationType, string> = {
  booked: '',
  changed: 'Updated: ',
  cancelled: 'Cancelled: ',
  uninvited: 'Invitation withdrawn: ',
};

const openingSentences: Record<
  NotificationType,
  (interview: string) => string
> = {
  booked: interview => `I've booked ${interview}.`,
  changed: interview => `Here are the new details of ${interview}.`,
  cancelled: interview => `I've had to cancel ${interview}.`,
  uninvited: interview => `I've withdrawn the invitation to ${interview}.`,
};

export const isWithdrawal = (type: NotificationType): boolean =>
  type === 'cancelled' || type === 'uninvited';

function formatTimeRange({ interview, timeZone }: InvitationContext): string {
  return new Intl.DateTimeFormat('en-GB', {
    weekday: 'long',
    day: 'numeric',
    month: 'long',
    year: 'numeric',
    hour: '2-digit',
    minute: '2-digit',
    timeZone,
    timeZoneName: 'long',
  }).formatRange(new Date(interview.startsAt), getInterviewEnd(interview));
}

/** iCalendar has no way to escape a double quote in a name. */
const sanitizeParticipant = ({ name, email }: Participant): Participant => ({
  name: name.replaceAll('"', "'"),
  email,
});

/** Lists only `guest` as an attendee, so that no other guest's address is disclosed. */
function buildCalendarEvent(
  { interview, organizer }: InvitationContext,
  guest: Guest,
  type: NotificationType,
  summary: string,
): Outgoing['invitation'] {
  const method = isWithdrawal(type) ? 'CANCEL' : 'REQUEST';
  const calendar = ical({
    prodId: { company: 'Deskhand', product: 'Deskhand' },
    method: ICalCalendarMethod[method],
  });
  calendar.createEvent({
    id: interview.id,
    sequence: interview.sequence,
    status: ICalEventStatus[isWithdrawal(type) ? 'CANCELLED' : 'CONFIRMED'],
    start: new Date(interview.startsAt),
    end: getInterviewEnd(interview),
    summary,
    location: interview.location || null,
    description: interview.message || null,
    organizer: sanitizeParticipant(organizer),
    attendees: [
      {
        ...sanitizeParticipant(guest),
        rsvp: true,
        status: ICalAttendeeStatus.NEEDSACTION,
      },
    ],
  });
  return { method, content: calendar.toString() };
}

export function buildInvitationEmail(
  context: InvitationContext,
  guest: Guest,
  type: NotificationType,
): Pick<Outgoing, 'to' | 'subject' | 'bodyText' | 'invitation'> {
  const { interview, candidate, job } = context;
  const counterpartName = guest.isCandidate
    ? job.clientName
    : fullName(candidate);
  const title = `Interview with ${counterpartName} for ${job.title}`;
  const timeLine = `When: ${formatTimeRange(context)}`;
  const details = isWithdrawal(type)
    ? [timeLine]
    : [
        interview.location
          ? `${timeLine}\nWhere: ${interview.location}`
          : timeLine,
        interview.message,
      ];
  return {
    to: [guest.email],
    subject: subjectPrefixes[type] + title,
    bodyText: [
      `${`Hi ${guest.firstName}`.trim()},`,
      openingSentences[type](
        `the interview with ${counterpartName} for the ${job.title} role`,
      ),
      ...details.filter(Boolean),
    ].join('\n\n'),
    invitation: buildCalendarEvent(context, guest, type, title),
  };
}
