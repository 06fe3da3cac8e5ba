import {
  useContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { ToastOutlet } from '../components/toast/ToastOutlet';
import {
  createToastStore,
  ToastStoreContext,
  type ToastOptions,
} from '../components/toast/toastStore';

export type { ToastOptions };

type Toasts = {
  showToast: (options: ToastOptions) => void;
  hideToast: () => void;
};

export const ToastProvider = ({
  children,
}: PropsWithChildren): ReactElement => {
  const [store] = useState(createToastStore);
  useEffect(() => store.hideToast, [store]);

  return (
    <ToastStoreContext value={store}>
      {children}
      <ToastOutlet />
    </ToastStoreContext>
  );
};

/** Both functions keep their identity, and calling them renders only the toast. */
export function useToast(): Toasts {
  const store = useContext(ToastStoreContext);
  if (!store) {
    throw new Error('useToast needs a ToastProvider above it.');
  }
  return store;
}
