import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  IconButton,
  List,
  Screen,
  TopBar,
} from '../../../components';
import { ReadFallback, SyncBanner } from '../../../components/connected';
import { useRecord, type Read } from '../../../hooks';
import { useScreens } from '../../../navigation/useScreens';
import { sizes } from '../../../theme';
import { RecordFallback } from '../../records';

type Props<Item> = {
  clientId: string;
  list: 'contacts' | 'jobs';
  items: Item[];
  read: Read<unknown> & { loadMore(): void };
  renderRow: (item: Item) => ReactElement;
  onAdd: () => void;
};

/** All of a client's contacts or jobs. */
export function ClientListPage<Item>({
  clientId,
  list,
  items,
  read,
  renderRow,
  onAdd,
}: Props<Item>): ReactElement {
  const { t } = useTranslation();
  const { back } = useScreens();
  const client = useRecord('client', clientId);
  const add = { label: t(`clients.${list}.add`), onPress: onAdd };

  if (!client.data) {
    return <RecordFallback type="client" read={client} />;
  }
  return (
    <Screen maxWidth={sizes.form}>
      <TopBar
        title={t(`clients.${list}.of`, { name: client.data.name })}
        onBack={back}
      >
        <IconButton icon="plus" {...add} />
      </TopBar>
      <SyncBanner read={items.length > 0 ? read : undefined} />
      <List
        layout="grouped"
        underDock={false}
        data={items}
        renderItem={({ item }) => renderRow(item)}
        onEndReached={read.loadMore}
        onRefresh={read.reload}
        ListEmptyComponent={
          <ReadFallback
            read={read}
            errorTitle={t(`clients.${list}.loadFailed`)}
          >
            <EmptyState title={t(`clients.${list}.empty`)} action={add} />
          </ReadFallback>
        }
      />
    </Screen>
  );
}
