import { tap } from '../../support/pageActions';
import type { Scene } from '../scene';

export const searchScenes: Scene[] = [
  {
    name: 'search',
    path: '/app/search',
    expectedText: 'new resumes',
  },
  {
    name: 'search-results',
    path: '/app/search',
    interact: page =>
      page.getByRole('searchbox').fill('(java OR kotlin) AND NOT python'),
    expectedText: /^\d+ results$/,
  },
  {
    name: 'search-syntax-error',
    path: '/app/search',
    async interact(page) {
      await page.getByRole('searchbox').fill('(java OR kotlin');
      await page.keyboard.press('Enter');
    },
    expectedText: 'Check your brackets.',
  },
  {
    name: 'search-filter-sheet',
    path: '/app/search',
    interact: page => tap(page, 'Filter'),
    expectedText: 'Filter by',
  },
  {
    name: 'search-add-sheet',
    path: '/app/search',
    interact: page => tap(page, 'Add'),
    expectedText: 'Add a record',
  },
  {
    name: 'follow-ups',
    path: '/app/search/follow-ups',
    expectedText: 'Ring back',
  },
  {
    name: 'mentions',
    path: '/app/search/mentions',
    expectedText: 'Mentions',
  },
  {
    name: 'interviews',
    path: '/app/search/interviews',
    expectedText: 'Tomorrow',
  },
];
