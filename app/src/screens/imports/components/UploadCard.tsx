import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, FileRow, ProgressBar, RowGroup } from '../../../components';
import { spacing } from '../../../theme';
import type { Upload } from '../usePickImport';

type Props = { upload: Upload; onCancel: () => void };

export const UploadCard = ({
  upload: { file, position, count, progress },
  onCancel,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const label = t('imports.uploading', { position, count });
  return (
    <RowGroup>
      <View>
        <FileRow name={file.name} subtitle={label} numberOfLines={1} />
        <View style={styles.progress}>
          <ProgressBar label={label} progress={progress} />
          <Button
            variant="quiet"
            label={t('common.cancel')}
            onPress={onCancel}
          />
        </View>
      </View>
    </RowGroup>
  );
};

const styles = StyleSheet.create({
  progress: {
    gap: spacing.xs,
    paddingHorizontal: spacing.cardX,
    paddingVertical: spacing.xs,
  },
});
