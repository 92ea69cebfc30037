/** The fan's power against its airflow or speed, as plain numbers to draw. */
import { readingOn } from '../../../format/scales';
import { KnownValues } from '../../../forms/define/form';
import { Point } from '../../../forms/define/shapes';
import { Settings } from '../../../settings';
import { AIRFLOW, HERTZ, POWER, RPM, SHEAVE } from '../../airMeasures';
import { Id } from './fields';

export interface Chart {
  readonly xLabel: string;
  readonly yLabel: string;
  readonly curve: readonly Point[];
  /** The most that is allowed at each point of the curve. */
  readonly ceiling: readonly Point[] | null;
  readonly now: Point;
  readonly next: Point;
  readonly isOver: boolean;
  /** The values at each point, for its words. */
  readonly figures: Readonly<Record<'now' | 'next' | 'limit', readonly Id[]>>;
}

const SAMPLES = 24;

const AXES = [
  { row: 'cfm', max: 'maxCfm', measure: AIRFLOW },
  { row: 'rpm', max: 'maxRpm', measure: RPM },
  { row: 'hz', max: 'maxHz', measure: HERTZ },
  { row: 'sheave', max: 'maxSheave', measure: SHEAVE },
] as const;

/** The curve is in the New air, so Now lies off it when the air changes. */
export function chart(
  { values }: KnownValues<Id>,
  { airUnits }: Settings,
): Chart | undefined {
  const axis = AXES.find(({ row }) => values[`${row}2`]);
  const at = axis && values[`${axis.row}2`];
  const { bhp1, bhp2, ratio } = values;
  if (!at || !bhp1 || !bhp2 || !ratio) {
    return undefined;
  }
  const [xScale, yScale] = [
    axis.measure.scales[airUnits],
    POWER.scales[airUnits],
  ];
  const [x, power] = [
    readingOn(xScale, at).toNumber(),
    readingOn(yScale, bhp2).toNumber(),
  ];
  const [load, limit, hz, ratedHz] = (
    ['ofLimit', 'limit', 'hz2', 'ratedHz'] as const
  ).map(id => values[id]?.toNumber());

  // Speeds are factors of the New speed. A far-off limit would squash Now and New into a corner.
  const nowSpeed = 1 / ratio.toNumber();
  const fastest = Math.max(nowSpeed, 1);
  const first = 0.7 * Math.min(nowSpeed, 1, limit ?? 1);
  const last = 1.08 * Math.max(fastest, Math.min(limit ?? 1, 1.4 * fastest));
  const speeds = Array.from(
    { length: SAMPLES + 1 },
    (_, index) => first + ((last - first) * index) / SAMPLES,
  );
  const share = (speed: number): number =>
    hz && ratedHz ? Math.min(1, (hz * speed) / ratedHz) : 1;
  const curve = speeds.map((speed): Point => [x * speed, power * speed ** 3]);
  const ceiling = load
    ? speeds.map((speed): Point => [
        x * speed,
        ((power / load) * share(speed)) / share(1),
      ])
    : null;
  const isDrawable = [...curve, ...(ceiling ?? [])]
    .flat()
    .every(figure => figure > 1e-100 && figure < 1e100);
  return isDrawable
    ? {
        xLabel: xScale.label,
        yLabel: yScale.label,
        curve,
        ceiling,
        now: [x * nowSpeed, readingOn(yScale, bhp1).toNumber()],
        next: [x, power],
        isOver: values.motorLoad?.exceeds(1) ?? false,
        figures: {
          now: [`${axis.row}1`, 'bhp1'],
          next: [`${axis.row}2`, 'bhp2'],
          limit: [axis.max],
        },
      }
    : undefined;
}
