import { createLazyScreen } from '../../navigation/createLazyScreen';
import type { ScreenTable } from '../../navigation/screenTable';

export type FeedParams = {
  Feeds: undefined;
  CareersLook: undefined;
  BoardFeed: { board: string };
  Advert: { id: string };
};

export const feedScreens: ScreenTable<FeedParams> = {
  Feeds: {
    component: createLazyScreen(() => import('./FeedsScreen')),
    path: 'feeds',
    managersOnly: true,
  },
  CareersLook: {
    component: createLazyScreen(() => import('./CareersLookScreen')),
    path: 'careers-page',
    form: true,
    managersOnly: true,
  },
  BoardFeed: {
    component: createLazyScreen(() => import('./BoardFeedScreen')),
    path: 'feeds/:board',
    managersOnly: true,
  },
  Advert: {
    component: createLazyScreen(() => import('./AdvertScreen')),
    path: 'advert/:id',
    form: true,
  },
};
