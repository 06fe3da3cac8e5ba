import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Action } from '../action';
import { Button } from '../buttons/Button';
import { matchesTyped } from '../fields/matchesTyped';
import { SearchBox } from '../fields/SearchBox';
import { Icon } from '../Icon';
import { Row } from '../rows/Row';
import { RowGroup } from '../rows/RowGroup';
import { EmptyState } from '../states/EmptyState';
import { Sheet, type SheetProps } from './Sheet';

export type Option<Value extends string = string> = {
  value: Value;
  label: string;
  detail?: string;
  leading?: ReactNode;
  disabled?: boolean;
};

export type OptionListProps<Value extends string> = {
  options: readonly Option<Value>[];
  value?: Value | null;
  onChange: (value: Value) => void;
  searchable?: boolean;
  emptyText?: string;
  /** A way out when nothing fits, such as "New client". It is given what was typed. */
  action?: Omit<Action, 'onPress'> & { onPress: (query: string) => void };
};

type Props<Value extends string> = OptionListProps<Value> &
  Pick<SheetProps, 'visible' | 'onClose' | 'title' | 'subtitle'>;

const SEARCHABLE_FROM = 12;
const PAGE_SIZE = 40;
const UNFILTERED = { query: '', limit: PAGE_SIZE };

export function OptionSheet<Value extends string>({
  options,
  value,
  onChange,
  searchable = options.length >= SEARCHABLE_FROM,
  emptyText,
  action,
  ...sheet
}: Props<Value>): ReactElement {
  const { t } = useTranslation();
  const [{ query, limit }, setFilter] = useState(UNFILTERED);
  const matches = query
    ? options.filter(({ label, detail = '' }) =>
        matchesTyped(`${label} ${detail}`, query),
      )
    : options;

  function close(): void {
    setFilter(UNFILTERED);
    sheet.onClose();
  }

  return (
    <Sheet
      {...sheet}
      onClose={close}
      tall={searchable}
      header={
        searchable && (
          <SearchBox
            label={t('common.search')}
            value={query}
            onChangeText={text => setFilter({ ...UNFILTERED, query: text })}
          />
        )
      }
      footer={
        action && (
          <Button
            variant="tint"
            {...action}
            onPress={() => {
              close();
              action.onPress(query.trim());
            }}
          />
        )
      }
    >
      <RowGroup role="radiogroup">
        {matches.slice(0, limit).map(option => (
          <Row
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            selected={option.value === value}
            title={option.label}
            subtitle={option.detail}
            leading={option.leading}
            trailing={
              option.value === value && <Icon name="check" color="brandInk" />
            }
            disabled={option.disabled}
            onPress={() => {
              close();
              onChange(option.value);
            }}
          />
        ))}
      </RowGroup>
      {matches.length > limit && (
        <Button
          variant="quiet"
          label={t('common.showMore')}
          onPress={() => setFilter({ query, limit: limit + PAGE_SIZE })}
        />
      )}
      {matches.length === 0 && (
        <EmptyState
          compact
          icon="magnify"
          title={
            query ? t('common.noMatches') : (emptyText ?? t('common.noOptions'))
          }
        />
      )}
    </Sheet>
  );
}
