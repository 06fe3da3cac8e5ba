import { triggerMailPerDay, triggerStatuses } from '@deskhand/core';
import { createSelector } from '@reduxjs/toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Banner,
  Button,
  EmptyState,
  FooterBar,
  List,
} from '../../../components';
import { ReadFallback } from '../../../components/connected';
import { useAppSelector, useRead } from '../../../hooks';
import { useScreens } from '../../../navigation/useScreens';
import { selectOnline, selectStages } from '../../../redux/selectors';
import type { RootState } from '../../../redux/store';
import { spacing } from '../../../theme';
import { TriggerRow } from './TriggerRow';

/** In the order that a candidate meets them. */
const selectTriggers = createSelector(
  [(state: RootState) => state.cache.trigger, selectStages],
  (triggers, stages) => {
    const order = [null, ...stages.map(({ id }) => id), ...triggerStatuses];
    return Object.values(triggers).sort(
      (a, b) => order.indexOf(a.targetValue) - order.indexOf(b.targetValue),
    );
  },
);

export const TriggerList = (): ReactElement => {
  const { t } = useTranslation();
  const { open } = useScreens();
  const read = useRead('listTriggers', {}, { live: true });
  const triggers = useAppSelector(selectTriggers);
  const online = useAppSelector(selectOnline);

  return (
    <>
      <List
        layout="grouped"
        underDock={false}
        contentContainerStyle={styles.list}
        data={triggers}
        renderItem={({ item }) => <TriggerRow trigger={item} />}
        onRefresh={read.reload}
        ListHeaderComponent={
          read.data?.leftToday === 0 ? (
            <Banner
              hue="amber"
              icon="pause-circle-outline"
              message={t('triggers.paused.title')}
              detail={t('triggers.paused.limit', { limit: triggerMailPerDay })}
              style={styles.banner}
            />
          ) : null
        }
        ListEmptyComponent={
          <ReadFallback read={read} errorTitle={t('triggers.loadFailed')}>
            <EmptyState
              icon="email-fast-outline"
              title={t('triggers.empty')}
              detail={t('triggers.emptyDetail')}
            />
          </ReadFallback>
        }
      />
      <FooterBar>
        <Button
          icon="plus"
          label={t('triggers.new')}
          disabled={!online}
          onPress={() => open('TriggerForm')}
        />
      </FooterBar>
    </>
  );
};

const styles = StyleSheet.create({
  list: { paddingTop: spacing.lg },
  banner: { marginBottom: spacing.md },
});
