import type { Candidate } from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SectionLabel } from '../../../components';
import { useAppSelector } from '../../../hooks';
import { selectOnline } from '../../../redux/selectors';
import { spacing } from '../../../theme';
import { UploadBox } from '../../files/components/UploadBox';
import { UploadStatus } from '../../files/components/UploadStatus';
import type { ResumeUpload } from '../../files/useResumeUpload';
import { ResumeVersions } from './ResumeVersions';

type Props = { candidate: Candidate; upload: ResumeUpload };

export const ResumeSection = ({ candidate, upload }: Props): ReactElement => {
  const { t } = useTranslation();
  const online = useAppSelector(selectOnline);
  const uploadNew = {
    label: t(online ? 'candidates.resume.upload' : 'common.needsConnection'),
    disabled: !online || Boolean(upload.transfer),
    onPress: upload.pick,
  };
  return (
    <View>
      <SectionLabel
        label={t('files.resume')}
        action={candidate.resumeFileId ? uploadNew : undefined}
      />
      <View style={styles.parts}>
        <UploadStatus upload={upload} />
        {!candidate.resumeFileId && !upload.transfer && (
          <UploadBox
            title={t('candidates.resume.none')}
            hint={t('candidates.resume.noneHint')}
            onPress={upload.pick}
          />
        )}
        <ResumeVersions candidate={candidate} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({ parts: { gap: spacing.betweenCards } });
