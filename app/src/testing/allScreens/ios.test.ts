import { describeAllScreens } from './describeAllScreens';

describeAllScreens();
