import { memo, ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Polygon, Polyline, Text } from 'react-native-svg';
import { Point } from '../../state/forms/define/shapes';
import { AnswerTexts } from '../../state/forms/present/answers';
import { labelOf } from '../../state/forms/present/names';
import { chart as chartOf } from '../../state/panels/fan/fanLaws/chart';
import { useStrings } from '../../state/stores/data';
import { spoken } from '../../state/strings/spoken';
import {
  FONTS,
  GUTTER,
  RADIUS,
  themed,
  usePageWidth,
  useTheme,
} from '../theme';
import { Words } from '../Words';

const HEIGHT = 176;
const PLOT = { left: 42, right: 12, top: 22, bottom: HEIGHT - 24 };

/** Round values between the two ends, three to six of them. */
function ticks(low: number, high: number): number[] {
  const rough = (high - low) / 5;
  const power = 10 ** Math.floor(Math.log10(rough));
  const step = power * ([1, 2, 5].find(size => size * power >= rough) ?? 10);
  const first = Math.ceil(low / step);
  return Array.from(
    { length: Math.floor(high / step) - first + 1 },
    (_, index) => Number(((first + index) * step).toPrecision(6)),
  );
}

export const Chart = memo(
  ({
    answers: { solution, textOf },
  }: {
    readonly answers: AnswerTexts;
  }): ReactElement | null => {
    const styles = useStyles();
    const theme = useTheme();
    const strings = useStrings();
    const width = usePageWidth() - 2 * GUTTER;
    const { form } = solution;
    const chart = chartOf(solution.known, solution.context.settings);
    if (!chart) {
      return null;
    }
    const { curve, ceiling, now, next, figures } = chart;
    const right = width - PLOT.right;
    const xs = curve.map(([value]) => value);
    const [low, high] = [Math.min(...xs), Math.max(...xs)];
    const most =
      1.15 *
      Math.max(
        ...[now, ...curve, ...(ceiling ?? [])].map(([, value]) => value),
      );
    const x = (value: number): number =>
      PLOT.left + ((value - low) / (high - low)) * (right - PLOT.left);
    const y = (value: number): number =>
      PLOT.bottom - (value / most) * (PLOT.bottom - PLOT.top);
    const path = (points: readonly Point[]): string =>
      points.map(([across, up]) => `${x(across)},${y(up)}`).join(' ');
    const small = {
      fontFamily: FONTS.regular,
      fontSize: 11,
      fill: theme.muted,
    };
    const strong = { fontFamily: FONTS.bold, fontSize: 12 };
    const newColour = chart.isOver ? theme.red : theme.blue;
    const listed = (ids: readonly string[]): string =>
      ids.flatMap(id => textOf(id) ?? []).join(', ');
    const limit = listed(figures.limit);
    const description = [
      labelOf(form, 'chart', strings),
      `${labelOf(form, 'now', strings)}: ${listed(figures.now)}`,
      `${labelOf(form, 'new', strings)}: ${listed(figures.next)}`,
      ...(limit ? [`${labelOf(form, 'limit', strings)}: ${limit}`] : []),
    ].join('. ');
    return (
      <>
        <View
          testID="chart"
          accessible
          role="img"
          aria-label={spoken(description, strings)}
          style={styles.card}
        >
          <Svg width={width} height={HEIGHT}>
            {ceiling && (
              <>
                <Polygon
                  points={`${PLOT.left},${PLOT.top} ${path(ceiling)} ${right},${PLOT.top}`}
                  fill={theme.redWash}
                />
                <Polyline
                  points={path(ceiling)}
                  fill="none"
                  stroke={theme.red}
                  strokeWidth={1.5}
                  strokeDasharray="5 4"
                />
                <Text {...strong} x={PLOT.left} y={15} fill={theme.red}>
                  {`${labelOf(form, 'limit', strings)} ${limit}`}
                </Text>
              </>
            )}
            <Polyline
              points={`${PLOT.left},${PLOT.top} ${PLOT.left},${PLOT.bottom} ${right},${PLOT.bottom}`}
              fill="none"
              stroke={theme.outline}
            />
            <Text {...small} x={PLOT.left - 6} y={15} textAnchor="end">
              {chart.yLabel}
            </Text>
            {ticks(0, most).map(value => (
              <Text
                key={value}
                {...small}
                x={PLOT.left - 6}
                y={y(value) + 4}
                textAnchor="end"
              >
                {value}
              </Text>
            ))}
            <Text {...small} x={right} y={PLOT.bottom - 5} textAnchor="end">
              {chart.xLabel}
            </Text>
            {ticks(low, high).flatMap(value => [
              <Line
                key={`mark${value}`}
                x1={x(value)}
                x2={x(value)}
                y1={PLOT.bottom}
                y2={PLOT.bottom + 4}
                stroke={theme.outline}
              />,
              <Text
                key={value}
                {...small}
                x={Math.min(x(value), width - 22)}
                y={PLOT.bottom + 17}
                textAnchor="middle"
              >
                {value}
              </Text>,
            ])}
            <Polyline
              points={path(curve)}
              fill="none"
              stroke={theme.blue}
              strokeWidth={2.5}
            />
            <Circle
              cx={x(now[0])}
              cy={y(now[1])}
              r={6}
              fill={theme.surface}
              stroke={theme.ink}
              strokeWidth={2}
            />
            <Text
              {...strong}
              x={x(now[0])}
              y={Math.min(y(now[1]) + 21, PLOT.bottom - 3)}
              textAnchor="middle"
              fill={theme.ink}
            >
              {labelOf(form, 'now', strings)}
            </Text>
            <Circle cx={x(next[0])} cy={y(next[1])} r={5} fill={newColour} />
            <Text
              {...strong}
              x={x(next[0]) - 2}
              y={y(next[1]) - 10}
              textAnchor="end"
              fill={newColour}
            >
              {labelOf(form, 'new', strings)}
            </Text>
          </Svg>
        </View>
        <Words size={13} tone="muted">
          {labelOf(form, 'caution', strings)}
        </Words>
      </>
    );
  },
);

const useStyles = themed(theme => ({
  card: { borderRadius: RADIUS, backgroundColor: theme.surface },
}));
