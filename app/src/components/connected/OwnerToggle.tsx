import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useAppSelector } from '../../hooks';
import { selectMe } from '../../redux/selectors';
import { makeStyles, radius, spacing } from '../../theme';

type Props = {
  ownerId: string | undefined;
  onChange: (ownerId: string | undefined) => void;
};

export const OwnerToggle = ({ ownerId, onChange }: Props): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const me = useAppSelector(selectMe);
  const choices = [
    { label: t('jobs.list.mine'), id: me.id },
    { label: t('jobs.list.everyones'), id: undefined },
  ];

  return (
    <View
      role="radiogroup"
      aria-label={t('jobs.list.owner')}
      style={styles.group}
    >
      {choices.map(({ label, id }) => (
        <Touchable
          key={label}
          role="radio"
          aria-checked={id === ownerId}
          style={styles.target}
          onPress={() => onChange(id)}
        >
          <View style={[styles.choice, id === ownerId && styles.chosen]}>
            <Text
              variant="label"
              centered
              color={id === ownerId ? 'brandInk' : 'inkSoft'}
            >
              {label}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
};

const useStyles = makeStyles(colors => ({
  group: { flexDirection: 'row' },
  target: { justifyContent: 'center', borderRadius: radius.tag },
  choice: {
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.tag,
  },
  chosen: { backgroundColor: colors.brandWash },
}));
