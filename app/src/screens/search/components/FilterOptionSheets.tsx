import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionSheet } from '../../../components';
import { filterNames, type FilterName, type SearchFilters } from '../filters';
import { useFilterOptions } from '../useFilterOptions';

type Props = {
  filters: SearchFilters;
  openFilterName: FilterName | undefined;
  /** The options start loading while the menu that leads to these sheets is open. */
  isMenuOpen: boolean;
  onChange: (filters: SearchFilters) => void;
  onClose: () => void;
};

export const FilterOptionSheets = ({
  filters,
  openFilterName,
  isMenuOpen,
  onChange,
  onClose,
}: Props): ReactElement[] => {
  const { t } = useTranslation();
  const options = useFilterOptions(isMenuOpen || openFilterName !== undefined);
  const emptyTexts = {
    ownerId: undefined,
    tag: t('search.filters.noTags'),
    jobId: t('search.filters.noJobs'),
  };

  return filterNames.map(name => (
    <OptionSheet
      key={name}
      visible={openFilterName === name}
      onClose={onClose}
      title={t(`search.filters.names.${name}`)}
      options={options[name]}
      emptyText={emptyTexts[name]}
      value={filters[name]}
      onChange={value => onChange({ ...filters, [name]: value })}
      action={
        filters[name]
          ? {
              label: t('search.filters.remove'),
              onPress: () => onChange({ ...filters, [name]: undefined }),
            }
          : undefined
      }
    />
  ));
};
