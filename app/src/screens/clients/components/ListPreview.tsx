import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row, RowGroup, SectionLabel } from '../../../components';
import { ReadFallback } from '../../../components/connected';
import type { Read } from '../../../hooks';

type Props<Item> = {
  list: 'contacts' | 'jobs';
  label?: string;
  items: Item[];
  /** Left out while the record is only on this device, when the server has nothing to add. */
  read: Read<unknown> | undefined;
  renderRow: (item: Item) => ReactElement;
  onAdd: () => void;
  onShowAll: () => void;
};

const rowsShown = 4;

/** The first few of a client's contacts or jobs. */
export function ListPreview<Item>({
  list,
  label,
  items,
  read,
  renderRow,
  onAdd,
  onShowAll,
}: Props<Item>): ReactElement {
  const { t } = useTranslation();
  const rows = (
    <RowGroup>
      {items.slice(0, rowsShown).map(renderRow)}
      {items.length === 0 && (
        <Row
          icon={list === 'jobs' ? 'briefcase-outline' : 'account-outline'}
          title={t(`clients.${list}.empty`)}
          titleVariant="body"
          titleColor="inkSoft"
        />
      )}
      {items.length > rowsShown && (
        <Row
          chevron
          title={t(`clients.${list}.showAll`)}
          titleColor="brandInk"
          onPress={() => onShowAll()}
        />
      )}
    </RowGroup>
  );

  return (
    <View>
      <SectionLabel
        label={label ?? t(`clients.${list}.title`)}
        action={{
          label: t('common.add'),
          'aria-label': t(`clients.${list}.addTo`),
          onPress: onAdd,
        }}
      />
      {read && items.length === 0 ? (
        <ReadFallback
          compact
          read={read}
          errorTitle={t(`clients.${list}.loadFailed`)}
        >
          {rows}
        </ReadFallback>
      ) : (
        rows
      )}
    </View>
  );
}
