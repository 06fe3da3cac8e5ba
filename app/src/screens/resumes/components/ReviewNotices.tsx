import { fullName, maxResumeBytes, resumeTooLarge } from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, FileRow, Row, RowGroup, IconTile } from '../../../components';
import { formatRelativeTime, joinDetails } from '../../../format';
import { useScreens } from '../../../navigation/useScreens';
import { senderName } from '../../../format/senderName';
import type { Review } from '../useReview';

type Props = { review: Review; showSource: boolean };

/** What to know before the fields: where the resume came from, whether it was read, and whether we have the person. */
export const ReviewNotices = ({
  review: { file, email, knownCandidate },
  showSource,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const { open } = useScreens();
  const tooLarge = file.size > maxResumeBytes;

  return (
    <>
      {file.unreadable && (
        <Banner
          hue="bad"
          icon="file-alert-outline"
          message={t('resumes.unreadable')}
          detail={tooLarge ? resumeTooLarge : undefined}
        />
      )}
      <RowGroup>
        {(showSource || file.unreadable) && (
          <FileRow
            chevron
            name={file.name}
            sizeBytes={file.size}
            detail={
              file.unreadable && !tooLarge
                ? t('candidates.form.staysAttached')
                : undefined
            }
            onPress={() => open('Resume', { fileId: file.id })}
          />
        )}
        {showSource && email && (
          <Row
            chevron
            leading={<IconTile icon="email-outline" hue="slate" size={44} />}
            title={email.subject || t('inbox.noSubject')}
            subtitle={joinDetails(
              senderName(email),
              formatRelativeTime(email.createdAt),
            )}
            numberOfLines={1}
            onPress={() => open('Thread', { id: email.threadId })}
          />
        )}
      </RowGroup>
      {knownCandidate && (
        <Banner
          hue="brand"
          icon="account-multiple-outline"
          message={t('resumes.known', { name: fullName(knownCandidate) })}
          detail={t('resumes.knownDetail')}
        />
      )}
    </>
  );
};
