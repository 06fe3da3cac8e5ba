import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Chip,
  ChipRow,
  EmptyState,
  OptionSheet,
  Screen,
  ScrollBody,
  TopBar,
} from '../../components';
import { ReadFallback, SyncBanner } from '../../components/connected';
import { useAppSelector, useRead } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { useScreens } from '../../navigation/useScreens';
import { selectAgency } from '../../redux/selectors';
import { sizes } from '../../theme';
import { lastDays } from './activityFilter';
import { FunnelSteps } from './components/FunnelSteps';
import { JobChip } from './components/JobChip';
import { QuietJobs } from './components/QuietJobs';

const spans = ['30', '90', '365'] as const;

const FunnelScreen = ({
  route: { params },
}: ScreenProps<'Funnel'>): ReactElement => {
  const { t } = useTranslation();
  const { back } = useScreens();
  const { timeZone } = useAppSelector(selectAgency);
  const [jobId, setJobId] = useState(params?.jobId);
  const [span, setSpan] = useState<(typeof spans)[number]>('90');
  const [choosingSpan, setChoosingSpan] = useState(false);
  const read = useRead('getFunnel', {
    query: jobId ? { jobId } : lastDays(Number(span), timeZone),
  });
  const steps = read.data?.steps;

  return (
    <Screen maxWidth={sizes.form}>
      <TopBar title={t('activity.funnel.title')} onBack={back} />
      <ChipRow>
        <JobChip jobId={jobId} onChange={setJobId} />
        {!jobId && (
          <Chip
            chevron
            icon="calendar-blank-outline"
            label={t(`activity.periods.${span}`)}
            onPress={() => setChoosingSpan(true)}
          />
        )}
      </ChipRow>
      <SyncBanner read={read.data && read} />
      <ScrollBody onRefresh={read.reload}>
        {steps?.[0]?.reached ? (
          <FunnelSteps steps={steps} />
        ) : (
          <ReadFallback
            compact
            read={read}
            errorTitle={t('activity.funnel.loadFailed')}
          >
            <EmptyState
              compact
              icon="filter-variant"
              title={t(
                jobId
                  ? 'activity.funnel.emptyJob'
                  : 'activity.funnel.emptyPeriod',
              )}
            />
          </ReadFallback>
        )}
        {!jobId && <QuietJobs />}
      </ScrollBody>
      <OptionSheet
        visible={choosingSpan}
        onClose={() => setChoosingSpan(false)}
        title={t('activity.funnel.addedIn')}
        options={spans.map(value => ({
          value,
          label: t(`activity.periods.${value}`),
        }))}
        value={span}
        onChange={setSpan}
      />
    </Screen>
  );
};

export default FunnelScreen;
