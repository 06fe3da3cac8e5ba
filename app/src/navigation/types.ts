import type { ActivityParams } from '../screens/activity/screens';
import type { CandidateParams } from '../screens/candidates/screens';
import type { ClientParams } from '../screens/clients/screens';
import type { DeletedParams } from '../screens/deleted/screens';
import type { DuplicateParams } from '../screens/duplicates/screens';
import type { FeedParams } from '../screens/feeds/screens';
import type { ImportParams } from '../screens/imports/screens';
import type { InboxParams } from '../screens/inbox/screens';
import type { JobParams } from '../screens/jobs/screens';
import type { MailParams } from '../screens/mail/screens';
import type { MailboxParams } from '../screens/mailbox/screens';
import type { MoreParams } from '../screens/more/screens';
import type { NoteParams } from '../screens/notes/screens';
import type { PipelineParams } from '../screens/pipeline/screens';
import type { ResumeParams } from '../screens/resumes/screens';
import type { ShortlistParams } from '../screens/shortlists/screens';
import type { TriggerParams } from '../screens/triggers/screens';

/** Every screen that any tab can open. */
export type ScreenParams = ActivityParams &
  CandidateParams &
  ClientParams &
  DeletedParams &
  DuplicateParams &
  FeedParams &
  ImportParams &
  InboxParams &
  JobParams &
  MailParams &
  MailboxParams &
  MoreParams &
  NoteParams &
  PipelineParams &
  ResumeParams &
  ShortlistParams &
  TriggerParams;

export type ScreenName = keyof ScreenParams;

export type ScreenProps<Name extends ScreenName> = {
  route: { params: ScreenParams[Name] };
};

export type TabName = 'Search' | 'Jobs' | 'Inbox' | 'Activity' | 'More';

export type AuthParams = {
  SignIn: undefined;
  Code: { email: string; delivery: 'email' | 'terminal' };
};
