import { TZDate } from '@date-fns/tz';
import { triggerMailPerDay } from '@deskhand/core';
import type { AgencyDb } from '../../db/agencyDb';

const resumeHour = 8;

export const pausedSentence = `Paused at the limit of ${triggerMailPerDay} trigger emails a day. Sending resumes at 0${resumeHour}:00.`;

/** The date in the agency's time zone. */
export function agencyDay(db: AgencyDb, time: string): string {
  return new TZDate(time, db.agency.timeZone).toISOString().slice(0, 10);
}

export function msUntilNextMorning(db: AgencyDb, now: string): number {
  const morning = new TZDate(now, db.agency.timeZone);
  morning.setDate(morning.getDate() + 1);
  morning.setHours(resumeHour, 0, 0, 0);
  return morning.getTime() - Date.parse(now);
}

/** Mail that was cancelled from the Outbox has no row left, and so does not count. */
export async function countLeft(
  db: AgencyDb,
  memberId: string,
  now: string,
): Promise<number> {
  const { used } = await db
    .selectFrom('firings')
    .innerJoin('emails', 'emails.id', 'firings.id')
    .select(({ fn }) => fn.countAll<number>().as('used'))
    .where('memberId', '=', memberId)
    .where('outcome', '=', 'queued')
    .where('countedOn', '=', agencyDay(db, now))
    .executeTakeFirstOrThrow();
  return triggerMailPerDay - used;
}
