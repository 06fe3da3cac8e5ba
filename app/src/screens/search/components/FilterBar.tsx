import {
  SEARCH_TYPES,
  type SearchCriteria,
  type SearchType,
} from '@deskhand/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Chip,
  ChipRow,
  keepFocusProps,
  MenuSheet,
  OptionSheet,
} from '../../../components';
import { useAppSelector, useMemberName } from '../../../hooks';
import { selectRecords } from '../../../redux/selectors';
import {
  filterIcons,
  filterNames,
  listActiveFilters,
  type FilterName,
} from '../filters';
import { useFilterOptions } from '../useFilterOptions';

type Props = {
  criteria: SearchCriteria;
  onChange: (criteria: SearchCriteria) => void;
  menuOpen: boolean;
  onCloseMenu: () => void;
};

const types = [undefined, ...(Object.keys(SEARCH_TYPES) as SearchType[])];

/** The type chips, a chip for each filter in use, and the sheets that set them. */
export const FilterBar = ({
  criteria,
  onChange,
  menuOpen,
  onCloseMenu,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState<FilterName>();
  const options = useFilterOptions(menuOpen || choosing !== undefined);
  const memberName = useMemberName();
  const job = useAppSelector(
    state => selectRecords(state).job[criteria.jobId ?? ''],
  );
  const active = listActiveFilters(criteria);
  const chosen = {
    ownerId: memberName(criteria.ownerId ?? null),
    tag: criteria.tag,
    jobId: job?.title ?? t('search.filters.someJob'),
  };
  const emptyTexts = {
    ownerId: undefined,
    tag: t('search.filters.noTags'),
    jobId: t('search.filters.noJobs'),
  };

  return (
    <>
      <ChipRow>
        {types.map(type => (
          <Chip
            key={type ?? 'all'}
            label={type ? t(`search.types.${type}`) : t('common.all')}
            selected={criteria.type === type}
            onPress={() => onChange({ ...criteria, type })}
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
              label={t(`search.filters.chosen.${name}`, { name: chosen[name] })}
              onPress={() => setChoosing(name)}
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
            detail: criteria[name] && chosen[name],
            icon: filterIcons[name],
            onPress: () => setChoosing(name),
          })),
          active.length > 0 && {
            label: t('common.clearFilters'),
            icon: 'filter-off-outline',
            hue: 'slate',
            onPress: () => onChange({ q: criteria.q, type: criteria.type }),
          },
        ]}
      />
      {filterNames.map(name => (
        <OptionSheet
          key={name}
          visible={choosing === name}
          onClose={() => setChoosing(undefined)}
          title={t(`search.filters.names.${name}`)}
          options={options[name]}
          emptyText={emptyTexts[name]}
          value={criteria[name]}
          onChange={value => onChange({ ...criteria, [name]: value })}
          action={
            criteria[name]
              ? {
                  label: t('search.filters.remove'),
                  onPress: () => onChange({ ...criteria, [name]: undefined }),
                }
              : undefined
          }
        />
      ))}
    </>
  );
};
