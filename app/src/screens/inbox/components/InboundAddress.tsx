import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Text } from '../../../components';
import { useToast } from '../../../context/ToastContext';
import { useAppSelector } from '../../../hooks';
import { selectAgency } from '../../../redux/selectors';
import { copyText, shareText } from '../../../services/sharing';
import { makeStyles, radius, spacing } from '../../../theme';

type Props = { onUse?: () => void };

export const InboundAddress = ({ onUse }: Props): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { showToast } = useToast();
  const { inboundAddress } = useAppSelector(selectAgency);

  const sayCopied = (): void => showToast({ message: t('common.copied') });
  async function copy(): Promise<void> {
    await copyText(inboundAddress);
    onUse?.();
    sayCopied();
  }
  async function share(): Promise<void> {
    onUse?.();
    if ((await shareText(inboundAddress)) === 'copied') {
      sayCopied();
    }
  }

  return (
    <View style={styles.parts}>
      <View style={styles.box}>
        <Text selectable variant="strong" color="brandInk" centered>
          {inboundAddress}
        </Text>
      </View>
      <Button
        icon="content-copy"
        label={t('inbox.address.copy')}
        onPress={copy}
      />
      <Button
        variant="quiet"
        icon="share-variant-outline"
        label={t('common.share')}
        onPress={share}
      />
    </View>
  );
};

const useStyles = makeStyles(colors => ({
  parts: { gap: spacing.sm },
  box: {
    marginBottom: spacing.xs,
    paddingVertical: spacing.lg,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.brandWash,
  },
}));
