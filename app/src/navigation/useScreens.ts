import type { RecordType } from '@deskhand/core';
import {
  CommonActions,
  StackActions,
  useNavigation,
} from '@react-navigation/native';
import { createContext, useContext, useMemo } from 'react';
import type { ScreenName, ScreenParams, TabName } from './types';

type Open = <Name extends ScreenName>(
  name: Name,
  ...params: undefined extends ScreenParams[Name]
    ? [params?: ScreenParams[Name]]
    : [params: ScreenParams[Name]]
) => void;

type Screens = {
  open: Open;
  replace: Open;
  openRecord(type: RecordType, id: string): void;
  /** Shows the root screen of `tab`, which may be the current tab. */
  openTab(tab: TabName): void;
  back(): void;
};

/** Set around a list that stands beside its detail in a wide window. */
export const OpenBesideList = createContext<
  ((name: string, params?: object) => void) | null
>(null);
export const IdBesideList = createContext<string | undefined>(undefined);
export const ScreenBesideList = createContext<string | undefined>(undefined);

export const recordScreens = {
  candidate: 'Candidate',
  contact: 'Contact',
  client: 'Client',
  job: 'Job',
} as const;

/** Moves between screens within the current tab. */
export function useScreens(): Screens {
  const navigation = useNavigation();
  const openBesideList = useContext(OpenBesideList);
  return useMemo(() => {
    const open =
      openBesideList ??
      ((name: string, params?: object) =>
        navigation.dispatch(StackActions.push(name, params)));
    return {
      open,
      replace: (name: string, params?: object) =>
        navigation.dispatch(StackActions.replace(name, params)),
      openRecord: (type, id) => open(recordScreens[type], { id }),
      openTab: tab =>
        navigation.dispatch(
          CommonActions.navigate(tab, { screen: 'First', pop: true }),
        ),
      back: () => navigation.goBack(),
    } as Screens;
  }, [navigation, openBesideList]);
}

/** The id of the record that is open beside this list, whose row is tinted. */
export function useIdBesideList(): string | undefined {
  return useContext(IdBesideList);
}
