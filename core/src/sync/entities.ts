import type { z } from 'zod';
import { memberSchema } from '../accounts/member';
import { candidateSchema } from '../candidates/candidate';
import { clientSchema } from '../clients/client';
import { contactSchema } from '../contacts/contact';
import { feedSettingsSchema } from '../feeds/feedSettings';
import { fileEntities } from '../files/entities';
import { inboxEntities } from '../inbox/entities';
import { interviewSchema } from '../interviews/interview';
import { jobSchema } from '../jobs/job';
import { mailEntities } from '../mail/entities';
import { noteEntities } from '../notes/entities';
import { applicationSchema } from '../pipeline/application';
import { searchEntities } from '../search/entities';
import { submissionSchema } from '../shortlists/submission';
import { stageSchema } from '../stages/stage';
import { triggerEntities } from '../triggers/entities';

/** Everything that the change feed reports and a phone keeps. */
export const entitySchemas = {
  member: memberSchema,
  stage: stageSchema,
  candidate: candidateSchema,
  client: clientSchema,
  contact: contactSchema,
  job: jobSchema,
  feedSettings: feedSettingsSchema,
  application: applicationSchema,
  submission: submissionSchema,
  interview: interviewSchema,
  ...noteEntities,
  ...fileEntities,
  ...inboxEntities,
  ...mailEntities,
  ...triggerEntities,
  ...searchEntities,
};

export type EntityName = keyof typeof entitySchemas;

export type Entities = {
  [Name in EntityName]: z.output<(typeof entitySchemas)[Name]>;
};

export const entityNames = Object.keys(entitySchemas) as EntityName[];

export function isEntityName(name: unknown): name is EntityName {
  return entityNames.includes(name as EntityName);
}
