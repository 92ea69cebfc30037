/** Help's topics and worked examples. A test runs each example through the engine. */
import { DIGITS, Key } from '../calculator/keys';
import { FormId } from '../panels/form';
import { Script } from '../panels/script';
import { each } from '../strings/types';

export interface KeyTopic {
  readonly covers: readonly Key[];
  readonly keys: string;
  readonly shows: string;
}

export interface FormTopic {
  readonly inputs: Script;
  readonly results: Readonly<Record<string, string>>;
}

const topic = (covers: Key[], keys: string, shows: string): KeyTopic => ({
  covers,
  keys,
  shows,
});

export const KEY_TOPICS = each<KeyTopic>()({
  lengths: topic(
    ['ft', 'in'],
    '5 ft 3 in 1 / 2 + 2 ft 9 in 3 / 4 =',
    '8 FT 1-1/4 IN',
  ),
  fractions: topic(['/'], '3 in 1 / 2 + 5 / 8 =', '4-1/8 IN'),
  metric: topic(['m', 'cm', 'mm'], '1 m 50 cm + 300 mm =', '1.8 M'),
  convert: topic(['conv'], '10 ft conv m', '3.048 M'),
  digits: topic([...DIGITS, '.'], '12.5 * 4 =', '50'),
  arithmetic: topic(['+', '-', '*', 'div'], '2 ft * 18 in =', '3 SQ FT'),
  equals: topic(['='], '10 ft div 7 = * 7 =', '10 FT'),
  parentheses: topic(['(', ')'], '( 3 + 4 ) * 2 =', '14'),
  sign: topic(['neg'], '5 ft 3 in neg =', '-5 FT 3 IN'),
  powers: topic(['sq', 'cube'], '12 in sq =', '144 SQ IN'),
  roots: topic(['sqrt', 'cbrt'], '144 ft ft sqrt =', '12 FT'),
  trig: topic(['sin', 'cos', 'tan'], '10 in div 30 sin =', '20 IN'),
  inverseTrig: topic(
    ['asin', 'acos', 'atan'],
    '( 6 in div 1 ft ) atan =',
    '26.5651°',
  ),
  degrees: topic(['dms'], '30 dms 15 dms 30 conv dms', '30.2583°'),
  pi: topic(['pi'], '10 in * pi =', '31-7/16 IN'),
  arcConstant: topic(['arck'], '10 in * 90 * arck =', '15-11/16 IN'),
  exponent: topic(['ee'], '1.5 ee 7 neg =', '1.5E-7'),
  memory: topic(['store', 'recall'], '16 in store 3 * recall =', '48 IN'),
  backspace: topic(['back'], '123 back', '12'),
  clear: topic(['clear'], '5 + 3 clear 4 =', '4'),
  shift: topic(['fn'], '30 fn 7', '0.5'),
  help: topic(['help'], '12 help + 3', '123'),
});

export const FORM_TOPICS: Record<FormId, FormTopic> = {
  fanLaws: {
    inputs: {
      cfm1: '2000',
      rpm1: '1000',
      sp1: '0.5',
      bhp1: '1',
      rpm2: '1200',
      motorHp: '2',
    },
    results: {
      cfm2: '2400 CFM',
      sp2: '0.72 IN WC',
      bhp2: '1.728 BHP',
      motorLoad: '86.4%',
      maxRpm: '1259.9 RPM',
    },
  },
  velocity: {
    inputs: { vp: '0.25', width: '24', height: '12' },
    results: { velocity: '2002.5 FPM', area: '2 SQ FT', cfm: '4005 CFM' },
  },
  traverse: {
    inputs: {
      width: '24',
      height: '12',
      designCfm: '4200',
      readings: ['0.16', '0.25', '0.36'],
    },
    results: {
      velocity: '2002.5 FPM',
      cfm: '4005 CFM',
      percentOfDesign: '95.4%',
    },
  },
  polar: {
    inputs: { x: '3', y: '4' },
    results: { radius: '5 IN', angle: '53.1301°' },
  },
  segment: {
    inputs: { chord: '24', rise: '4' },
    results: { radius: '20 IN', angle: '73.7398°', arc: '25-3/4 IN' },
  },
  ratios: {
    inputs: { angle: '30' },
    results: { sin: '0.5', cos: '0.866', tan: '0.5774' },
  },
  rightTriangle: {
    inputs: { run: '4 ft', rise: '3 ft' },
    results: { diagonal: '5 FT', angle: '36.8699°' },
  },
  triangle: {
    inputs: { a: '8', b: '5', angleC: '60' },
    results: { c: '7 IN', area: '17.3205 SQ IN' },
  },
  offset: {
    inputs: { offset: '12', angle: '30', radius: '18', width: '12' },
    results: {
      travel: '24 IN',
      straight: '14-3/8 IN',
      heelWrapper: '12-9/16 IN',
      throatWrapper: '6-5/16 IN',
    },
  },
  ogee: {
    inputs: { length: '24', offset: '12', width: '10' },
    results: {
      radius: '15 IN',
      wrapper: '27-13/16 IN',
      heelRadius: '20 IN',
      throatRadius: '10 IN',
    },
  },
  box: {
    inputs: { length: '10 ft', width: '12 ft', height: '8 ft' },
    results: { area: '120 SQ FT', volume: '960 CU FT' },
  },
  circle: {
    inputs: { diameter: '10' },
    results: { circumference: '31-7/16 IN', area: '78.5398 SQ IN' },
  },
  column: {
    inputs: { diameter: '2 ft', height: '5 ft' },
    results: { area: '37.6991 SQ FT', volume: '15.708 CU FT' },
  },
  cone: {
    inputs: { diameter: '6', height: '4' },
    results: {
      slant: '5 IN',
      lateralArea: '47.1239 SQ IN',
      volume: '37.6991 CU IN',
    },
  },
  rafter: {
    inputs: { pitch: '5', run: '12 ft' },
    results: { common: '13 FT', plumb: '22.6199°', hip: '17 FT 8-5/16 IN' },
  },
  stair: {
    inputs: { rise: '108', maxRiser: '7 in 3 / 4', tread: '10' },
    results: { risers: '14', riser: '7-23/32 IN', treads: '13', run: '130 IN' },
  },
  slope: {
    inputs: { run: '30 ft', slope: '1 / 4' },
    results: { drop: '7-1/2 IN', percent: '2.0833%' },
  },
  squareUp: {
    inputs: { length: '12 ft', width: '9 ft' },
    results: { diagonal: '15 FT' },
  },
};

export type KeyTopicId = keyof typeof KEY_TOPICS;
export type TopicId = KeyTopicId | FormId;

export const KEY_TOPIC_IDS = Object.keys(KEY_TOPICS) as KeyTopicId[];

export const isKeyTopic = (id: TopicId): id is KeyTopicId => id in KEY_TOPICS;

export const topicOfKey = (key: Key): KeyTopicId | undefined =>
  KEY_TOPIC_IDS.find(id => KEY_TOPICS[id].covers.includes(key));
