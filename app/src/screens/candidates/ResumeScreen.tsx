import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  FileRow,
  FooterBar,
  IconButton,
  RowGroup,
  Screen,
  ScrollBody,
  TopBar,
} from '../../components';
import { formatRelativeTime } from '../../format';
import type { ScreenProps } from '../../navigation/types';
import { useScreens } from '../../navigation/useScreens';
import { sizes } from '../../theme';
import { FileText } from '../files/components/FileText';
import { useFile } from '../files/useFile';
import { useFileActions } from '../files/useFileActions';
import { RemoveResume } from './components/RemoveResume';

const ResumeScreen = ({
  route: { params },
}: ScreenProps<'Resume'>): ReactElement => {
  const { t } = useTranslation();
  const { back } = useScreens();
  const { open, share, downloadingId } = useFileActions();
  const file = useFile(params.fileId);

  return (
    <Screen maxWidth={sizes.form}>
      <TopBar title={t('files.resume')} onBack={back}>
        {file && (
          <IconButton
            icon="share-variant-outline"
            label={t('common.share')}
            onPress={() => share(file)}
          />
        )}
        {file && params.candidateId ? (
          <RemoveResume candidateId={params.candidateId} file={file} />
        ) : null}
      </TopBar>
      <ScrollBody>
        {file && (
          <RowGroup>
            <FileRow
              name={file.name}
              sizeBytes={file.size}
              detail={formatRelativeTime(file.createdAt)}
            />
          </RowGroup>
        )}
        <FileText fileId={params.fileId} />
      </ScrollBody>
      {file && (
        <FooterBar>
          <Button
            variant="outline"
            icon="tray-arrow-down"
            label={t('files.openOriginal')}
            busy={Boolean(downloadingId)}
            onPress={() => open(file)}
          />
        </FooterBar>
      )}
    </Screen>
  );
};

export default ResumeScreen;
