import { SEARCH_TYPES, type SearchType } from '@deskhand/core';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Chip,
  ChipRow,
  keepFocusProps,
  MenuSheet,
  useHasBeenTrue,
} from '../../../components';
import { useAppSelector, useMemberName } from '../../../hooks';
import { selectRecords } from '../../../redux/selectors';
import {
  filterIcons,
  filterNames,
  listActiveFilters,
  type FilterName,
  type SearchFilters,
} from '../filters';
import { FilterOptionSheets } from './FilterOptionSheets';

type Props = {
  filters: SearchFilters;
  onChange: (filters: SearchFilters) => void;
  menuOpen: boolean;
  onCloseMenu: () => void;
};

const types = [undefined, ...(Object.keys(SEARCH_TYPES) as SearchType[])];

/** The type chips, a chip for each filter in use, and the sheets that set them. */
export const FilterBar = memo(
  ({ filters, onChange, menuOpen, onCloseMenu }: Props): ReactElement => {
    const { t } = useTranslation();
    const [openFilterName, setOpenFilterName] = useState<FilterName>();
    const hasOpenedSheet = useHasBeenTrue(
      menuOpen || openFilterName !== undefined,
    );
    const memberName = useMemberName();
    const job = useAppSelector(
      state => selectRecords(state).job[filters.jobId ?? ''],
    );
    const active = listActiveFilters(filters);
    const chosen = {
      ownerId: memberName(filters.ownerId ?? null),
      tag: filters.tag,
      jobId: job?.title ?? t('search.filters.someJob'),
    };

    return (
      <>
        <ChipRow>
          {types.map(type => (
            <Chip
              key={type ?? 'all'}
              label={type ? t(`search.types.${type}`) : t('common.all')}
              selected={filters.type === type}
              onPress={() => onChange({ ...filters, type })}
              {...keepFocusProps}
            />
          ))}
        </ChipRow>
        {active.length > 0 && (
          <ChipRow>
            {active.map(name => (
              <Chip
                key={name}
                selected
                chevron
                icon={filterIcons[name]}
                label={t(`search.filters.chosen.${name}`, {
                  name: chosen[name],
                })}
                onPress={() => setOpenFilterName(name)}
                {...keepFocusProps}
              />
            ))}
          </ChipRow>
        )}
        <MenuSheet
          visible={menuOpen}
          onClose={onCloseMenu}
          title={t('search.filters.title')}
          items={[
            ...filterNames.map(name => ({
              label: t(`search.filters.names.${name}`),
              detail: filters[name] && chosen[name],
              icon: filterIcons[name],
              onPress: () => setOpenFilterName(name),
            })),
            active.length > 0 && {
              label: t('common.clearFilters'),
              icon: 'filter-off-outline',
              hue: 'slate',
              onPress: () => onChange({ type: filters.type }),
            },
          ]}
        />
        {hasOpenedSheet && (
          <FilterOptionSheets
            filters={filters}
            openFilterName={openFilterName}
            isMenuOpen={menuOpen}
            onChange={onChange}
            onClose={() => setOpenFilterName(undefined)}
          />
        )}
      </>
    );
  },
);
