import type { ReactElement } from 'react';
import { Icon } from '../Icon';
import { Row, type RowProps } from './Row';

type Props = Omit<RowProps, 'onPress' | 'leading'> & {
  checked: boolean;
  onChange: (checked: boolean) => void;
};

export const CheckboxRow = ({
  checked,
  onChange,
  ...row
}: Props): ReactElement => (
  <Row
    role="checkbox"
    aria-checked={checked}
    onPress={() => onChange(!checked)}
    leading={
      <Icon
        name={checked ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={24}
        color={checked ? 'brand' : 'edge'}
      />
    }
    {...row}
  />
);
