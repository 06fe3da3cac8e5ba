import type { SearchRow } from '@deskhand/core';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';
import { lastingState } from './lastingState';

export type Selection = {
  /** The ids. Undefined unless candidates are being selected. */
  picked: ReadonlySet<string> | undefined;
  /** Starts selecting, if need be, and adds the candidates among the rows. */
  pick(rows: SearchRow[]): void;
  toggle(row: SearchRow): void;
  stop(): void;
};

const usePicked = lastingState<Selection['picked']>(undefined);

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

  return {
    picked,
    toggle,
    pick(rows) {
      const ids = rows.flatMap(row => (row.type === 'candidate' ? row.id : []));
      setPicked(new Set([...(picked ?? []), ...ids]));
    },
    stop: () => setPicked(undefined),
  };
}
