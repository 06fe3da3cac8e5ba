import type { Entities, RecordType } from '@deskhand/core';
import { useState } from 'react';
import { useRecord, type Read } from '../../hooks';

/** The record as a form opened with it. It stays even if a teammate deletes it, so nothing typed is lost. */
export function useEditedRecord<Type extends RecordType>(
  type: Type,
  id: string | undefined,
): Read<Entities[Type]> {
  const read = useRecord(type, id);
  const [opened, setOpened] = useState(read.data);
  if (!opened && read.data) {
    setOpened(read.data);
  }
  return { ...read, data: opened };
}
