import type { ReactElement } from 'react';
import type { Hue } from '../../theme';
import type { Action } from '../action';
import { Row } from '../rows/Row';
import { RowGroup } from '../rows/RowGroup';
import { Sheet, type SheetProps } from './Sheet';

export type MenuItem = Action & {
  detail?: string;
  hue?: Hue;
  danger?: boolean;
};

type Props = Omit<SheetProps, 'children' | 'scroll' | 'tall'> & {
  items: readonly (MenuItem | false | null | undefined)[];
};

/** A list of actions. Choosing one closes the sheet and then runs it. */
export const MenuSheet = ({ items, ...sheet }: Props): ReactElement => (
  <Sheet {...sheet}>
    <RowGroup>
      {items.map(
        (item, index) =>
          item && (
            <Row
              key={index}
              title={item.label}
              titleColor={item.danger ? 'badInk' : 'ink'}
              subtitle={item.detail}
              icon={item.icon}
              hue={item.danger ? 'bad' : (item.hue ?? 'brand')}
              disabled={item.disabled}
              onPress={() => {
                sheet.onClose();
                item.onPress();
              }}
            />
          ),
      )}
    </RowGroup>
  </Sheet>
);
