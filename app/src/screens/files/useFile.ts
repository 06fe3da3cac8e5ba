import type { FileRef } from '@deskhand/core';
import { useAppSelector } from '../../hooks';

/** What this device knows of a file. */
export function useFile(id: string | null | undefined): FileRef | undefined {
  return useAppSelector(state => (id ? state.cache.file[id] : undefined));
}
