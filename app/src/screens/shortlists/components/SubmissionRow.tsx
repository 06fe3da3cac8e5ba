import { fullName, type Submission } from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../components';
import { formatDay, joinDetails } from '../../../format';
import { useAppSelector, useMemberName } from '../../../hooks';
import { useScreens } from '../../../navigation/useScreens';
import { selectRecords } from '../../../redux/selectors';
import { selectFailedEmails } from '../../mail/selectors';

type Props = { submission: Submission; onNavigate(): void };

const hues = { sent: 'sky', waiting: 'amber', failed: 'bad' } as const;

/** Shows a submission's recipients, status, sender and resume. Pressing it opens the email thread. */
export const SubmissionRow = ({
  submission,
  onNavigate,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const { open } = useScreens();
  const memberName = useMemberName();
  const { contactIds, emailId, memberId, resumeName, sentAt } = submission;
  const to = useAppSelector(state =>
    contactIds
      .flatMap(id => selectRecords(state).contact[id] ?? [])
      .map(fullName)
      .join(', '),
  );
  const hasFailed = useAppSelector(state =>
    selectFailedEmails(state).some(({ id }) => id === emailId),
  );
  const progress = sentAt ? 'sent' : 'waiting';
  const status = hasFailed ? 'failed' : progress;

  return (
    <Row
      chevron
      numberOfLines={1}
      icon="send-outline"
      hue={hues[status]}
      title={t(`shortlists.statuses.${status}`, {
        to: to || t('shortlists.theClient'),
      })}
      subtitle={joinDetails(
        sentAt && formatDay(sentAt),
        memberName(memberId, 'first'),
        resumeName,
      )}
      onPress={() => {
        onNavigate();
        open('Thread', { id: emailId });
      }}
    />
  );
};
