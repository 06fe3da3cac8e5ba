import type { SearchRow } from '@deskhand/core';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { BackHandler, Platform } from 'react-native';
import { createSessionState } from './createSessionState';

export type Selection = {
  /** The ids. Undefined unless candidates are being selected. */
  picked: ReadonlySet<string> | undefined;
  /** Starts selecting, if need be, and adds these candidates. */
  pick(ids: string[]): void;
  toggle(row: SearchRow): void;
  stop(): void;
};

const usePicked = createSessionState<Selection['picked']>(undefined);

/** It outlasts a change of query, so a shortlist can be gathered from several searches. */
export function useSelection(): Selection {
  const [picked, setPicked] = usePicked();
  const toggle = useCallback(
    ({ id }: SearchRow) =>
      setPicked(before => {
        const after = new Set(before);
        return after.delete(id) ? after : after.add(id);
      }),
    [setPicked],
  );
  const isSelecting = picked !== undefined;
  useFocusEffect(
    useCallback(() => {
      if (!isSelecting || Platform.OS !== 'android') {
        return undefined;
      }
      const backButton = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          setPicked(undefined);
          return true;
        },
      );
      return () => backButton.remove();
    }, [isSelecting, setPicked]),
  );

  return useMemo(
    () => ({
      picked,
      toggle,
      pick: ids => setPicked(before => new Set([...(before ?? []), ...ids])),
      stop: () => setPicked(undefined),
    }),
    [picked, toggle, setPicked],
  );
}
