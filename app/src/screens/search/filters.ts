import type { SearchCriteria } from '@deskhand/core';
import type { IconName } from '../../components';

export type SearchFilters = Omit<SearchCriteria, 'q'>;

export const filterNames = ['ownerId', 'tag', 'jobId'] as const;

export type FilterName = (typeof filterNames)[number];

export const filterIcons: Record<FilterName, IconName> = {
  ownerId: 'account-outline',
  tag: 'tag-outline',
  jobId: 'briefcase-outline',
};

export function listActiveFilters(filters: SearchFilters): FilterName[] {
  return filterNames.filter(name => filters[name]);
}
