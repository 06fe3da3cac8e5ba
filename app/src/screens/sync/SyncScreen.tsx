import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Banner,
  EmptyState,
  List,
  Row,
  Screen,
  SectionLabel,
  TopBar,
} from '../../components';
import { formatRelativeTime } from '../../format';
import { useAppSelector } from '../../hooks';
import { useScreens } from '../../navigation/useScreens';
import { selectHoldUp, selectOnline } from '../../redux/selectors';
import { isUnsent, type Command } from '../../redux/slice/outboxSlice';
import { sizes, spacing } from '../../theme';
import { ConflictCard } from './components/ConflictCard';
import { RefusedCard } from './components/RefusedCard';
import { useCommandTitle } from './useCommandTitle';

const WaitingRow = ({ command }: { command: Command }): ReactElement => (
  <Row
    icon="cloud-upload-outline"
    hue="slate"
    title={useCommandTitle(command)}
    subtitle={formatRelativeTime(command.madeAt)}
  />
);

const SyncScreen = (): ReactElement => {
  const { t } = useTranslation();
  const { back } = useScreens();
  const online = useAppSelector(selectOnline);
  const holdUp = useAppSelector(selectHoldUp);
  const { commands, conflicts } = useAppSelector(state => state.outbox);
  const refused = commands.filter(({ status }) => status === 'refused');
  const waiting = commands.filter(isUnsent);

  return (
    <Screen maxWidth={sizes.form}>
      <TopBar title={t('sync.title')} onBack={back} />
      <List
        layout="grouped"
        underDock={false}
        data={waiting}
        renderItem={({ item }) => <WaitingRow command={item} />}
        ListHeaderComponent={
          <View style={styles.notices}>
            {!online && (
              <Banner icon="cloud-off-outline" message={t('sync.offline')} />
            )}
            {online && holdUp ? (
              <Banner hue="amber" icon="cloud-alert-outline" message={holdUp} />
            ) : null}
            {conflicts.map(conflict => (
              <ConflictCard key={conflict.key} conflict={conflict} />
            ))}
            {refused.length > 0 && (
              <SectionLabel
                label={t('sync.notSynced')}
                style={styles.aboveCards}
              />
            )}
            {refused.map(command => (
              <RefusedCard key={command.key} command={command} />
            ))}
            {waiting.length > 0 && <SectionLabel label={t('sync.waiting')} />}
          </View>
        }
        ListEmptyComponent={
          conflicts.length + refused.length > 0 ? null : (
            <EmptyState
              icon="cloud-check-outline"
              hue="good"
              title={t('sync.allSynced')}
              detail={t('sync.allSyncedDetail')}
            />
          )
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  notices: { gap: spacing.betweenCards },
  aboveCards: { marginBottom: 0 },
});

export default SyncScreen;
