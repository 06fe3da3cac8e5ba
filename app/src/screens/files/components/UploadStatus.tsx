import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Banner,
  FileRow,
  LinkButton,
  ProgressBar,
  RowGroup,
} from '../../../components';
import { spacing } from '../../../theme';
import type { ResumeUpload } from '../useResumeUpload';

type Props = { upload: ResumeUpload };

/** An upload's progress or its problem, and otherwise nothing. */
export const UploadStatus = ({ upload }: Props): ReactElement | null => {
  const { t } = useTranslation();
  const { transfer, problem, cancel } = upload;
  if (!transfer) {
    return problem ? (
      <Banner hue="bad" icon="file-alert-outline" message={problem} />
    ) : null;
  }
  const sending = transfer.sent < 1;
  const label = t(sending ? 'files.uploading' : 'files.reading');
  return (
    <RowGroup>
      <View>
        <FileRow
          name={transfer.name}
          subtitle={label}
          action={<LinkButton label={t('common.cancel')} onPress={cancel} />}
        />
        <View style={styles.bar}>
          <ProgressBar
            label={label}
            progress={sending ? transfer.sent : undefined}
          />
        </View>
      </View>
    </RowGroup>
  );
};

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.cardX, paddingBottom: spacing.cardY },
});
