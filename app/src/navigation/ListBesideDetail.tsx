import {
  CommonActions,
  StackActions,
  type NavigationHelpers,
  type NavigationState,
  type ParamListBase,
} from '@react-navigation/native';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, sizes } from '../theme';
import { IdBesideList, OpenBesideList } from './useScreens';

type Props = {
  /** Absent on a phone. The stack keeps its place in the tree either way, so resizing loses no draft. */
  list: ReactNode;
  state: NavigationState;
  navigation: NavigationHelpers<ParamListBase>;
  children: ReactNode;
};

export const ListBesideDetail = ({
  list,
  state,
  navigation,
  children,
}: Props): ReactElement => {
  const styles = useStyles();
  const params: { id?: string } | undefined = state.routes[1]?.params;

  const open = useCallback(
    (name: string, openParams?: object) =>
      navigation.dispatch(current =>
        current.routes.length > 1
          ? CommonActions.reset({
              index: 1,
              routes: [{ name: 'First' }, { name, params: openParams }],
            })
          : StackActions.push(name, openParams),
      ),
    [navigation],
  );

  return (
    <View style={styles.panes}>
      {list ? (
        <View style={styles.list}>
          <OpenBesideList value={open}>
            <IdBesideList value={params?.id}>{list}</IdBesideList>
          </OpenBesideList>
        </View>
      ) : null}
      <View style={styles.detail}>{children}</View>
    </View>
  );
};

const useStyles = makeStyles(colors => ({
  panes: { flex: 1, flexDirection: 'row' },
  list: {
    width: sizes.listPane,
    borderRightWidth: 1,
    borderColor: colors.line,
  },
  detail: { flex: 1 },
}));
