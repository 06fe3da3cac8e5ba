import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { keepFocusProps, Text, Touchable } from '../../../components';
import { fontScales, makeStyles, radius } from '../../../theme';
import type { QueryKey } from '../insertKey';

type Props = { onKey: (key: QueryKey) => void };

export const KeyRow = memo(({ onKey }: Props): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const keys: { key: QueryKey; sign?: string; name?: string }[] = [
    { key: 'AND' },
    { key: 'OR' },
    { key: 'NOT' },
    { key: '""', sign: '" "', name: t('search.keys.quotes') },
    { key: '(', sign: '(', name: t('search.keys.open') },
    { key: ')', sign: ')', name: t('search.keys.close') },
  ];

  return (
    <View style={styles.row}>
      {keys.map(({ key, sign, name }) => (
        <Touchable
          key={key}
          aria-label={name}
          // The row goes when the box loses focus, and a keyboard can type these anyway.
          tabIndex={-1}
          onPress={() => onKey(key)}
          style={styles.target}
          {...keepFocusProps}
        >
          <View style={styles.key}>
            <Text
              variant={sign ? 'lead' : 'label'}
              color="brandInk"
              maxFontSizeMultiplier={fontScales.large}
            >
              {sign ?? key}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
});

const useStyles = makeStyles(colors => ({
  row: { flexDirection: 'row', marginHorizontal: -3 },
  target: { flex: 1, justifyContent: 'center', paddingHorizontal: 3 },
  key: {
    minHeight: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tag,
    backgroundColor: colors.brandWash,
  },
}));
