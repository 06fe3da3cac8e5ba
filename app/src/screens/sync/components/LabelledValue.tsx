import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components';

type Props = { label: string; value: string; bold?: boolean };

export const LabelledValue = ({ label, value, bold }: Props): ReactElement => (
  <View>
    <Text variant="meta" color="inkSoft">
      {label}
    </Text>
    <Text selectable bold={bold}>
      {value}
    </Text>
  </View>
);
