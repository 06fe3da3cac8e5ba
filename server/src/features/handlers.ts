import type { Routes } from '@deskhand/core';
import type { Handlers } from '../http/handlers';
import { activityHandlers } from './activity/routes';
import { agencyHandlers } from './agencies/routes';
import { authHandlers } from './auth/routes';
import { backgroundHandlers } from './backgrounds/routes';
import { bulkHandlers } from './bulk/routes';
import { candidateHandlers } from './candidates/routes';
import { careersHandlers } from './careers/routes';
import { clientHandlers } from './clients/routes';
import { contactHandlers } from './contacts/routes';
import { deletedHandlers } from './deleted/routes';
import { duplicateHandlers } from './duplicates/routes';
import { exportHandlers } from './exports/routes';
import { feedHandlers } from './feeds/routes';
import { fileHandlers } from './files/routes';
import { importHandlers } from './imports/routes';
import { inboxHandlers } from './inbox/routes';
import { interviewHandlers } from './interviews/routes';
import { jobHandlers } from './jobs/routes';
import { offboardingHandlers } from './offboarding/routes';
import { mailboxHandlers } from './mailbox/routes';
import { memberHandlers } from './members/routes';
import { noteHandlers } from './notes/routes';
import { outgoingHandlers } from './outgoing/routes';
import { pipelineHandlers } from './pipeline/routes';
import { searchHandlers } from './search/routes';
import { shortlistHandlers } from './shortlists/routes';
import { stageHandlers } from './stages/routes';
import { syncHandlers } from './sync/routes';
import { templateHandlers } from './templates/routes';
import { triggerHandlers } from './triggers/routes';

/** A route without a handler is a type error here. */
export const handlers: Handlers<Routes> = {
  ...activityHandlers,
  ...agencyHandlers,
  ...authHandlers,
  ...backgroundHandlers,
  ...bulkHandlers,
  ...candidateHandlers,
  ...careersHandlers,
  ...clientHandlers,
  ...contactHandlers,
  ...deletedHandlers,
  ...duplicateHandlers,
  ...exportHandlers,
  ...feedHandlers,
  ...fileHandlers,
  ...importHandlers,
  ...inboxHandlers,
  ...interviewHandlers,
  ...jobHandlers,
  ...offboardingHandlers,
  ...mailboxHandlers,
  ...memberHandlers,
  ...noteHandlers,
  ...outgoingHandlers,
  ...pipelineHandlers,
  ...searchHandlers,
  ...shortlistHandlers,
  ...stageHandlers,
  ...syncHandlers,
  ...templateHandlers,
  ...triggerHandlers,
};
