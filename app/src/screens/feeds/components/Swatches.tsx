import { defaultFeedChoices, feedSettingsPatchSchema } from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { chosenProps, Inline, Touchable } from '../../../components';
import { makeStyles, radius, sizes, spacing } from '../../../theme';

type Props = { value: string; onChange: (color: string) => void };

const suggested = [
  ['blue', defaultFeedChoices.color],
  ['teal', '#0F766E'],
  ['violet', '#6D28D9'],
  ['red', '#BE123C'],
  ['amber', '#FBBF24'],
  ['slate', '#475569'],
] as const;

/** A few colours to start from. A typed one joins them, so it can be seen. */
export const Swatches = ({ value, onChange }: Props): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const chosen = feedSettingsPatchSchema.shape.color.safeParse(value).data;
  const labels = new Map<string, string>(
    suggested.map(([name, color]) => [color, t(`feeds.look.colors.${name}`)]),
  );
  if (chosen && !labels.has(chosen)) {
    labels.set(chosen, chosen);
  }

  return (
    <Inline gap={spacing.xs}>
      {[...labels].map(([color, label]) => (
        <Touchable
          key={color}
          aria-label={label}
          style={[styles.ring, color === chosen && styles.chosen]}
          onPress={() => onChange(color)}
          {...chosenProps(color === chosen)}
        >
          <View style={[styles.disc, { backgroundColor: color }]} />
        </Touchable>
      ))}
    </Inline>
  );
};

const useStyles = makeStyles(colors => ({
  ring: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    padding: 3,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.round,
  },
  chosen: { borderColor: colors.ink },
  disc: { flex: 1, borderRadius: radius.round },
}));
