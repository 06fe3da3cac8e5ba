import { renderTemplate, type Template } from '@deskhand/core';
import type { AgencyDb } from '../../db/agencyDb';
import type { Rows } from '../../db/tables';
import type { MemberRow } from '../../db/tables/accounts';
import type { Outgoing } from '../outgoing/queue';
import { whyUnreachable } from './skips';

type Parties = {
  sender: MemberRow;
  candidate: Rows['candidates'];
  job?: Rows['jobs'];
};

/** One candidate's own copy of a template, or the reason why they get none. */
export async function personalise(
  db: AgencyDb,
  template: Pick<Template, 'subject' | 'body'>,
  parties: Parties,
): Promise<{ mail: Outgoing } | { reason: string }> {
  const { sender, candidate, job } = parties;
  const reason = await whyUnreachable(db, candidate);
  if (reason) {
    return { reason };
  }
  const { subject, body, missing } = renderTemplate(template, {
    ...parties,
    agency: db.agency,
  });
  if (missing.length > 0) {
    return { reason: `Nothing to fill in for {{${missing[0]}}}` };
  }
  return {
    mail: {
      author: sender,
      to: [candidate.email ?? ''],
      subject,
      bodyText: body,
      about: { recordType: 'candidate', recordId: candidate.id },
      jobId: job?.id,
    },
  };
}
