import type { Template } from '@deskhand/core';
import { createSelector } from '@reduxjs/toolkit';
import { useAppSelector, useRead, type Read } from '../../hooks';
import type { RootState } from '../../redux/store';

const selectTemplates = createSelector(
  [(state: RootState) => state.cache.template],
  templates =>
    Object.values(templates).sort((a, b) => a.name.localeCompare(b.name)),
);

/** The agency's templates by name: live, and there offline. */
export function useTemplates(): { templates: Template[]; read: Read<unknown> } {
  const read = useRead('listTemplates', {});
  return { templates: useAppSelector(selectTemplates), read };
}
