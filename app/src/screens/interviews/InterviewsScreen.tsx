import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  EmptyState,
  GroupItem,
  List,
  Screen,
  SectionLabel,
  TopBar,
} from '../../components';
import { ReadFallback, SyncBanner } from '../../components/connected';
import { formatDay, formatWeekday, joinDetails, toDay } from '../../format';
import { useAppSelector } from '../../hooks';
import { useScreens } from '../../navigation/useScreens';
import { selectMe } from '../../redux/selectors';
import { sizes, spacing } from '../../theme';
import { OwnerToggle } from '../../components/connected/OwnerToggle';
import { InterviewRow } from './components/InterviewRow';
import { useInterviews } from './useInterviews';

const InterviewsScreen = (): ReactElement => {
  const { t } = useTranslation();
  const { back } = useScreens();
  const me = useAppSelector(selectMe);
  const [ownerId, setOwnerId] = useState<string | undefined>(me.id);
  const { interviews, read } = useInterviews(ownerId);
  const days = interviews.map(({ startsAt }) => toDay(startsAt));

  return (
    <Screen maxWidth={sizes.form}>
      <TopBar title={t('interviews.title')} onBack={back}>
        <OwnerToggle ownerId={ownerId} onChange={setOwnerId} />
      </TopBar>
      <SyncBanner />
      <List
        underDock={false}
        data={interviews}
        renderItem={({ item, index }) => {
          const day = toDay(item.startsAt);
          const isFirstOfDay = day !== days[index - 1];
          return (
            <>
              {isFirstOfDay && (
                <SectionLabel
                  label={joinDetails(formatDay(day), formatWeekday(day))}
                  style={styles.heading}
                />
              )}
              <GroupItem first={isFirstOfDay} last={day !== days[index + 1]}>
                <InterviewRow interview={item} />
              </GroupItem>
            </>
          );
        }}
        onRefresh={read.reload}
        ListEmptyComponent={
          <ReadFallback read={read} errorTitle={t('interviews.loadFailed')}>
            <EmptyState
              icon="calendar-blank-outline"
              hue="violet"
              title={t('interviews.empty')}
              detail={t('interviews.emptyDetail')}
            />
          </ReadFallback>
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({ heading: { marginTop: spacing.lg } });

export default InterviewsScreen;
