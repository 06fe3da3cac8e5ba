import { createLazyScreen } from '../../navigation/createLazyScreen';
import type { ScreenTable } from '../../navigation/screenTable';

type FormParams = {
  id?: string;
  /** With an id, edits one section of the profile. */
  section?: string;
  jobId?: string;
  fix?: string;
  /** Opens the file picker at once. */
  upload?: '1';
  /** The mail to link, and what is known of its sender. */
  sourceEmailId?: string;
  firstName?: string;
  lastName?: string;
  email?: string;
};

export type CandidateParams = {
  Candidate: { id: string; section?: string };
  CandidateForm: FormParams | undefined;
  Resume: { fileId: string; candidateId?: string };
};

export const candidateScreens: ScreenTable<CandidateParams> = {
  Candidate: {
    component: createLazyScreen(() => import('./CandidateScreen')),
    path: 'candidate/:id',
  },
  CandidateForm: {
    component: createLazyScreen(() => import('./CandidateFormScreen')),
    path: 'candidate-form',
    form: true,
  },
  Resume: {
    component: createLazyScreen(() => import('./ResumeScreen')),
    path: 'resume/:fileId',
  },
};
