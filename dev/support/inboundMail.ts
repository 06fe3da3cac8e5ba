import { randomUUID } from 'node:crypto';
import type { AnswerOf } from '@deskhand/core';
import { createTransport, type SendMailOptions } from 'nodemailer';
import type { User } from './accounts';
import type { TestServer } from './testServer';
import { wordFile } from './wordFile';

type Mail = SendMailOptions & { envelopeFrom?: string };

/** Hands a message to the server's own SMTP listener, and rejects with its refusal. `{raw}` sends bytes as they are. */
export async function deliverMail(
  { inboundPort }: { inboundPort: number },
  to: string,
  { envelopeFrom = 'relay@example.com', ...mail }: Mail,
): Promise<void> {
  await createTransport({ host: '127.0.0.1', port: inboundPort }).sendMail({
    from: 'someone@example.com',
    subject: 'Hello',
    to,
    ...mail,
    envelope: { from: envelopeFrom, to },
  });
}

/** Delivers a message to a user's agency, waits for its attachments to be read, and answers with it as stored. */
export async function addMail(
  server: TestServer,
  user: User,
  mail: Mail = {},
): Promise<AnswerOf<'getEmail'>> {
  await deliverMail(server, user.agency.inboundAddress, {
    messageId: `<${randomUUID()}@example.com>`,
    ...mail,
  });
  await server.tasks.settle();
  const { items } = await user.call('listThreads', { query: { limit: 1 } });
  const { messages } = await user.call('getThread', {
    params: { id: items[0]?.id ?? '' },
  });
  return messages.at(-1) as AnswerOf<'getEmail'>;
}

/** A short resume, ready to attach. */
export async function resumeAttachment(
  name: string,
  details: string[],
  title = 'Staff Nurse',
): Promise<{ filename: string; content: Buffer }> {
  const content = await wordFile([
    name,
    ...details,
    'Work experience',
    `${title}, Fernhill Group, 2019 - present`,
    'Education',
    'BSc, University of York, 2014 - 2017',
    'Skills',
    'Triage, Wound care, Phlebotomy',
  ]);
  return { filename: `${name}.docx`, content };
}
