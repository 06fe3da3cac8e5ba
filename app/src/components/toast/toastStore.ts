import { createContext } from 'react';

export type ToastOptions = {
  message: string;
  detail?: string;
  tone?: 'success' | 'error' | 'info';
  action?: { label: string; onPress: () => void };
  onPress?: () => void;
  durationMs?: number;
};

export type ActiveToast = ToastOptions & {
  id: number;
  durationMs: number;
  endsAt: number;
};

type ToastState = {
  toast?: ActiveToast;
  /** The sheet or dialog that was open when the toast was raised, and so must draw it. */
  overlayId?: string;
  /** The height of the tallest bar along the bottom of the window. */
  clearance: number;
};

type Release = () => void;

export type ToastStore = {
  getState: () => ToastState;
  subscribe: (listener: () => void) => Release;
  showToast: (options: ToastOptions) => void;
  hideToast: () => void;
  addOverlay: (id: string) => Release;
  addBottomBar: (height: number) => Release;
};

const PLAIN_MS = 4000;
const WITH_ACTION_MS = 10_000;

export function createToastStore(): ToastStore {
  const listeners = new Set<() => void>();
  const overlayIds: string[] = [];
  const barHeights: number[] = [];
  let state: ToastState = { clearance: 0 };
  let lastId = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function update(change: Partial<ToastState>): void {
    state = { ...state, ...change };
    listeners.forEach(listener => listener());
  }

  function hideToast(): void {
    clearTimeout(timer);
    update({ toast: undefined });
  }

  const updateClearance = (): void =>
    update({ clearance: Math.max(0, ...barHeights) });

  return {
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    showToast(options) {
      const durationMs =
        options.durationMs ?? (options.action ? WITH_ACTION_MS : PLAIN_MS);
      clearTimeout(timer);
      timer = setTimeout(hideToast, durationMs);
      update({
        toast: {
          ...options,
          id: ++lastId,
          durationMs,
          endsAt: Date.now() + durationMs,
        },
        overlayId: overlayIds.at(-1),
      });
    },
    hideToast,
    addOverlay(id) {
      overlayIds.push(id);
      return () => {
        overlayIds.splice(overlayIds.indexOf(id), 1);
        if (state.overlayId === id) {
          update({ overlayId: overlayIds.at(-1) });
        }
      };
    },
    addBottomBar(height) {
      barHeights.push(height);
      updateClearance();
      return () => {
        barHeights.splice(barHeights.indexOf(height), 1);
        updateClearance();
      };
    },
  };
}

export const ToastStoreContext = createContext<ToastStore | null>(null);
