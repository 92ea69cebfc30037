/* eslint-env jest */
require('fast-check').configureGlobal({ seed: 20270106 });

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-localize', () => ({
  findBestLanguageTag: jest.fn(),
  getNumberFormatSettings: () => ({ decimalSeparator: '.' }),
}));
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-file-access', () => ({
  Dirs: { CacheDir: '/cache' },
  FileSystem: { writeFile: jest.fn() },
}));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  isErrorWithCode: () => false,
}));
