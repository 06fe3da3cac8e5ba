import type { ChoiceField } from '@deskhand/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, SectionLabel, Text, Touchable } from '../../../components';
import { makeStyles, radius, sizes, spacing } from '../../../theme';
import type { Pair } from '../pair';
import { FieldValue, useFieldLabel } from './FieldValue';
import { SideBySide } from './SideBySide';

type Props = {
  field: ChoiceField;
  pair: Pair;
  chosen: keyof Pair;
  onChoose: (side: keyof Pair) => void;
};

export const FieldChoice = ({
  field,
  pair,
  chosen,
  onChoose,
}: Props): ReactElement => {
  const styles = useStyles();
  const isWide = field === 'email' || field === 'resumeFileId';
  const label = useFieldLabel()(field);
  return (
    <View role="radiogroup" aria-label={label}>
      <SectionLabel label={label} />
      <SideBySide>
        {side => (
          <Touchable
            role="radio"
            aria-checked={side === chosen}
            onPress={() => onChoose(side)}
            style={[styles.option, side === chosen && styles.chosen]}
          >
            <Icon
              name={side === chosen ? 'check-circle' : 'circle-outline'}
              color={side === chosen ? 'brandInk' : 'inkSoft'}
              size={18}
            />
            <Text variant={isWide ? 'meta' : 'body'} style={styles.value}>
              <FieldValue candidate={pair[side]} field={field} />
            </Text>
          </Touchable>
        )}
      </SideBySide>
    </View>
  );
};

const useStyles = makeStyles(colors => ({
  option: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    padding: 10,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.brand, backgroundColor: colors.brandWash },
  value: { flex: 1, minWidth: 0 },
}));
