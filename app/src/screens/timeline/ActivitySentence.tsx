import type { Activity } from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDateAndTime } from '../../format';
import { useMemberName } from '../../hooks';
import { getKnownKind } from './activityIcons';
import { Sentence } from './Sentence';

type Props = {
  activity: Activity;
  /** A timeline leads with who acted; the manager's feed leads with the record. */
  place: 'timeline' | 'activity';
};

export const ActivitySentence = ({ activity, place }: Props): ReactElement => {
  const { t } = useTranslation();
  const memberName = useMemberName();
  const { detail, recordType } = activity;
  return (
    <Sentence
      pattern={t(`${place}.sentences.${getKnownKind(activity)}`)}
      values={{
        member: memberName(activity.memberId, 'first'),
        record:
          activity.recordName ??
          (recordType
            ? t(`sync.unnamed.${recordType}`)
            : t('timeline.someone')),
        job: activity.jobTitle ?? t('sync.unnamed.job'),
        records:
          detail.records &&
          t(`imports.records.${detail.records}`, { count: detail.count ?? 0 }),
        stage: detail.stageName,
        time: detail.startsAt && formatDateAndTime(detail.startsAt),
        status: detail.status && t(`timeline.choices.status.${detail.status}`),
      }}
    />
  );
};
