import type { Candidate } from '../candidates/candidate';
import { isNoReplyAddress } from '../inbox/noReply';

export type MailObstacle = 'noEmail' | 'doNotContact' | 'noReply' | 'bounced';

/** Why a candidate gets no mail that was not written to them alone. */
export function findMailObstacle(
  { email, doNotContact }: Pick<Candidate, 'email' | 'doNotContact'>,
  hasBounced: boolean,
): MailObstacle | undefined {
  if (!email) {
    return 'noEmail';
  }
  if (doNotContact) {
    return 'doNotContact';
  }
  if (isNoReplyAddress(email)) {
    return 'noReply';
  }
  return hasBounced ? 'bounced' : undefined;
}
