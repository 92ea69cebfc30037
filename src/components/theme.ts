import { createContext, use } from 'react';
import {
  Platform,
  StyleSheet,
  TextStyle,
  useWindowDimensions,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const LIGHT = {
  ground: '#F2F4F6',
  surface: '#FFFFFF',
  key: '#DFE3EA',
  line: '#CDD3DC',
  outline: '#848D9B',
  ink: '#14181F',
  muted: '#525B69',
  blue: '#0B57B8',
  onBlue: '#FFFFFF',
  blueWash: '#DEEBFC',
  amber: '#7A4100',
  amberWash: '#FFE6BD',
  red: '#B3261E',
  redWash: '#FCE9E7',
  scrim: '#14181F99',
};

export type Theme = typeof LIGHT;
export type Tone = keyof Theme;

export const DARK: Theme = {
  ground: '#101318',
  surface: '#20252D',
  key: '#313945',
  line: '#363E4A',
  outline: '#6B7584',
  ink: '#F1F4F8',
  muted: '#A9B3C1',
  blue: '#8AB8FF',
  onBlue: '#0A1A33',
  blueWash: '#17294A',
  amber: '#FFCB7D',
  amberWash: '#45351A',
  red: '#FFB4AB',
  redWash: '#401B19',
  scrim: '#000000B3',
};

/** The smallest side of anything that can be tapped, in dp. */
export const TOUCH = 48;
/** Fills its parent. A browser then lays out no more than this box when its text changes. */
export const SEALED = {
  position: 'absolute',
  inset: 0,
  ...Platform.select<object>({ web: { contain: 'size layout' } }),
} as const;
/** For a view that there are many of. A browser would otherwise stack, paint and hit-test each by itself. */
export const FLAT = {
  ...Platform.select<object>({ web: { position: 'static', zIndex: 'auto' } }),
};
export const RADIUS = 10;
export const GUTTER = 10;
export const MAX_WIDTH = 480;

const family = (name: string): string =>
  Platform.OS === 'web' ? `${name}, system-ui, sans-serif` : name;

export const FONTS = {
  regular: family('Inter-Regular'),
  bold: family('Inter-SemiBold'),
};

export const ThemeContext = createContext(LIGHT);
export const useTheme = (): Theme => use(ThemeContext);

export const usePageWidth = (): number =>
  Math.min(useWindowDimensions().width, MAX_WIDTH);

export function usePageHeight(): number {
  const { top, bottom } = useSafeAreaInsets();
  return useWindowDimensions().height - top - bottom;
}

/** Makes a hook that gives these styles in the current theme. */
export function themed<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles,
): () => Styles {
  const built = new Map<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const styles = built.get(theme) ?? StyleSheet.create(build(theme));
    built.set(theme, styles);
    return styles;
  };
}

const declarations = new Map<string, TextStyle>();

/** For a style that is worked out, and has few values. One written in place costs more each time that it is drawn. */
export function declared(style: TextStyle): TextStyle {
  const key = JSON.stringify(style);
  const known = declarations.get(key) ?? StyleSheet.create({ style }).style;
  declarations.set(key, known);
  return known;
}
