import type { FastifyBaseLogger } from 'fastify';
import type { Clock } from './clock';
import type { Database } from './db/database';
import type { MailboxWatchers } from './features/mailbox/watchers';
import type { FileStore } from './files/fileStore';
import type { Mailer } from './mail/mailer';
import type { MailReader } from './mail/reading/mailReader';
import type { ResumeReader } from './resumes';
import type { Settings } from './settings';

/** What features may use besides their own agency's data. */
export type Services = {
  settings: Settings;
  /** `PUBLIC_URL`, or else the address that the server listens on. */
  ownUrl(): string;
  clock: Clock;
  log: FastifyBaseLogger;
  files: FileStore;
  resumes: ResumeReader;
  mailReader: MailReader;
  mailboxes: MailboxWatchers;
  /** Undefined without `SMTP_URL`. */
  mailer: Mailer | undefined;
};

/** Services and the unscoped database, for the few jobs that start before an agency is known. */
export type Backend = Services & { database: Database };
