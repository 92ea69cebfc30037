import { AccessibilityInfo } from 'react-native';

export const announce = (words: string): void =>
  AccessibilityInfo.announceForAccessibility(words);

/** Only a browser has a page language. A phone's screen reader follows the phone. */
export const setPageLanguage = (_language: string): void => {};
