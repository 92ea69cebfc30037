/** The fan's power against airflow or speed, as plain numbers to draw. */
import { readingOn } from '../format/scales';
import { fanFactor, vfdShare } from '../math/fan';
import { ONE, Real } from '../math/real';
import { Settings } from '../settings';
import { Values } from './form';
import { AIRFLOW, HERTZ, POWER, RPM, SHEAVE } from './airMeasures';

const SAMPLES = 24;

const AXES = [
  { row: 'cfm', max: 'maxCfm', measure: AIRFLOW },
  { row: 'rpm', max: 'maxRpm', measure: RPM },
  { row: 'hz', max: 'maxHz', measure: HERTZ },
  { row: 'sheave', max: 'maxSheave', measure: SHEAVE },
] as const;

export interface Point {
  readonly x: number;
  readonly y: number;
}

export interface PowerCurve {
  readonly axis: (typeof AXES)[number];
  readonly xLabel: string;
  readonly yLabel: string;
  /** In the New air, so Now lies off it when the air changes. */
  readonly curve: readonly Point[];
  /** The most that the motor gives at each point of the curve. */
  readonly ceiling: readonly Point[] | null;
  readonly now: Point;
  readonly next: Point;
}

export function powerCurve(
  values: Values,
  { airUnits }: Settings,
): PowerCurve | null {
  const axis = AXES.find(({ row }) => values.has(`${row}2`));
  const [x, power1, power2, ratio, load, limit, hz, ratedHz] = [
    `${axis?.row}2`,
    'bhp1',
    'bhp2',
    'ratio',
    'motorLoad',
    'limit',
    'hz2',
    'ratedHz',
  ].map(id => values.get(id));
  if (!axis || !x || !power1 || !power2 || !ratio) {
    return null;
  }
  const xScale = axis.measure.scales[airUnits];
  const yScale = POWER.scales[airUnits];
  // Speeds are factors of the New speed.
  const point = (speed: Real, power: Real): Point => ({
    x: readingOn(xScale, x.times(speed)).toNumber(),
    y: readingOn(yScale, power).toNumber(),
  });
  const nowSpeed = ONE.over(ratio);
  const first = nowSpeed
    .min(1)
    .min(limit ?? 1)
    .times(0.7);
  const fastest = nowSpeed.max(1);
  // A far-off limit would squash Now and New into a corner.
  const last = fastest.max(limit?.min(fastest.times(1.4)) ?? 1).times(1.08);
  const step = last.minus(first).over(SAMPLES);
  const speeds = Array.from({ length: SAMPLES + 1 }, (_, index) =>
    first.plus(step.times(index)),
  );
  const share = (speed: Real): Real =>
    hz && ratedHz ? vfdShare(hz.times(speed), ratedHz) : ONE;
  const fullPower = load && power2.times(100).over(load).over(share(ONE));
  return {
    axis,
    xLabel: xScale.label,
    yLabel: yScale.label,
    curve: speeds.map(speed =>
      point(speed, power2.times(fanFactor(3, speed, ONE))),
    ),
    ceiling: fullPower
      ? speeds.map(speed => point(speed, fullPower.times(share(speed))))
      : null,
    now: point(nowSpeed, power1),
    next: point(ONE, power2),
  };
}
