import {
  useContext,
  useEffect,
  useSyncExternalStore,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme';
import { useKeyboardHeight } from '../hooks/useKeyboardHeight';
import { Toast } from './Toast';
import { ToastStoreContext, type ToastStore } from './toastStore';

type Props = { overlayId?: string };

const ToastLayer = ({
  store,
  overlayId,
}: Props & { store: ToastStore }): ReactElement => {
  const state = useSyncExternalStore(store.subscribe, store.getState);
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();

  useEffect(
    () => (overlayId ? store.addOverlay(overlayId) : undefined),
    [store, overlayId],
  );

  // A sheet keeps its buttons at the bottom, so over one the toast goes to the top.
  const position = overlayId
    ? { top: insets.top + spacing.md }
    : {
        bottom:
          Math.max(keyboardHeight + state.clearance, insets.bottom) +
          spacing.betweenCards,
      };

  return (
    // A flattened view would not be a live region for TalkBack.
    <View
      collapsable={false}
      aria-live="polite"
      style={[styles.layer, position]}
    >
      {state.toast && state.overlayId === overlayId && (
        <Toast
          key={state.toast.id}
          toast={state.toast}
          onDone={store.hideToast}
        />
      )}
    </View>
  );
};

/** Where toasts are drawn: once over the screens, and once inside each open overlay. */
export const ToastOutlet = ({ overlayId }: Props): ReactElement | null => {
  const store = useContext(ToastStoreContext);
  return store && <ToastLayer store={store} overlayId={overlayId} />;
};

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: spacing.betweenCards,
    right: spacing.betweenCards,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
});
