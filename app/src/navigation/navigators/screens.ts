import { activityScreens } from '../../screens/activity/screens';
import { candidateScreens } from '../../screens/candidates/screens';
import { clientScreens } from '../../screens/clients/screens';
import { deletedScreens } from '../../screens/deleted/screens';
import { duplicateScreens } from '../../screens/duplicates/screens';
import { feedScreens } from '../../screens/feeds/screens';
import { importScreens } from '../../screens/imports/screens';
import { inboxScreens } from '../../screens/inbox/screens';
import { jobScreens } from '../../screens/jobs/screens';
import { mailScreens } from '../../screens/mail/screens';
import { mailboxScreens } from '../../screens/mailbox/screens';
import { moreScreens } from '../../screens/more/screens';
import { noteScreens } from '../../screens/notes/screens';
import { pipelineScreens } from '../../screens/pipeline/screens';
import { resumeScreens } from '../../screens/resumes/screens';
import { shortlistScreens } from '../../screens/shortlists/screens';
import { triggerScreens } from '../../screens/triggers/screens';
import type { ScreenTable } from '../screenTable';
import type { ScreenName, ScreenParams } from '../types';

export const screens: ScreenTable<ScreenParams> = {
  ...activityScreens,
  ...candidateScreens,
  ...clientScreens,
  ...deletedScreens,
  ...duplicateScreens,
  ...feedScreens,
  ...importScreens,
  ...inboxScreens,
  ...jobScreens,
  ...mailScreens,
  ...mailboxScreens,
  ...moreScreens,
  ...noteScreens,
  ...pipelineScreens,
  ...resumeScreens,
  ...shortlistScreens,
  ...triggerScreens,
};

export const listPermittedScreens = (
  isManager: boolean,
): [name: string, screen: (typeof screens)[ScreenName]][] =>
  Object.entries(screens).filter(
    ([, screen]) => isManager || !screen.managersOnly,
  );
