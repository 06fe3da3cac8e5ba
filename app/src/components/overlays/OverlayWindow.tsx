import type { ReactElement, ReactNode } from 'react';
import { Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

type Props = { label: string; onClose: () => void; children: ReactNode };

/**
 * iOS refuses to present a Modal, a picker or a screen while another Modal is
 * showing or leaving. A window overlay presents nothing, so any number can
 * follow or cover each other. Elsewhere Modals stack, and bring Back and Esc.
 *
 * The iOS overlay also covers system pickers and share sheets, so close it before opening one.
 */
export const OverlayWindow = ({
  label,
  onClose,
  children,
}: Props): ReactElement =>
  Platform.OS === 'ios' ? (
    <FullWindowOverlay>{children}</FullWindowOverlay>
  ) : (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={() => onClose()}
    >
      {children}
    </Modal>
  );
