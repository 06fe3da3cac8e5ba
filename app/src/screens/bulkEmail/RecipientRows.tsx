import { fullName } from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, RowGroup } from '../../components';
import type { Recipients } from './useRecipients';

/** Lists the eligible recipients, and the skipped ones grouped by reason. */
export const RecipientRows = ({
  eligible,
  skipped,
  uncachedCount,
}: Recipients): ReactElement => {
  const { t } = useTranslation();
  const obstacles = new Set(skipped.map(person => person.obstacle));
  return (
    <RowGroup>
      {eligible.length > 0 && (
        <Row
          icon="email-multiple-outline"
          hue="sky"
          numberOfLines={3}
          title={t('bulk.email.reachable', { count: eligible.length })}
          subtitle={eligible.map(fullName).join(', ')}
        />
      )}
      {[...obstacles].map(obstacle => {
        const people = skipped.filter(person => person.obstacle === obstacle);
        return (
          <Row
            key={obstacle}
            icon="email-off-outline"
            hue="amber"
            title={t('bulk.email.skippedFor', {
              total: people.length,
              reason: t(`triggers.obstacles.${obstacle}`),
            })}
            subtitle={people.map(fullName).join(', ')}
          />
        );
      })}
      {uncachedCount > 0 && (
        <Row
          icon="cloud-outline"
          hue="slate"
          title={t('bulk.email.unchecked', { total: uncachedCount })}
          subtitle={t('bulk.email.uncheckedDetail')}
        />
      )}
    </RowGroup>
  );
};
