import './mockAndroidPlatform';
import { describeAllScreens } from './describeAllScreens';

describeAllScreens();
