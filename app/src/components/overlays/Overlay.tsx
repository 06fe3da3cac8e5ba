import {
  useId,
  useLayoutEffect,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  Animated,
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, spacing } from '../../theme';
import { useEntrance } from '../hooks/useEntrance';
import { useHasBeenTrue } from '../hooks/useHasBeenTrue';
import { useScreenFocused } from '../hooks/useScreenFocused';
import { useWideWindow } from '../hooks/useWideWindow';
import { ScrollIntoViewContext } from '../layout/ScrollIntoViewContext';
import { ToastOutlet } from '../toast/ToastOutlet';
import { OverlayWindow } from './OverlayWindow';
import { Presence } from './Presence';

type LayerProps = {
  label: string;
  onClose: () => void;
  /** Centres a panel of this width. Without it, the panel rises from the bottom edge. */
  width?: number;
  children: ReactNode;
};

const Layer = ({
  label,
  onClose,
  width,
  leaving,
  children,
}: LayerProps & { leaving: boolean }): ReactElement => {
  const styles = useStyles();
  const id = useId();
  const { height } = useWindowDimensions();
  const { top } = useSafeAreaInsets();
  const { progress, slideFrom } = useEntrance(!leaving);

  useLayoutEffect(() => {
    if (Keyboard.isVisible()) {
      Keyboard.dismiss();
    }
  }, []);

  const placement = width
    ? [{ maxWidth: width, opacity: progress }, slideFrom(spacing.lg)]
    : slideFrom(height * 0.9);

  return (
    <OverlayWindow label={label} onClose={onClose}>
      <View
        // A flattened view would not receive VoiceOver's escape gesture.
        collapsable={false}
        tabIndex={-1}
        aria-hidden={leaving}
        onAccessibilityEscape={onClose}
        style={[styles.fill, leaving && styles.inert]}
      >
        <Animated.View
          aria-hidden
          style={[styles.scrim, { opacity: progress }]}
        >
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={() => onClose()}
            style={styles.fill}
          />
        </Animated.View>
        <KeyboardAvoidingView
          behavior="padding"
          style={[
            styles.stage,
            width ? styles.centre : styles.bottom,
            { paddingTop: top },
          ]}
        >
          <Animated.View
            style={[styles.panel, { maxHeight: height * 0.9 }, placement]}
          >
            {/* An input in the overlay must not scroll the screen behind it. */}
            <ScrollIntoViewContext value={null}>
              {children}
            </ScrollIntoViewContext>
          </Animated.View>
        </KeyboardAvoidingView>
        {!leaving && <ToastOutlet overlayId={id} />}
      </View>
    </OverlayWindow>
  );
};

type Props = LayerProps & { visible: boolean };

const MountedOverlay = ({ visible, ...layer }: Props): ReactElement => {
  const focused = useScreenFocused();
  // In a wide window a list stays in use beside the detail that has the focus.
  const wide = useWideWindow();
  return (
    <Presence visible={visible && (focused || wide)}>
      {leaving => <Layer leaving={leaving} {...layer} />}
    </Presence>
  );
};

/** The scrim, motion and focus that sheets and dialogs share. It hides while its screen is covered. */
export const Overlay = (props: Props): ReactElement | null =>
  useHasBeenTrue(props.visible) ? <MountedOverlay {...props} /> : null;

const useStyles = makeStyles(colors => ({
  fill: { flex: 1 },
  inert: { pointerEvents: 'none' },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  stage: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
  centre: { justifyContent: 'center', paddingHorizontal: spacing.gutter },
  bottom: { justifyContent: 'flex-end' },
  panel: { width: '100%', flexShrink: 1 },
}));
