import type { SheetPreview } from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Columns, Text } from '../../../components';
import { formatNumber } from '../../../format';
import { inkOf, radius, spacing, washOf, useTheme } from '../../../theme';

type Props = { forecast: SheetPreview['forecast']; outdated: boolean };

const tiles = [
  ['new', 'good'],
  ['duplicate', 'amber'],
  ['rejected', 'bad'],
] as const;

export const Forecast = ({ forecast, outdated }: Props): ReactElement => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View
      aria-busy={outdated}
      style={[styles.forecast, outdated && styles.outdated]}
    >
      <Columns gap={spacing.sm}>
        {tiles.map(([outcome, ownHue]) => {
          const count = forecast[outcome];
          const hue = count > 0 ? ownHue : 'slate';
          return (
            <View
              key={outcome}
              accessible
              style={[styles.tile, { backgroundColor: colors[washOf(hue)] }]}
            >
              <Text variant="title" color={inkOf(hue)}>
                {formatNumber(count)}
              </Text>
              <Text variant="label" color={inkOf(hue)}>
                {t(`imports.review.forecast.${outcome}`, { count })}
              </Text>
            </View>
          );
        })}
      </Columns>
      {forecast.checked < forecast.rows && (
        <Text variant="meta" color="inkSoft">
          {t('imports.review.partial', forecast)}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  forecast: { gap: spacing.sm },
  outdated: { opacity: 0.5 },
  tile: {
    alignItems: 'center',
    paddingVertical: spacing.md,
    borderRadius: radius.card,
  },
});
