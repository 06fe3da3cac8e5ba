import type { ScreenTable } from '../../navigation/screenTable';
import AdvertScreen from './AdvertScreen';
import BoardFeedScreen from './BoardFeedScreen';
import CareersLookScreen from './CareersLookScreen';
import FeedsScreen from './FeedsScreen';

export type FeedParams = {
  Feeds: undefined;
  CareersLook: undefined;
  BoardFeed: { board: string };
  Advert: { id: string };
};

export const feedScreens: ScreenTable<FeedParams> = {
  Feeds: { component: FeedsScreen, path: 'feeds', managersOnly: true },
  CareersLook: {
    component: CareersLookScreen,
    path: 'careers-page',
    form: true,
    managersOnly: true,
  },
  BoardFeed: {
    component: BoardFeedScreen,
    path: 'feeds/:board',
    managersOnly: true,
  },
  Advert: { component: AdvertScreen, path: 'advert/:id', form: true },
};
