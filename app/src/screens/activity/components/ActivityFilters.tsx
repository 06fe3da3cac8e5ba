import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Chip,
  ChipRow,
  DateRangeSheet,
  OptionSheet,
} from '../../../components';
import { useAppSelector, useMemberName } from '../../../hooks';
import { selectTeam } from '../../../redux/selectors';
import {
  formatDays,
  recentSpans,
  type ActivityFilter,
} from '../activityFilter';

type Props = {
  filter: ActivityFilter;
  onChange: (filter: ActivityFilter) => void;
};

export const ActivityFilters = ({ filter, onChange }: Props): ReactElement => {
  const { t } = useTranslation();
  const memberName = useMemberName();
  const team = useAppSelector(selectTeam);
  const [sheet, setSheet] = useState<'recruiter' | 'period' | 'calendar'>();
  const { recruiter, period } = filter;
  const range = typeof period === 'object' ? period : undefined;
  const close = (): void => setSheet(undefined);

  return (
    <>
      <ChipRow>
        <Chip
          chevron
          icon="account-multiple-outline"
          label={
            recruiter ? memberName(recruiter) : t('activity.allRecruiters')
          }
          onPress={() => setSheet('recruiter')}
        />
        <Chip
          chevron
          icon="calendar-blank-outline"
          label={
            typeof period === 'object'
              ? formatDays(period)
              : t(`activity.periods.${period}`)
          }
          onPress={() => setSheet('period')}
        />
      </ChipRow>
      <OptionSheet
        visible={sheet === 'recruiter'}
        onClose={close}
        title={t('activity.recruiter')}
        options={[
          { value: '', label: t('activity.allRecruiters') },
          ...team.map(({ id, name }) => ({
            value: id,
            label: name,
            leading: <Avatar name={name} size={32} />,
          })),
        ]}
        value={recruiter ?? ''}
        onChange={id => onChange({ ...filter, recruiter: id || undefined })}
      />
      <OptionSheet
        visible={sheet === 'period'}
        onClose={close}
        title={t('activity.period')}
        options={recentSpans.map(value => ({
          value,
          label: t(`activity.periods.${value}`),
        }))}
        value={typeof period === 'object' ? undefined : period}
        onChange={span => onChange({ ...filter, period: span })}
        action={{
          label: t('activity.chooseDates'),
          icon: 'calendar-range',
          onPress: () => setSheet('calendar'),
        }}
      />
      <DateRangeSheet
        visible={sheet === 'calendar'}
        onClose={close}
        title={t('activity.chooseDates')}
        value={range}
        onChange={days => onChange({ ...filter, period: days })}
      />
    </>
  );
};
