import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme';
import { ErrorState } from '../states/ErrorState';
import { loadCalendar, type CalendarModule } from './loadCalendar';
import type { MonthCalendarProps } from './MonthCalendar';

/** The calendar library is large and seldom needed, so it loads when first shown. */
export const LazyCalendar = (props: MonthCalendarProps): ReactElement => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [library, setLibrary] = useState<CalendarModule | 'loading' | 'failed'>(
    'loading',
  );

  const load = useCallback(() => {
    loadCalendar().then(setLibrary, () => setLibrary('failed'));
  }, []);
  useEffect(load, [load]);

  return (
    <View style={styles.sixWeeks}>
      {library === 'loading' && (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={colors.brand}
          style={StyleSheet.absoluteFill}
        />
      )}
      {library === 'failed' && (
        <ErrorState
          title={t('common.calendar.loadFailed')}
          detail={t('common.needsConnection')}
          onRetry={load}
        />
      )}
      {typeof library === 'object' && <library.MonthCalendar {...props} />}
    </View>
  );
};

const styles = StyleSheet.create({
  // Room for the longest month, so that the arrows stay under the thumb.
  sixWeeks: { minHeight: 348 },
});
