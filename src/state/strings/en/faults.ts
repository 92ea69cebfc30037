import type { Kind } from '../../math/dimension';
import type { Headline, Reason } from '../../math/fault';

const headlines: Record<Headline, string> = {
  error: 'Error',
  mismatch: 'Unit mismatch',
  triangle: 'Not a triangle',
  needMore: 'Need more values',
};

const kinds: Record<Kind | 'other', string> = {
  none: 'a plain number',
  length: 'a length',
  area: 'an area',
  volume: 'a volume',
  angle: 'an angle',
  flow: 'an airflow',
  pressure: 'a pressure',
  speed: 'a velocity',
  power: 'a power',
  other: 'a mix of units',
};

/** `{given}` and `{wanted}` stand for kinds, `{first}` and `{second}` for figures, and `{others}` for fields. */
const reasons: Record<Reason, string> = {
  divideByZero: "Can't divide by zero",
  negativeRoot: 'A negative number has no square root',
  beyondOne: 'A sine or cosine runs from −1 to 1',
  noTangent: 'A right angle has no tangent',
  tooLarge: 'The number is too large',
  tooSmall: 'The number is too small',
  precisionLost: 'Too many digits cancel to be sure of the answer',
  improperFraction: 'For 3-1/2, key 3 Inch 1 / 2. To divide, use ÷',
  missingUnit: 'The last number needs a unit',
  repeatedUnit: 'The same unit was keyed for two parts',
  sixtieths: 'Minutes and seconds must be under 60',
  notPositive: 'Must be above zero',
  negative: "Can't be negative",
  twoReadings: 'Two values with no operator between. Key one',
  fractionInLength: 'The fraction is unclear. For 7-15/16, key 7 Inch 15 / 16',
  fractionInNumber: 'The fraction is unclear. Type it with a point',
  overTwelve: 'Type inches per foot: 7, or 7 / 12',
  zero: "Can't be zero",
  notWhole: 'Must be a whole number',
  notBetween: 'Must be from {first} to {second}',
  notUnder: 'Must be under {first}',
  over: "Can't be over {first}",
  doesNotFit: "Doesn't fit with {others}",
  disagrees:
    'Disagrees with {others}, by which it is {first}. Clear one of them',
  oneTooMany: 'One of {others} must give way. Press Solve to pick it',
  noTriangle: 'Makes no triangle with {others}',
  wrongUnit: 'The value recalled is in another unit',
  subtractKinds: "Can't take {given} from {wanted}",
  addKinds: "Can't add {given} to {wanted}",
  mixedParts: 'The parts of one value must be of one kind',
  unknownKind: "These units don't make a length, area, volume or air quantity",
  rootKind: "Can't take this root of {given}",
  wrongKind: 'Needs {wanted}, not {given}',
  blank: 'No value yet',
};

export const faults = { headlines, kinds, reasons };
