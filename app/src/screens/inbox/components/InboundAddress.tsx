import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Text } from '../../../components';
import { useSharing } from '../../../hooks/useSharing';
import { useAppSelector } from '../../../hooks';
import { selectAgency } from '../../../redux/selectors';
import { makeStyles, radius, spacing } from '../../../theme';

type Props = { onUse?: () => void };

export const InboundAddress = ({ onUse }: Props): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { inboundAddress } = useAppSelector(selectAgency);

  const { copy, share } = useSharing();

  async function copyAddress(): Promise<void> {
    await copy(inboundAddress);
    onUse?.();
  }

  async function shareAddress(): Promise<void> {
    onUse?.();
    await share(inboundAddress);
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
        onPress={copyAddress}
      />
      <Button
        variant="quiet"
        icon="share-variant-outline"
        label={t('common.share')}
        onPress={shareAddress}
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
