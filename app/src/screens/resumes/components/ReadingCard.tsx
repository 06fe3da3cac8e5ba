import type { FileRef } from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, FileRow, ProgressBar } from '../../../components';

type Props = { file: FileRef; onCancel: () => void };

export const ReadingCard = ({ file, onCancel }: Props): ReactElement => {
  const { t } = useTranslation();
  return (
    <Card>
      <FileRow
        name={file.name}
        subtitle={t('files.reading')}
        style={styles.file}
      />
      <ProgressBar label={t('files.reading')} />
      <Button variant="quiet" label={t('common.cancel')} onPress={onCancel} />
    </Card>
  );
};

const styles = StyleSheet.create({
  file: { paddingHorizontal: 0, paddingVertical: 0 },
});
