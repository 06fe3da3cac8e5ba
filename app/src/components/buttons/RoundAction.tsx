import type { ReactElement } from 'react';
import { makeStyles, radius, shadows, sizes } from '../../theme';
import { Icon, type IconName } from '../Icon';
import { Touchable, type TouchableProps } from '../Touchable';

type Props = Omit<TouchableProps, 'children'> & {
  icon: IconName;
  label: string;
};

export const RoundAction = ({
  icon,
  label,
  style,
  ...rest
}: Props): ReactElement => {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      style={[
        styles.button,
        rest.disabled ? styles.disabled : styles.enabled,
        style,
      ]}
      activeStyle={styles.active}
      {...rest}
    >
      <Icon
        name={icon}
        size={24}
        color={rest.disabled ? 'inkSoft' : 'onBrand'}
      />
    </Touchable>
  );
};

const useStyles = makeStyles(colors => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  enabled: { ...shadows.mainButton, backgroundColor: colors.brand },
  disabled: { backgroundColor: colors.well },
  active: { backgroundColor: colors.brandPress },
}));
