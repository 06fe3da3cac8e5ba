import { ApiError, type AnswerOf } from '@deskhand/core';
import type { Backend } from '../../backend';
import type { Mailer } from '../../mail/mailer';
import { mayCreateAgency } from '../../settings';
import {
  codeLifeMinutes,
  issueCode,
  withdrawCode,
  type IssuedCode,
} from './codes';

function mailCode(
  mailer: Mailer,
  from: string,
  { email, code }: IssuedCode,
): Promise<unknown> {
  return mailer.sendMail({
    from,
    to: { name: '', address: email },
    subject: `${code} is your Deskhand sign-in code`,
    text:
      `Enter ${code} in Deskhand to sign in. It works once, for ${codeLifeMinutes} minutes.\n\n` +
      "If you didn't ask for it, you can ignore this email.\n",
    headers: { 'Auto-Submitted': 'auto-generated' },
  });
}

async function isExpected(
  { database, settings }: Backend,
  email: string,
): Promise<boolean> {
  const member = await database.root
    .selectFrom('members')
    .select('id')
    .where('email', '=', email)
    .where('status', '!=', 'removed')
    .executeTakeFirst();
  return Boolean(member) || mayCreateAgency(settings, email);
}

export async function sendCode(
  backend: Backend,
  email: string,
): Promise<AnswerOf<'requestCode'>> {
  const { mailer, settings, log } = backend;
  const issued = await issueCode(backend, email);
  if (!mailer) {
    console.log(`Sign-in code for ${email}: ${issued.code}`);
    return { delivery: 'terminal' };
  }
  const report = (err: unknown): void =>
    log.error({ err }, 'A sign-in code could not be mailed');
  if (!settings.exposed) {
    await mailCode(mailer, settings.mailFrom, issued).catch(
      async (error: unknown) => {
        report(error);
        await withdrawCode(backend, issued);
        throw new ApiError(503, {
          code: 'code_not_sent',
          message: "Couldn't send the code. Try again.",
        });
      },
    );
  } else if (await isExpected(backend, email)) {
    // Not awaited: neither the answer nor its timing may tell a stranger who works here.
    mailCode(mailer, settings.mailFrom, issued).catch(report);
  }
  return { delivery: 'email' };
}
