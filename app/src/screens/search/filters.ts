import type { SearchCriteria } from '@deskhand/core';
import type { IconName } from '../../components';

export const filterNames = ['ownerId', 'tag', 'jobId'] as const;

export type FilterName = (typeof filterNames)[number];

export const filterIcons: Record<FilterName, IconName> = {
  ownerId: 'account-outline',
  tag: 'tag-outline',
  jobId: 'briefcase-outline',
};

export function listActiveFilters(criteria: SearchCriteria): FilterName[] {
  return filterNames.filter(name => criteria[name]);
}
