import { recordTypes, type SearchCriteria } from '@deskhand/core';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MenuSheet, RoundAction, TopBar } from '../../../components';
import { formatNumber } from '../../../format';
import { useScreens } from '../../../navigation/useScreens';
import { spacing } from '../../../theme';
import { ExportSearchButton } from '../../imports/components/ExportSearchButton';
import { newRecords } from '../newRecords';
import type { Selection } from '../useSelection';

type Props = {
  selection: Selection;
  /** Undefined when there are no results to export. */
  exportCriteria: SearchCriteria | undefined;
};

export const SearchTopBar = memo(
  ({ selection: { picked, stop }, exportCriteria }: Props): ReactElement => {
    const { t } = useTranslation();
    const { open } = useScreens();
    const [adding, setAdding] = useState(false);

    if (picked) {
      return (
        <View style={styles.asTallAsTabBar}>
          <TopBar
            title={
              picked.size > 0
                ? t('search.selection.count', {
                    total: formatNumber(picked.size),
                  })
                : t('search.selection.title')
            }
            onClose={stop}
          />
        </View>
      );
    }
    return (
      <>
        <TopBar tab title={t('tabs.Search')}>
          {exportCriteria && <ExportSearchButton criteria={exportCriteria} />}
          <RoundAction
            icon="plus"
            label={t('common.add')}
            onPress={() => setAdding(true)}
          />
        </TopBar>
        <MenuSheet
          visible={adding}
          onClose={() => setAdding(false)}
          title={t('search.addTitle')}
          items={recordTypes.map(type => {
            const { form, ...look } = newRecords[type];
            return {
              ...look,
              label: t(`search.kinds.${type}`),
              onPress: () => open(form),
            };
          })}
        />
      </>
    );
  },
);

const styles = StyleSheet.create({
  asTallAsTabBar: { paddingVertical: spacing.xs },
});
