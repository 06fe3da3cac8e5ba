import { daysUntilQuiet } from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Pill, Row, RowGroup, SectionLabel } from '../../../components';
import { daysSince, joinDetails } from '../../../format';
import { useMemberName, useRead } from '../../../hooks';
import { useScreens } from '../../../navigation/useScreens';

export const QuietJobs = (): ReactElement | null => {
  const { t } = useTranslation();
  const { openRecord } = useScreens();
  const memberName = useMemberName();
  const { data } = useRead('listQuietJobs', {}, { live: true });
  if (!data) {
    return null;
  }
  const unlisted = data.total - data.items.length;

  return (
    <View>
      <SectionLabel label={t('activity.quiet.title')} />
      <RowGroup>
        {data.items.map(job => (
          <Row
            key={job.id}
            chevron
            leading={<Avatar firm name={job.clientName} />}
            title={job.title}
            subtitle={joinDetails(
              job.clientName,
              memberName(job.ownerId, 'first'),
            )}
            pill={
              <Pill
                hue="amber"
                label={t('activity.quiet.days', {
                  count: daysSince(job.lastActivityAt),
                })}
              />
            }
            onPress={() => openRecord('job', job.id)}
          />
        ))}
        {unlisted > 0 && (
          <Row
            titleVariant="body"
            title={t('activity.quiet.more', { count: unlisted })}
          />
        )}
        {data.total === 0 && (
          <Row
            icon="check"
            hue="good"
            titleVariant="body"
            title={t('activity.quiet.none', { days: daysUntilQuiet })}
          />
        )}
      </RowGroup>
    </View>
  );
};
