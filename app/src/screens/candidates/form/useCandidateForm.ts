import type {
  BodyOf,
  Candidate,
  CandidateFields,
  ParsedResume,
  Problem,
} from '@deskhand/core';
import { useState } from 'react';
import { useSyncEngine } from '../../../context/SyncEngineContext';
import {
  useAppSelector,
  useFields,
  useQueue,
  useRefusedBody,
  useSubmit,
  type Fields,
} from '../../../hooks';
import { selectAgency } from '../../../redux/selectors';
import { newId } from '../../../services/newId';
import type { Outcome } from '../../../services/sync/outbox';
import { checkCandidate, toFormValues } from './formValues';
import { useResumeReview, type ResumeReview } from './useResumeReview';

type Options = {
  /** The candidate to edit. Without one, the form adds a new one. */
  candidate?: Candidate;
  /** Read once. `parsed` goes over these values, and attaches its file. */
  initial?: Partial<CandidateFields>;
  parsed?: ParsedResume;
  /** The key of the refused command to correct. */
  fix?: string;
  /** The mail to link and the job to join, whether the candidate turns out new or known. */
  sourceEmailId?: string;
  jobId?: string;
  /** Leave the screen in here, and nothing asks about unsaved changes. */
  onSaved(candidateId: string, how: 'created' | 'updated'): void;
};

export type Duplicate = {
  /** The last warning, which is kept while its sheet slides away. */
  warning: Problem | undefined;
  visible: boolean;
  /** An edit has a record of its own, so it cannot go to the other one. */
  canUpdate: boolean;
  /** A job, a mail or queued work would pass to the existing record, even with no field to change. */
  handsOver: boolean;
  dismiss(): void;
  saveAnyway(): Promise<void>;
  updateExisting(id: string, patch: Partial<CandidateFields>): Promise<void>;
};

export type CandidateForm = Fields<CandidateFields> & {
  review: ResumeReview;
  duplicate: Duplicate;
  save(): Promise<void>;
};

/** The state and saving behind every form that adds or edits a candidate. */
export function useCandidateForm({
  candidate,
  initial,
  parsed,
  fix,
  sourceEmailId,
  jobId,
  onSaved,
}: Options): CandidateForm {
  const { outbox, store } = useSyncEngine();
  const { country } = useAppSelector(selectAgency);
  const submit = useSubmit();
  const queue = useQueue();
  const [refused] = useState(useRefusedBody<BodyOf<'createCandidate'>>(fix));
  const [id] = useState(() => candidate?.id ?? refused?.id ?? newId());
  const [opened] = useState(() => {
    const fromResume = parsed && { ...parsed, resumeFileId: parsed.fileId };
    const given = { ...candidate, ...initial, ...fromResume, ...refused };
    return toFormValues(given, country);
  });
  const form = useFields(opened, checkCandidate);
  const review = useResumeReview(form, parsed);
  const [warning, setWarning] = useState<Problem>();
  const [visible, setVisible] = useState(false);

  async function conclude(
    candidateId: string,
    outcome: Outcome<'createCandidate' | 'updateCandidate'>,
  ): Promise<Problem | void> {
    const problem = outcome.status === 'refused' ? outcome.problem : undefined;
    const isDuplicate = problem?.code === 'duplicate_candidate';
    setVisible(isDuplicate);
    if (problem) {
      return isDuplicate ? setWarning(problem) : problem;
    }
    if (jobId) {
      const body = { id: newId(), jobId, candidateId };
      await queue('createApplication', { body });
    }
    const isNew = !candidate && candidateId === id;
    onSaved(candidateId, isNew ? 'created' : 'updated');
  }

  const save = (allowDuplicate?: true): Promise<void> =>
    form.submit(async values => {
      if (candidate && !fix && Object.keys(form.changes).length === 0) {
        return onSaved(id, 'updated');
      }
      const body = {
        sourceEmailId,
        allowDuplicate,
        ...refused,
        ...(candidate ? form.changes : values),
      };
      const outcome = candidate
        ? submit('updateCandidate', { params: { id }, body }, fix)
        : submit('createCandidate', { body: { ...body, id } }, fix);
      return conclude(id, await outcome);
    });

  const updateExisting: Duplicate['updateExisting'] = (existingId, patch) =>
    form.submit(async () => {
      const outcome = await submit('updateCandidate', {
        params: { id: existingId },
        body: {
          ...patch,
          sourceEmailId: sourceEmailId ?? refused?.sourceEmailId,
          allowDuplicate: true,
        },
      });
      const { commands } = store.getState().outbox;
      const create = commands.find(({ key }) => key === fix);
      if (create && outcome.status !== 'refused') {
        outbox.redirect(create, existingId);
      }
      return conclude(existingId, outcome);
    });

  return {
    ...form,
    review,
    save: () => save(),
    duplicate: {
      warning,
      visible,
      canUpdate: !candidate,
      handsOver: Boolean(jobId || sourceEmailId || fix),
      dismiss: () => setVisible(false),
      saveAnyway: () => save(true),
      updateExisting,
    },
  };
}
