import {
  CommonActions,
  StackActions,
  type NavigationHelpers,
  type NavigationState,
  type ParamListBase,
} from '@react-navigation/native';
import {
  useCallback,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useWindowDimensions, View } from 'react-native';
import { makeStyles, sizes } from '../../theme';
import { ListPane } from '../useRoomBesideList';
import { IdBesideList, OpenBesideList, ScreenBesideList } from '../useScreens';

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
  const [neededWidth, setNeededWidth] = useState(0);
  const folded =
    useWindowDimensions().width - sizes.rail - sizes.listPane < neededWidth;
  const pane = useMemo(() => ({ folded, setNeededWidth }), [folded]);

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
        <View style={[styles.list, folded && styles.folded]}>
          <OpenBesideList value={open}>
            <ScreenBesideList value={state.routes[1]?.name}>
              <IdBesideList value={params?.id}>{list}</IdBesideList>
            </ScreenBesideList>
          </OpenBesideList>
        </View>
      ) : null}
      <View style={styles.detail}>
        <ListPane value={list ? pane : null}>{children}</ListPane>
      </View>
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
  folded: { display: 'none' },
  detail: { flex: 1 },
}));
