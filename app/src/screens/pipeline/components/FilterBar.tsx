import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Chip,
  ChipRow,
  OptionSheet,
  SearchBox,
  useWideWindow,
} from '../../../components';
import { sizes, spacing } from '../../../theme';
import { sorts, type BoardFilter } from '../lanes';

type Props = { filter: BoardFilter; onChange(filter: BoardFilter): void };

export const FilterBar = ({ filter, onChange }: Props): ReactElement => {
  const { t } = useTranslation();
  const wide = useWideWindow();
  const [sorting, setSorting] = useState(false);

  return (
    <View style={[styles.bar, wide && styles.oneLine]}>
      <View style={wide ? styles.shortBox : styles.box}>
        <SearchBox
          label={t('pipeline.filter.search')}
          placeholder={t('pipeline.filter.placeholder')}
          value={filter.text}
          onChangeText={text => onChange({ ...filter, text })}
        />
      </View>
      <ChipRow>
        <Chip
          chevron
          icon="sort"
          label={t(`pipeline.filter.sorts.${filter.sort}`)}
          onPress={() => setSorting(true)}
        />
        {(['stale', 'noted'] as const).map(flag => (
          <Chip
            key={flag}
            label={t(`pipeline.filter.${flag}`)}
            selected={filter[flag]}
            onPress={() => onChange({ ...filter, [flag]: !filter[flag] })}
          />
        ))}
      </ChipRow>
      <OptionSheet
        visible={sorting}
        onClose={() => setSorting(false)}
        title={t('pipeline.filter.sortBy')}
        options={sorts.map(value => ({
          value,
          label: t(`pipeline.filter.sorts.${value}`),
        }))}
        value={filter.sort}
        onChange={sort => onChange({ ...filter, sort })}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { gap: spacing.xs, paddingTop: spacing.md, marginBottom: -spacing.xs },
  oneLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  box: { paddingHorizontal: spacing.gutter },
  shortBox: { width: sizes.listPane, paddingLeft: spacing.gutter },
});
