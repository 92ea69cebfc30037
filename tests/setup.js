/* eslint-env jest */
require('fast-check').configureGlobal({ seed: 20270106 });

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-localize', () => ({ findBestLanguageTag: jest.fn() }));
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
