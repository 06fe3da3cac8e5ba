import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconTile, Row } from '../../../components';
import { useAppSelector } from '../../../hooks';
import { selectOnline } from '../../../redux/selectors';
import { makeStyles, radius } from '../../../theme';

type Props = { title: string; hint: string; onPress: () => void };

export const UploadBox = ({ title, hint, onPress }: Props): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const online = useAppSelector(selectOnline);
  return (
    <View style={styles.box}>
      <Row
        leading={<IconTile icon="tray-arrow-up" size={44} />}
        title={title}
        titleColor="brandInk"
        subtitle={online ? hint : t('common.needsConnection')}
        disabled={!online}
        onPress={() => onPress()}
      />
    </View>
  );
};

const useStyles = makeStyles(colors => ({
  box: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.brand,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
}));
