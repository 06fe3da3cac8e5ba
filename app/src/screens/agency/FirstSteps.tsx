import { firstSteps } from '@deskhand/core';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Pill, Row, RowGroup, Sheet } from '../../components';
import { daysSince } from '../../format';
import { useAppSelector, useDraft, useRead } from '../../hooks';
import { useScreens } from '../../navigation/useScreens';
import { selectAgency, selectIsManager } from '../../redux/selectors';

const newForDays = 30;

const looks = {
  candidate: { icon: 'account-plus-outline', hue: 'brand' },
  job: { icon: 'briefcase-outline', hue: 'violet' },
  mail: { icon: 'email-arrow-left-outline', hue: 'sky' },
  teammate: { icon: 'account-multiple-outline', hue: 'teal' },
} as const;

/** One row for a new agency's managers, which opens the list. It goes once the list is done or hidden. */
export const FirstSteps = (): ReactElement | null => {
  const { t } = useTranslation();
  const { open, openTab } = useScreens();
  const [listing, setListing] = useState(false);
  const [hidden, setHidden] = useDraft<boolean>('firstStepsHidden');
  const isManager = useAppSelector(selectIsManager);
  const { createdAt } = useAppSelector(selectAgency);
  const wanted = isManager && !hidden && daysSince(createdAt) < newForDays;
  const isDone = useRead('getFirstSteps', wanted ? {} : undefined, {
    live: true,
  }).data;
  const done = firstSteps.filter(step => isDone?.[step]).length;
  const total = firstSteps.length;

  useEffect(() => {
    if (done === total) {
      setHidden(true);
    }
  }, [done, total, setHidden]);

  if (!isDone || done === total) {
    return null;
  }
  const title = t('agency.firstSteps.title');
  const progress = t('agency.firstSteps.progress', { done, total });
  const start = {
    candidate: () => open('CandidateForm'),
    job: () => open('JobForm'),
    mail: () => openTab('Inbox'),
    teammate: () => open('Team'),
  };

  return (
    <>
      <RowGroup>
        <Row
          chevron
          icon="flag-checkered"
          hue="good"
          title={title}
          value={progress}
          onPress={() => setListing(true)}
        />
      </RowGroup>
      <Sheet
        visible={listing}
        onClose={() => setListing(false)}
        title={title}
        subtitle={progress}
        footer={
          <Button
            variant="quiet"
            label={t('agency.firstSteps.hide')}
            onPress={() => setHidden(true)}
          />
        }
      >
        <RowGroup>
          {firstSteps.map(step => (
            <Row
              key={step}
              {...looks[step]}
              title={t(`agency.firstSteps.${step}.title`)}
              subtitle={t(`agency.firstSteps.${step}.detail`)}
              chevron={!isDone[step]}
              trailing={
                isDone[step] && (
                  <Pill hue="good" icon="check" label={t('common.done')} />
                )
              }
              onPress={() => {
                setListing(false);
                start[step]();
              }}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
};
