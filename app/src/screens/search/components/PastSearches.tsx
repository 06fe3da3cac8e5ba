import type { SearchCriteria } from '@deskhand/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow, SectionLabel } from '../../../components';
import { spacing } from '../../../theme';
import { useRecentSearches, useSavedSearches } from '../usePastSearches';
import { PastSearchesSheet } from './PastSearchesSheet';

type Props = { onSearch: (criteria: SearchCriteria) => void };

const CHIPS_OF_EACH = 3;

/** Saved and recent searches, one tap away. */
export const PastSearches = ({ onSearch }: Props): ReactElement | null => {
  const { t } = useTranslation();
  const saved = useSavedSearches();
  const { recent } = useRecentSearches();
  const [showingAll, setShowingAll] = useState(false);

  if (saved.length + recent.length === 0 && !showingAll) {
    return null;
  }
  return (
    <>
      <View style={styles.section}>
        <SectionLabel
          label={t('search.saved.heading')}
          action={{
            label: t('search.saved.seeAll'),
            onPress: () => setShowingAll(true),
          }}
          style={styles.label}
        />
        <ChipRow>
          {saved.slice(0, CHIPS_OF_EACH).map(({ id, name, criteria }) => (
            <Chip
              key={id}
              icon="bookmark-outline"
              label={name}
              onPress={() => onSearch(criteria)}
            />
          ))}
          {recent.slice(0, CHIPS_OF_EACH).map(q => (
            <Chip
              key={q}
              icon="history"
              label={q}
              onPress={() => onSearch({ q })}
            />
          ))}
        </ChipRow>
      </View>
      <PastSearchesSheet
        saved={saved}
        visible={showingAll}
        onClose={() => setShowingAll(false)}
        onSearch={onSearch}
      />
    </>
  );
};

const styles = StyleSheet.create({
  // The chips scroll from edge to edge, past the list's gutter.
  section: { marginHorizontal: -spacing.gutter },
  label: { marginHorizontal: spacing.gutter, marginBottom: spacing.xs },
});
