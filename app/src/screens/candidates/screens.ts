import type { ScreenTable } from '../../navigation/screenTable';
import CandidateScreen from './CandidateScreen';
import CandidateFormScreen from './CandidateFormScreen';
import ResumeScreen from './ResumeScreen';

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
  Candidate: { component: CandidateScreen, path: 'candidate/:id' },
  CandidateForm: {
    component: CandidateFormScreen,
    path: 'candidate-form',
    form: true,
  },
  Resume: { component: ResumeScreen, path: 'resume/:fileId' },
};
