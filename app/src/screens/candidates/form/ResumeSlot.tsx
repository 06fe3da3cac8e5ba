import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, FileRow, IconButton, RowGroup } from '../../../components';
import { useScreens } from '../../../navigation/useScreens';
import { UploadBox } from '../../files/components/UploadBox';
import { UploadStatus } from '../../files/components/UploadStatus';
import { useFile } from '../../files/useFile';
import type { ResumeUpload } from '../../files/useResumeUpload';
import type { CandidateForm } from './useCandidateForm';

type Props = {
  form: CandidateForm;
  upload: ResumeUpload;
  /** The resume that the saved candidate already has. */
  savedFileId: string | null;
};

/** The form's upload box, and then the file that was chosen in it. */
export const ResumeSlot = ({
  form,
  upload,
  savedFileId,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const { open } = useScreens();
  const fileId = form.values.resumeFileId;
  const file = useFile(fileId);

  function remove(): void {
    upload.cancel();
    form.review.takeBack();
    form.set('resumeFileId', savedFileId);
  }

  if (upload.transfer) {
    return <UploadStatus upload={upload} />;
  }
  if (!fileId || fileId === savedFileId) {
    return (
      <>
        <UploadStatus upload={upload} />
        <UploadBox
          title={t(
            savedFileId ? 'candidates.resume.newer' : 'candidates.form.upload',
          )}
          hint={t('candidates.form.uploadHint')}
          onPress={upload.pick}
        />
      </>
    );
  }
  const name = file?.name ?? t('files.resume');
  return (
    <>
      <UploadStatus upload={upload} />
      {file?.parsed && !file.isResume && (
        <Banner hue="amber" message={t('candidates.form.notResume')} />
      )}
      <RowGroup>
        <FileRow
          name={name}
          sizeBytes={file?.size}
          detail={upload.problem && t('candidates.form.staysAttached')}
          onPress={() => open('Resume', { fileId })}
          action={
            <IconButton
              icon="close"
              color="inkSoft"
              label={t('common.removeNamed', { name })}
              onPress={remove}
            />
          }
        />
      </RowGroup>
    </>
  );
};
