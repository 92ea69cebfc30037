import { PixelRatio } from 'react-native';

/** How much larger the user wants text. */
export const textScale = (): number => PixelRatio.getFontScale();

/** The font size to ask for, for text that follows the user's wish. A phone scales it itself. */
export const scalable = (size: number): number => size;
