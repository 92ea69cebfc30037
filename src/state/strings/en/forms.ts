import type { PanelId } from '../../panels/panels';
import type { FormId } from '../../panels/form';
import { each, listed, NoteWords } from '../types';

const panels: Record<PanelId, string> = {
  fan: 'Fan',
  offset: 'Offset',
  sheetMetal: 'Sheet Metal',
  trig: 'Trig',
  areaVolume: 'Area/Volume',
  rafterStair: 'Rafter/Stair',
  slopeDrain: 'Slope/Drain',
};

const formWords: Record<FormId, readonly [name: string, needs: string]> = {
  fanLaws: ['Fan laws', 'Type Now and New in any one row.'],
  velocity: [
    'Velocity',
    'Type a velocity pressure or a velocity, or an airflow and a duct size.',
  ],
  traverse: ['Traverse', 'Type the readings, with Next between them.'],
  polar: ['Polar', 'Type any two.'],
  segment: ['Arc', 'Type any two. Arc length goes with radius or angle.'],
  ratios: ['Ratios', 'Type any one.'],
  rightTriangle: ['Right triangle', 'Type any two.'],
  triangle: [
    'Any triangle',
    'Type three sides, two sides and the angle between, or a side and two angles.',
  ],
  offset: [
    'Two elbows',
    'Type offset and angle. Add radius and width for the wrappers.',
  ],
  ogee: ['Ogee', 'Type length and offset. Add width for heel and throat.'],
  box: ['Box', 'Type length and width. Add height for the volume.'],
  circle: ['Circle', 'Type any one.'],
  column: ['Column', 'Type diameter or radius, and height.'],
  cone: ['Cone', 'Type diameter or radius, and height.'],
  rafter: ['Rafter', 'Type two of pitch, rise, and run or span.'],
  stair: ['Stair', 'Type total rise, tallest riser and tread.'],
  slope: ['Slope', 'Type two of run, drop, and slope, grade or angle.'],
  squareUp: ['Square-up', 'Type any two.'],
};

const notes = each<NoteWords>()({
  motorOverloaded: text => {
    const sheave = text('maxSheave');
    const limit = listed(text, 'maxRpm', 'maxCfm', 'maxHz');
    return [
      `Motor overloaded: ${text('motorLoad')}`,
      (limit
        ? `Its limit is ${limit}.`
        : 'Slow the fan, or fit a larger motor.') +
        (sheave ? ` Largest sheave: ${sheave}.` : ''),
    ];
  },
  overAmps: text => [
    'Motor is over its nameplate amps now',
    `It draws ${text('amps1')} of ${text('ratedAmps')}. Read the amps again at the new speed.`,
  ],
  ampsOnVfd: () => [
    "New amps can't be predicted on a VFD",
    'Read them again at the new speed.',
  ],
  coldStart: () => [
    'Overloads on a cold start',
    'Only hot air keeps the load under 100%. Air at 70 °F (21 °C) would not.',
  ],
  overSpeed: text => [
    "Over the fan's rated speed",
    `${text('rpm2')} is more than ${text('ratedRpm')}. The wheel can fail.`,
  ],
  noFrequency: text => [
    'No VFD frequency typed',
    `This load holds from ${text('ratedHz')} up. Below that the motor gives less.`,
  ],
  reverseFlow: () => [
    'Reverse flow',
    'A negative reading counts as zero. Check the probe, or move to straighter duct.',
  ],
  unevenTraverse: text => [
    'Uneven traverse',
    `${text('goodReadings')} of the readings are good, and more than 75% must be. Check the highest one for a slip, or move to straighter duct.`,
  ],
  offDesign: text => [
    `Airflow is ${text('percentOfDesign')} of design`,
    `That is outside ±${text('tolerance')} of ${text('designCfm')}.`,
  ],
  elbowsOverlap: () => [
    'The elbows overlap',
    'They need more room than the travel gives. Use a smaller angle or radius.',
  ],
  noTangent: () => ['No tangent', 'A right angle has none.'],
});

export const forms = {
  panels,
  forms: formWords,
  notes,
  choices: {
    drive: 'Drive',
    shape: 'Duct shape',
    reading: 'Kind of reading',
    roof: 'Hip',
  },
  options: {
    sheave: 'Belt and sheave',
    vfd: 'VFD',
    rectangle: 'Rectangle',
    round: 'Round',
    oval: 'Flat oval',
    vp: 'Pressures',
    velocity: 'Velocities',
    regular: 'Regular hip',
    irregular: 'Irregular hip',
  },
  folds: {
    motor: 'Motor limit',
    drive: 'Sheave and VFD',
    air: 'Air',
    tolerance: 'Tolerance',
  },
  panel: {
    now: 'Now',
    next: 'New',
    blank: 'blank',
    solved: 'solved',
    estimated: 'Estimated from amps',
    standardAir: 'Standard',
    reading: (number: number) => `Reading ${number}`,
    newReading: 'Add',
    carry: 'Use in Fan laws',
    sameFan:
      "The fan laws hold for the same fan on an unchanged system. The wheel has a limit of its own: check the fan's rated speed.",
    clearForm: 'Clear form',
    send: 'Send to calculator',
    typeOver: 'Type over it',

    airUnits: (si: boolean): string =>
      si ? 'SI units. Switch to IP' : 'IP units. Switch to SI',
    motorLimit: 'Motor limit',
    chart: (now: string, next: string, limit: string) =>
      `Chart of fan power. Now: ${now}. New: ${next}.` +
      (limit && ` Motor limit: ${limit}.`),
  },
};
