import type { Candidate } from '@deskhand/core';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/connected';
import { useToast } from '../../context/ToastContext';
import { useRefusedBody } from '../../hooks';
import type { ScreenParams, ScreenProps } from '../../navigation/types';
import { useScreens } from '../../navigation/useScreens';
import { useResumeUpload } from '../files/useResumeUpload';
import { RecordFallback, useEditedRecord } from '../records';
import { SectionEditor } from './editors/SectionEditor';
import {
  DuplicateSheet,
  QuickFields,
  ReviewBanner,
  useCandidateForm,
} from './form';
import { ResumeSlot } from './form/ResumeSlot';
import { sectionHolding, sectionNames } from './sections';

type Props = {
  params: NonNullable<ScreenParams['CandidateForm']>;
  candidate: Candidate | undefined;
};

const Form = ({ params, candidate }: Props): ReactElement => {
  const { t } = useTranslation();
  const { back, replace } = useScreens();
  const { showToast } = useToast();
  const { fix, jobId, sourceEmailId, firstName, lastName, email } = params;
  const refused = useRef(useRefusedBody<object>(fix)).current;
  const section =
    candidate &&
    (refused
      ? sectionHolding(refused)
      : sectionNames.find(name => name === params.section));

  const form = useCandidateForm({
    candidate,
    initial: candidate ? undefined : { firstName, lastName, email },
    fix,
    jobId,
    sourceEmailId,
    onSaved(id, how) {
      if (candidate || fix || jobId || sourceEmailId) {
        back();
      } else {
        replace('Candidate', { id });
      }
      showToast({ message: t(`candidates.form.${how}`) });
    },
  });
  const upload = useResumeUpload({
    onStored: file => form.set('resumeFileId', file.id),
    onParsed: form.review.fillFrom,
  });
  const pickAtOnce = useRef(params.upload ? upload.pick : undefined);
  useEffect(() => void pickAtOnce.current?.(), []);

  const wholeTitle = t(
    candidate ? 'candidates.form.edit' : 'candidates.form.new',
  );
  return (
    <FormScreen
      title={section ? t(`candidates.sections.${section}`) : wholeTitle}
      // Saving during an upload would leave the resume behind.
      form={{ ...form, busy: form.busy || Boolean(upload.transfer) }}
      saveLabel={t(section ? 'common.save' : 'candidates.form.save')}
      onSave={form.save}
      header={<ReviewBanner form={form} />}
    >
      {section ? (
        <SectionEditor form={form} section={section} />
      ) : (
        <>
          <ResumeSlot
            form={form}
            upload={upload}
            savedFileId={candidate?.resumeFileId ?? null}
          />
          <QuickFields form={form} />
        </>
      )}
      <DuplicateSheet form={form} />
    </FormScreen>
  );
};

const CandidateFormScreen = ({
  route: { params = {} },
}: ScreenProps<'CandidateForm'>): ReactElement => {
  const read = useEditedRecord('candidate', params.id);
  return params.id && !read.data ? (
    <RecordFallback type="candidate" read={read} />
  ) : (
    <Form params={params} candidate={read.data} />
  );
};

export default CandidateFormScreen;
