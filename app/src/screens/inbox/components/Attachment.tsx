import {
  awaitsReading,
  isUnreadableDocument,
  type EmailMessage,
} from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, FileRow, Icon, Pill } from '../../../components';
import { useAppSelector } from '../../../hooks';
import { useScreens } from '../../../navigation/useScreens';
import { selectOnline } from '../../../redux/selectors';
import { makeStyles, radius, spacing } from '../../../theme';
import { useFile } from '../../files/useFile';
import { useFileActions } from '../../files/useFileActions';

type Props = { fileId: string; email: EmailMessage };

export const Attachment = ({ fileId, email }: Props): ReactElement | null => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { open } = useScreens();
  const online = useAppSelector(selectOnline);
  const files = useFileActions();
  const file = useFile(fileId);
  if (!file) {
    return null;
  }
  const canParse =
    email.direction === 'in' &&
    !file.candidateId &&
    (file.isResume || awaitsReading(file) || isUnreadableDocument(file));
  const progress = files.downloadingId && t('files.downloading');

  return (
    <View style={styles.box}>
      <FileRow
        name={file.name}
        sizeBytes={file.size}
        detail={online ? progress : t('common.needsConnection')}
        trailing={
          file.candidateId ? (
            <Pill hue="good" icon="check" label={t('resumes.parsed')} />
          ) : (
            <Icon name="tray-arrow-down" size={22} />
          )
        }
        disabled={!online}
        onPress={() => files.open(file)}
      />
      {canParse && (
        <Button
          variant={file.isResume ? 'solid' : 'tint'}
          icon="text-box-search-outline"
          label={t('resumes.parse')}
          disabled={!online}
          onPress={() => open('Review', { fileId, emailId: email.id })}
          style={styles.parse}
        />
      )}
    </View>
  );
};

const useStyles = makeStyles(colors => ({
  box: {
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.canvas,
    overflow: 'hidden',
  },
  parse: { marginHorizontal: spacing.md, marginBottom: spacing.md },
}));
