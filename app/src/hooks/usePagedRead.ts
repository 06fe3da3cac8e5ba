import type {
  AnswerOf,
  AnyRequest,
  Page,
  RequestOf,
  RouteName,
} from '@deskhand/core';
import { useMemo } from 'react';
import { useSyncEngine } from '../context/SyncEngineContext';
import { useLoaded, type Read, type ReadOptions } from './useLoaded';

type ListName = {
  [Name in RouteName]: AnswerOf<Name> extends Page<unknown> ? Name : never;
}[RouteName];
type PageOf<Name extends ListName> = AnswerOf<Name> & Page<unknown>;
type ItemOf<Name extends ListName> =
  AnswerOf<Name> extends Page<infer Item> ? Item : never;

/** `data` is the first page. */
export type PagedRead<Name extends ListName> = Read<AnswerOf<Name>> & {
  items: ItemOf<Name>[];
  hasMore: boolean;
  loadMore(): void;
};

/** As `useRead`, for a list that grows as it is scrolled. A reload keeps its length. */
export function usePagedRead<Name extends ListName>(
  name: Name,
  request: RequestOf<Name> | undefined,
  options?: ReadOptions,
): PagedRead<Name> {
  const { call } = useSyncEngine();

  async function readUpTo(
    count: number,
    held: PageOf<Name>[],
    signal: AbortSignal,
  ): Promise<PageOf<Name>[]> {
    const cursor = held.at(-1)?.nextCursor;
    if (held.length >= count || cursor === null) {
      return held;
    }
    const next = {
      ...request,
      query: { ...(request as AnyRequest).query, cursor },
    } as RequestOf<Name>;
    return readUpTo(
      count,
      [...held, (await call(name, next, { signal })) as PageOf<Name>],
      signal,
    );
  }

  const {
    data: pages,
    extend,
    ...read
  } = useLoaded<PageOf<Name>[]>(
    request && name + JSON.stringify(request),
    (signal, shown) => readUpTo(shown?.length ?? 1, [], signal),
    options,
  );
  const items = useMemo(
    () => (pages ?? []).flatMap(page => page.items as ItemOf<Name>[]),
    [pages],
  );
  const hasMore = read.status === 'ready' && Boolean(pages?.at(-1)?.nextCursor);

  return {
    ...read,
    data: pages?.[0],
    items,
    hasMore,
    loadMore() {
      if (hasMore) {
        extend((signal, shown = []) =>
          readUpTo(shown.length + 1, shown, signal),
        );
      }
    },
  };
}
