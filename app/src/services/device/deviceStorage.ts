import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { DeviceStorage } from '../../redux/sliceStorage';

/**
 * SQLite on phones, IndexedDB in browsers. In browsers a write resolves once
 * its transaction has committed, but a removal does not wait for that: a key
 * removed just as the tab closes may still be there next time.
 */
export const deviceStorage: DeviceStorage = createAsyncStorage('deskhand');
