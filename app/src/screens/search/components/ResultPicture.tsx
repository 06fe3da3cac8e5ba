import type { SearchRow } from '@deskhand/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar, Icon, IconTile } from '../../../components';
import { makeStyles, radius } from '../../../theme';

type Props = { row: SearchRow; checked?: boolean };

const SIZE = 40;

export const ResultPicture = ({ row, checked }: Props): ReactElement => {
  const styles = useStyles();
  if (checked) {
    return (
      <View style={styles.tick}>
        <Icon name="check" size={22} color="onBrand" />
      </View>
    );
  }
  return row.type === 'job' ? (
    <IconTile icon="briefcase-outline" size={SIZE} />
  ) : (
    <Avatar name={row.name} firm={row.type === 'client'} size={SIZE} />
  );
};

const useStyles = makeStyles(colors => ({
  tick: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.brand,
  },
}));
