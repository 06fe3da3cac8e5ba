import type { Thread } from '@deskhand/core';
import type { ComponentProps, ReactElement } from 'react';
import { List } from '../../../components';
import type { Threads } from '../useThreads';
import { ThreadRow } from './ThreadRow';

type Props = Threads &
  Omit<ComponentProps<typeof List<Thread>>, 'data' | 'renderItem'> & {
    hideLinks?: boolean;
  };

export const ThreadList = ({
  threads,
  read,
  hideLinks,
  ...listProps
}: Props): ReactElement => (
  <List
    layout="grouped"
    data={threads}
    renderItem={({ item }) => <ThreadRow thread={item} hideLinks={hideLinks} />}
    onEndReached={read.loadMore}
    onRefresh={read.reload}
    {...listProps}
  />
);
