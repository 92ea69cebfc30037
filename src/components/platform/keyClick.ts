import { TurboModule, TurboModuleRegistry } from 'react-native';

const sounds = TurboModuleRegistry.get<
  TurboModule & { playTouchSound: () => void }
>('SoundManager');

/** Android's own click, which needs no permission. A Pressable would play it only for a tap that lifts in place, alone. */
export const playKeyClick = (): void => sounds?.playTouchSound();
