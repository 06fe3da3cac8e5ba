import {
  agencyRoutes,
  authRoutes,
  leavingRoutes,
  memberRoutes,
} from '../accounts/routes';
import { activityRoutes } from '../activity/routes';
import { backgroundRoutes } from '../backgrounds/routes';
import { bulkRoutes } from '../bulk/routes';
import { candidateRoutes } from '../candidates/routes';
import { clientRoutes } from '../clients/routes';
import { contactRoutes } from '../contacts/routes';
import { deletedRoutes } from '../deleted/routes';
import { duplicateRoutes } from '../duplicates/routes';
import { careersRoutes } from '../feeds/publicRoutes';
import { feedRoutes } from '../feeds/routes';
import { fileRoutes } from '../files/routes';
import { exportRoutes, importRoutes } from '../imports/routes';
import { inboxRoutes } from '../inbox/routes';
import { interviewRoutes } from '../interviews/routes';
import { jobRoutes } from '../jobs/routes';
import { mailRoutes } from '../mail/routes';
import { mailboxRoutes } from '../mailbox/routes';
import { noteRoutes } from '../notes/routes';
import { pipelineRoutes } from '../pipeline/routes';
import { searchRoutes } from '../search/routes';
import { shortlistRoutes } from '../shortlists/routes';
import { stageRoutes } from '../stages/routes';
import { syncRoutes } from '../sync/routes';
import { triggerRoutes } from '../triggers/routes';

/** The whole API. Validation, the app's typed client and /openapi.json all come from this table. */
export const routes = {
  ...authRoutes,
  ...agencyRoutes,
  ...memberRoutes,
  ...leavingRoutes,
  ...candidateRoutes,
  ...duplicateRoutes,
  ...bulkRoutes,
  ...clientRoutes,
  ...contactRoutes,
  ...jobRoutes,
  ...feedRoutes,
  ...careersRoutes,
  ...stageRoutes,
  ...pipelineRoutes,
  ...shortlistRoutes,
  ...interviewRoutes,
  ...backgroundRoutes,
  ...noteRoutes,
  ...fileRoutes,
  ...inboxRoutes,
  ...mailRoutes,
  ...triggerRoutes,
  ...mailboxRoutes,
  ...searchRoutes,
  ...importRoutes,
  ...exportRoutes,
  ...deletedRoutes,
  ...activityRoutes,
  ...syncRoutes,
};
