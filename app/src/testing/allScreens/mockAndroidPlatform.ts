import { Platform } from 'react-native';

const constants = { ...Platform.constants, Model: 'Pixel 9' };

// Jest's preset resolves `Platform` for iOS. Import this file before any module that reads it.
jest.replaceProperty(Platform, 'OS', 'android');
jest.spyOn(Platform, 'Version', 'get').mockReturnValue(36);
jest.spyOn(Platform, 'constants', 'get').mockReturnValue(constants);
jest
  .spyOn(Platform, 'select')
  .mockImplementation(
    options => options.android ?? options.native ?? options.default,
  );
