/* global jest */

// Only native modules are replaced; everything of our own runs for real.

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

jest.mock('react-native-device-info', () =>
  require('react-native-device-info/jest/react-native-device-info-mock'),
);

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);

jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock.js'),
);

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock.js'),
);

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('react-native-keychain', () => {
  const entries = new Map();
  return {
    ACCESSIBLE: {},
    STORAGE_TYPE: {},
    setGenericPassword: jest.fn(
      async (username, password, { service } = {}) => {
        entries.set(service, { username, password, service });
        return { service };
      },
    ),
    getGenericPassword: jest.fn(
      async ({ service } = {}) => entries.get(service) ?? false,
    ),
    resetGenericPassword: jest.fn(async ({ service } = {}) =>
      entries.delete(service),
    ),
  };
});

jest.mock('react-native-blob-util', () => ({
  config: jest.fn().mockReturnThis(),
  fetch: jest.fn(),
  wrap: jest.fn(path => path),
  fs: {
    dirs: { CacheDir: '/cache', DocumentDir: '/documents' },
    exists: jest.fn(async () => false),
    mkdir: jest.fn(async () => {}),
    unlink: jest.fn(async () => {}),
    writeFile: jest.fn(async () => {}),
  },
  android: { actionViewIntent: jest.fn(async () => {}) },
  ios: { openDocument: jest.fn(async () => {}) },
}));

jest.mock('react-native-share', () => ({
  open: jest.fn(async () => ({ success: true })),
}));
