import type { Task } from '../../tasks/task';

export const sendEmailTask: Task<{ emailId: string }> = {
  kind: 'sendEmail',
  slots: 4,
  async run({ db, write, services: { mailer, settings } }, { emailId }) {
    const email = await db.find('emails', emailId);
    if (!email) {
      return;
    }
    await mailer?.sendMail({
      from: settings.mailFrom,
      to: email.to,
      subject: email.subject,
      text: email.bodyText,
      messageId: email.providerId ?? undefined,
    });
    await write(tx =>
      tx.update('emails', email, { status: mailer ? 'sent' : 'failed' }),
    );
  },
};
