import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../buttons/IconButton';
import { Text } from '../Text';
import { copyText } from '../../services/sharing';
import { makeStyles, radius, spacing } from '../../theme';

type Props = { text: string; label: string };

const tickMs = 2_000;

/** The button itself shows that it worked, since a sheet would cover a toast. */
export const CopyBox = ({ text, label }: Props): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const [copied, setCopied] = useState(false);
  useEffect(() => {
    const timer = copied
      ? setTimeout(() => setCopied(false), tickMs)
      : undefined;
    return () => clearTimeout(timer);
  }, [copied]);

  return (
    <View style={styles.box}>
      <Text selectable variant="meta" style={styles.text}>
        {text}
      </Text>
      <IconButton
        icon={copied ? 'check' : 'content-copy'}
        size={20}
        color={copied ? 'goodInk' : 'brandInk'}
        label={copied ? t('common.copied') : label}
        onPress={() => copyText(text).then(() => setCopied(true))}
      />
    </View>
  );
};

const useStyles = makeStyles(colors => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radius.control,
    backgroundColor: colors.well,
  },
  text: { flex: 1, minWidth: 0, paddingVertical: spacing.md },
}));
