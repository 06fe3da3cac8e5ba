import type { ReactElement } from 'react';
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
import { useAppSelector } from '../../hooks';
import { useScreens } from '../../navigation/useScreens';
import { sizes, spacing } from '../../theme';
import { FollowUpRow } from './components/FollowUpRow';
import { selectFollowUps } from '../../redux/noteSelectors';
import { useNoteMenu } from './useNoteMenu';
import { useNotesForMe } from './useNotesForMe';
import { useToday } from './useToday';

function groupOf(
  dueOn: string,
  today: string,
): 'overdue' | 'today' | 'upcoming' {
  if (dueOn === today) {
    return 'today';
  }
  return dueOn < today ? 'overdue' : 'upcoming';
}

const FollowUpsScreen = (): ReactElement => {
  const { t } = useTranslation();
  const { back } = useScreens();
  const read = useNotesForMe();
  const menu = useNoteMenu();
  const today = useToday();
  const followUps = useAppSelector(selectFollowUps);
  const groups = followUps.map(({ dueOn }) => groupOf(dueOn, today));

  return (
    <Screen maxWidth={sizes.form}>
      <TopBar title={t('notes.followUps.title')} onBack={back} />
      <SyncBanner />
      <List
        underDock={false}
        data={followUps}
        renderItem={({ item, index }) => {
          const group = groupOf(item.dueOn, today);
          const first = group !== groups[index - 1];
          return (
            <>
              {first && (
                <SectionLabel
                  label={t(`notes.followUps.${group}`)}
                  style={styles.heading}
                />
              )}
              <GroupItem first={first} last={group !== groups[index + 1]}>
                <FollowUpRow
                  followUp={item}
                  onReschedule={() => menu.open(item, 'followUp')}
                />
              </GroupItem>
            </>
          );
        }}
        onRefresh={read.reload}
        ListEmptyComponent={
          <ReadFallback
            read={read}
            errorTitle={t('notes.followUps.loadFailed')}
          >
            <EmptyState
              icon="calendar-check-outline"
              hue="good"
              title={t('notes.followUps.empty')}
              detail={t('notes.followUps.emptyDetail')}
            />
          </ReadFallback>
        }
      />
      {menu.overlays}
    </Screen>
  );
};

const styles = StyleSheet.create({ heading: { marginTop: spacing.lg } });

export default FollowUpsScreen;
