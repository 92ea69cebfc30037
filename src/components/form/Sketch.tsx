import { memo, ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Text } from 'react-native-svg';
import { Box, Path as Drawn } from '../../state/forms/sketch/drawing';
import { LINE_HEIGHT } from '../../state/forms/sketch/labels';
import { Sketch as SketchData } from '../../state/forms/sketch/sketches';
import { FONTS, RADIUS, themed, Tone, useTheme } from '../theme';

const LOOKS: Record<
  Drawn['style'],
  { ink: Tone; width: number; dashes?: string }
> = {
  solid: { ink: 'ink', width: 1.75 },
  filled: { ink: 'ink', width: 1.75 },
  dots: { ink: 'ink', width: 5 },
  centre: { ink: 'outline', width: 1, dashes: '7 3 1.5 3' },
  dashed: { ink: 'outline', width: 1, dashes: '4 3' },
  thin: { ink: 'outline', width: 0.75 },
  seam: { ink: 'amber', width: 3 },
  measure: { ink: 'muted', width: 1 },
  guide: { ink: 'line', width: 1 },
};

function outline({ points, style }: Drawn): string {
  const places = points.map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`);
  return style === 'dots'
    ? places.map(place => `M${place}h0.01`).join('')
    : `M${places.join('L')}${style === 'filled' ? 'Z' : ''}`;
}

/** Lines of one look are drawn as one, since each element costs more than its length does. Fills go under them, and what is lit goes over. */
function joined(paths: readonly Drawn[]): (Drawn & { d: string })[] {
  const byLook = new Map<string | number, Drawn & { d: string }>();
  paths.forEach((path, index) => {
    const look =
      path.style === 'filled' ? index : `${path.style} ${path.strong}`;
    byLook.set(look, {
      ...path,
      d: (byLook.get(look)?.d ?? '') + outline(path),
    });
  });
  const layerOf = ({ strong, style }: Drawn): number =>
    style === 'filled' ? 0 : strong ? 2 : 1;
  return [...byLook.values()].sort((a, b) => layerOf(a) - layerOf(b));
}

const behind = ({ left, top, width, height }: Box): string =>
  `M${left} ${top}h${width}v${height}h${-width}Z`;

export const Sketch = memo(
  ({ sketch }: { readonly sketch: SketchData }): ReactElement => {
    const theme = useTheme();
    const { width, height, paths, labels, description } = sketch;
    return (
      <View
        testID="sketch"
        accessible
        role="img"
        aria-label={description}
        style={useStyles().card}
      >
        <Svg width={width} height={height}>
          {joined(paths).map((path, index) => {
            const look = LOOKS[path.style];
            return (
              <Path
                key={index}
                d={path.d}
                fill={
                  path.style === 'filled'
                    ? theme[path.strong ? 'blueWash' : 'ground']
                    : 'none'
                }
                stroke={theme[path.strong ? 'blue' : look.ink]}
                strokeWidth={look.width + (path.strong ? 1.25 : 0)}
                strokeDasharray={look.dashes}
                strokeLinecap="round"
                strokeLinejoin="round"
              />
            );
          })}
          <Path
            d={labels.map(behind).join('')}
            fill={theme.surface}
            opacity={0.85}
          />
          {labels.flatMap((label, index) =>
            label.lines.map((line, row) => (
              <Text
                key={`${index} ${row}`}
                x={label.left + label.width / 2}
                y={label.top + label.size * (row * LINE_HEIGHT + 0.95)}
                textAnchor="middle"
                fontFamily={FONTS.bold}
                fontSize={label.size}
                fill={label.strong ? theme.blue : theme.ink}
              >
                {line}
              </Text>
            )),
          )}
        </Svg>
      </View>
    );
  },
);

const useStyles = themed(theme => ({
  card: { borderRadius: RADIUS, backgroundColor: theme.surface },
}));
