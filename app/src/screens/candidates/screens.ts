import type { ScreenTable } from '../../navigation/screenTable';
import CandidateScreen from './CandidateScreen';
import CandidateFormScreen from './CandidateFormScreen';

export type CandidateParams = {
  Candidate: { id: string; section?: string };
  CandidateForm: { id?: string; jobId?: string; fix?: string } | undefined;
};

export const candidateScreens: ScreenTable<CandidateParams> = {
  Candidate: { component: CandidateScreen, path: 'candidate/:id' },
  CandidateForm: {
    component: CandidateFormScreen,
    path: 'candidate-form',
    form: true,
  },
};
