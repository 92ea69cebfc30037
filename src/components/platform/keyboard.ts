import type { Key } from '../../state/calculator/keys';

export type KeyboardKey = Key | ',';

/** Hands on a computer keyboard's keys, and gives the way to stop. Phones have only the keypad. */
export const listenToKeyboard =
  (_onKey: (key: KeyboardKey) => void, _tabKey?: Key): (() => void) =>
  () => {};
