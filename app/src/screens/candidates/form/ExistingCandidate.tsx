import { fullName, type AnswerOf } from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, MetaItem, Pill, Row } from '../../../components';
import { formatRelativeTime, joinDetails } from '../../../format';
import { useMemberName } from '../../../hooks';
import { makeStyles, radius } from '../../../theme';

export const ExistingCandidate = ({
  candidate,
  jobCount,
}: AnswerOf<'getCandidateOverview'>): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const owner = useMemberName()(candidate.ownerId, 'first');
  const name = fullName(candidate);
  return (
    <Row
      style={styles.well}
      leading={<Avatar name={name} />}
      numberOfLines={2}
      title={name}
      subtitle={joinDetails(
        t('records.owner', { name: owner }),
        formatRelativeTime(candidate.deletedAt ?? candidate.createdAt),
      )}
      pill={
        candidate.deletedAt ? (
          <Pill hue="bad" label={t('candidates.duplicate.deleted')} />
        ) : (
          <MetaItem
            icon="briefcase-outline"
            label={t('candidates.duplicate.jobs', { count: jobCount })}
          />
        )
      }
    />
  );
};

const useStyles = makeStyles(colors => ({
  well: { borderRadius: radius.card, backgroundColor: colors.well },
}));
