import type { Job } from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup, SwitchRow } from '../../../components';
import { useQueue } from '../../../hooks';
import { useBoardFeedCount } from '../useBoardFeedCount';

type Props = { job: Job };

export const PublishSwitches = ({ job }: Props): ReactElement => {
  const { t } = useTranslation();
  const queue = useQueue();
  const count = useBoardFeedCount();
  const outlets = [
    {
      field: 'publishToWebsite',
      icon: 'web',
      on: t('jobs.flags.website'),
      off: t('jobs.flags.offWebsite'),
    },
    {
      field: 'postToBoards',
      icon: 'rss',
      on: t('jobs.flags.boards', { count }),
      off: t('jobs.flags.offBoards'),
    },
  ] as const;
  const whileNotOpen =
    job.status === 'open' ? undefined : t('jobs.flags.onceOpen');

  return (
    <RowGroup>
      {outlets.map(({ field, icon, on, off }) => (
        <SwitchRow
          key={field}
          icon={icon}
          hue="brand"
          title={t(`timeline.fields.${field}`)}
          subtitle={whileNotOpen ?? (job[field] ? on : off)}
          checked={job[field]}
          onChange={checked =>
            queue('updateJob', {
              params: { id: job.id },
              body: { [field]: checked },
            })
          }
        />
      ))}
    </RowGroup>
  );
};
