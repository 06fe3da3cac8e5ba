import type { Services } from '../../backend';
import type { MemberRow } from '../../db/tables/accounts';
import type { WriteTx } from '../../db/writeTx';
import { conflict } from '../../errors';
import { scheduleTask, type Task } from '../../tasks/task';
import { inviteLifeDays, inviteMember } from './invites';

type Invitation = Pick<MemberRow, 'id' | 'inviteCode'> & { inviterId: string };

const maxAttempts = 8;

export const mailInvite: Task<Invitation> = {
  kind: 'mailInvite',
  slots: 2,
  async run(
    { db, services: { mailer, settings }, attempt },
    { id, inviteCode, inviterId },
  ) {
    const invitee = await db.find('members', id);
    const inviter = await db.find('members', inviterId);
    // The code may have been used, replaced or revoked while this waited.
    if (
      !mailer ||
      !inviter ||
      invitee?.inviteCode !== inviteCode ||
      attempt > maxAttempts
    ) {
      return;
    }
    const invitation = `${inviter.name} invited you to join ${db.agency.name} on Deskhand`;
    const where = settings.publicUrl
      ? `${settings.publicUrl}/app/`
      : 'Deskhand';
    await mailer.sendMail({
      from: settings.mailFrom,
      to: { name: '', address: invitee.email },
      replyTo: { name: inviter.name, address: inviter.email },
      subject: invitation,
      text:
        `${invitation}.\n\n` +
        `1. Open ${where} and sign in as ${invitee.email}\n` +
        `2. Choose "Join with a code" and enter ${inviteCode}\n\n` +
        `The code works once, for this address, for ${inviteLifeDays} days.\n`,
      headers: { 'Auto-Submitted': 'auto-generated' },
    });
  },
};

export async function inviteByMail(
  tx: WriteTx,
  { mailer }: Services,
  inviter: MemberRow,
  email: string,
): Promise<MemberRow> {
  if (!mailer) {
    throw conflict(
      'no_mail_server',
      "This server isn't set up to send email. Share an invite code instead.",
    );
  }
  const invitee = await inviteMember(tx, email);
  const { id, inviteCode } = invitee;
  await scheduleTask(tx, mailInvite, { id, inviteCode, inviterId: inviter.id });
  return invitee;
}
