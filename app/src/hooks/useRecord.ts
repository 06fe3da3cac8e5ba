import type { Entities, RecordType } from '@deskhand/core';
import { useEffect } from 'react';
import { getRecordRoute } from '../api/getRecordRoute';
import { useSyncEngine } from '../context/SyncEngineContext';
import { selectRecords } from '../redux/selectors';
import { recordViewed } from '../redux/slice/cacheSlice';
import { useAppSelector } from './useAppSelector';
import type { Read } from './useLoaded';
import { useRead } from './useRead';

/** A record with the user's unsent edits: shown from the cache at once, read again, and kept for offline use. */
export function useRecord<Type extends RecordType>(
  type: Type,
  id: string | undefined,
): Read<Entities[Type]> {
  const { store } = useSyncEngine();
  const record = useAppSelector(state =>
    id ? selectRecords(state)[type][id] : undefined,
  ) as Entities[Type] | undefined;
  const onlyOnDevice = record?.version === 0;
  const read = useRead(
    getRecordRoute('get', type as RecordType),
    id && !onlyOnDevice ? { params: { id } } : undefined,
  );

  useEffect(() => {
    if (id) {
      store.dispatch(recordViewed({ type, id }));
    }
  }, [store, type, id]);

  if (onlyOnDevice) {
    return { ...read, data: record, status: 'ready' };
  }
  // It was there when read, and has been deleted since.
  const gone = read.status === 'ready' && !record;
  return {
    ...read,
    data: read.status === 'missing' ? undefined : record,
    status: gone ? 'missing' : read.status,
  };
}
