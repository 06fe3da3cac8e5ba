import type { Import } from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, EmptyState, ProgressBar, Text } from '../../../components';
import { formatShortTime, joinDetails } from '../../../format';
import { useMemberName } from '../../../hooks';
import { statusIcons } from '../icons';

type Props = { run: Import };

export const ImportStatus = ({ run }: Props): ReactElement => {
  const { t } = useTranslation();
  const memberName = useMemberName();
  const { status, type, fileName, created } = run;
  const [done, total] =
    status === 'undoing'
      ? [run.undone + run.spared, created + run.updated + run.waiting]
      : [run.processed, run.total];
  const records = t(
    `imports.records.${type === 'resumes' ? 'candidates' : type}`,
    { count: created },
  );
  const title =
    status === 'done' && created > 0
      ? t('imports.addedRecords', { records })
      : t(`imports.headlines.${status}`);

  return (
    <Card>
      <EmptyState
        {...statusIcons[status]}
        title={title}
        detail={joinDetails(
          fileName,
          memberName(run.memberId, 'first'),
          formatShortTime(run.createdAt),
        )}
      />
      {(status === 'running' || status === 'undoing') && (
        <>
          <ProgressBar
            label={title}
            progress={total > 0 ? done / total : undefined}
          />
          <Text variant="meta" color="inkSoft" centered>
            {joinDetails(
              total > 0 && t('imports.progress', { done, total }),
              t('imports.mayLeave'),
            )}
          </Text>
        </>
      )}
    </Card>
  );
};
