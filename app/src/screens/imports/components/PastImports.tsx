import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Pill, Row, RowGroup, SectionLabel } from '../../../components';
import { ReadFallback } from '../../../components/connected';
import { formatShortTime, joinDetails } from '../../../format';
import { useMemberName, usePagedRead } from '../../../hooks';
import { useScreens } from '../../../navigation/useScreens';
import { statusIcons, typeIcons } from '../icons';

export const PastImports = (): ReactNode => {
  const { t } = useTranslation();
  const { open } = useScreens();
  const memberName = useMemberName();
  const read = usePagedRead('listImports', { query: {} }, { live: true });

  if (read.items.length === 0) {
    return (
      read.status === 'failed' && (
        <ReadFallback
          compact
          read={read}
          errorTitle={t('imports.pastFailed')}
        />
      )
    );
  }
  return (
    <View>
      <SectionLabel label={t('imports.past')} />
      <RowGroup>
        {read.items.map(
          ({ id, type, status, fileName, created, memberId, createdAt }) => (
            <Row
              key={id}
              chevron
              {...typeIcons[type]}
              title={fileName ?? t(`imports.types.${type}`)}
              subtitle={joinDetails(
                status === 'done' && t('imports.added', { count: created }),
                memberName(memberId, 'first'),
                formatShortTime(createdAt),
              )}
              numberOfLines={2}
              pill={
                status !== 'done' && (
                  <View>
                    <Pill
                      hue={statusIcons[status].hue}
                      label={t(`imports.statuses.${status}`)}
                    />
                  </View>
                )
              }
              onPress={() => open('Import', { id })}
            />
          ),
        )}
      </RowGroup>
      {!!read.data?.nextCursor && (
        <Button
          variant="quiet"
          label={t('common.showMore')}
          onPress={read.loadMore}
        />
      )}
    </View>
  );
};
