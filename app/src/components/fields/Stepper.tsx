import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { fonts } from '../../theme';
import { IconButton } from '../buttons/IconButton';
import { FieldBox } from './FieldBox';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { TextEntry } from './TextEntry';
import { useFocusState } from './useFocusState';

type Props = FieldFrameProps & {
  value: number;
  onChange: (value: number) => void;
  min?: number;
  max?: number;
};

/** A whole number that is stepped or typed. */
export const Stepper = ({
  value,
  onChange,
  min = 1,
  max = 999,
  ...frame
}: Props): ReactElement => {
  const { t } = useTranslation();
  // Half-typed text may be empty or out of range; the value never is.
  const [typed, setTyped] = useState<string>();
  const [focused, focusHandlers] = useFocusState({
    onBlur: () => setTyped(undefined),
  });
  const name = frame.label;

  function step(by: number): void {
    setTyped(undefined);
    onChange(value + by);
  }

  function type(text: string): void {
    const digits = text.replace(/\D/g, '');
    setTyped(digits);
    onChange(Math.min(max, Math.max(min, Number(digits))));
  }

  return (
    <FieldFrame {...frame}>
      <FieldBox focused={focused} invalid={!!frame.error} style={styles.box}>
        <IconButton
          icon="minus"
          size={20}
          color="brandInk"
          label={t('common.decrease', { name })}
          disabled={value <= min}
          onPress={() => step(-1)}
        />
        <TextEntry
          aria-label={name}
          kind="number"
          selectTextOnFocus
          value={typed ?? String(value)}
          onChangeText={type}
          style={styles.number}
          {...focusHandlers}
        />
        <IconButton
          icon="plus"
          size={20}
          color="brandInk"
          label={t('common.increase', { name })}
          disabled={value >= max}
          onPress={() => step(1)}
        />
      </FieldBox>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  box: { maxWidth: 180, columnGap: 0, paddingHorizontal: 2 },
  number: { ...fonts.semiBold, textAlign: 'center' },
});
