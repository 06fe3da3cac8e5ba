import type { SheetChoices, SheetPreview, SheetType } from '@deskhand/core';
import { useRef, useState } from 'react';
import { useSyncEngine } from '../../context/SyncEngineContext';
import { useLoaded, type Read } from '../../hooks/useLoaded';

type Draft = SheetPreview & { id: string };
type Layout = Partial<Pick<SheetChoices, 'sheet' | 'mapping'>>;

type SheetReview = {
  read: Read<Draft>;
  /** The latest preview, with any choice that the server has yet to answer laid over it. */
  draft: Draft | undefined;
  choose(layout: Layout): void;
};

export function useSheetReview(type: SheetType, fileId: string): SheetReview {
  const { call } = useSyncEngine();
  const [layout, choose] = useState<Layout>({});
  const [latest, setLatest] = useState<Draft>();
  const importId = useRef<string>(undefined);

  const read = useLoaded(JSON.stringify(layout), async signal => {
    const id = importId.current;
    const draft = id
      ? {
          id,
          ...(await call(
            'previewImport',
            { params: { id }, body: layout },
            { signal },
          )),
        }
      : await call('createImport', { body: { type, fileId } }, { signal });
    importId.current = draft.id;
    setLatest(draft);
    return draft;
  });

  // Another sheet has other columns, so the last preview says nothing about it.
  const isSameSheet = (layout.sheet ?? latest?.sheet) === latest?.sheet;
  return {
    read,
    draft: latest && isSameSheet ? { ...latest, ...layout } : undefined,
    choose,
  };
}
