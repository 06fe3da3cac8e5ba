import { useContext, type ComponentProps, type ReactElement } from 'react';
import { Row } from '../components';
import type { ScreenName, ScreenParams } from './types';
import { ScreenBesideList, useScreens } from './useScreens';

type ScreenWithoutParams = {
  [Name in ScreenName]: undefined extends ScreenParams[Name] ? Name : never;
}[ScreenName];

type Props = ComponentProps<typeof Row> & { screen: ScreenWithoutParams };

/** A menu row that opens `screen`, and is tinted while `screen` is open beside the menu. */
export const ScreenRow = ({ screen, ...rowProps }: Props): ReactElement => {
  const { open } = useScreens();
  const isOpen = useContext(ScreenBesideList) === screen;
  return (
    <Row chevron selected={isOpen} onPress={() => open(screen)} {...rowProps} />
  );
};
