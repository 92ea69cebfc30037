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

/** `{given}` and `{wanted}` stand for kinds. */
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
  overTwelve: 'Type the inches alone: 7, for 7 in 12',
  notPositive: 'Must be above zero',
  negative: "Can't be negative",
  notAcute: 'Must be under 90°',
  pastRightAngle: "Can't be over 90°",
  fullCircle: 'Must be under 360°',
  altitudeRange: 'Must be from −1,500 to 20,000 ft (−457 to 6,096 m)',
  temperatureRange: 'Must be from −60 to 1,000 °F (−51 to 537 °C)',
  chordTooLong: "Can't be longer than the diameter",
  riseTooHigh: 'Must be less than the diameter',
  radiusTooShort: "Can't be shorter than x or y",
  negativeThroat:
    "The radius can't be under half the duct's width, or there is no throat",
  offsetTooLarge: "Can't be more than the length",
  doesNotFit: "Doesn't fit with the other values",
  addKinds: "Can't add {given} to {wanted}",
  mixedParts: 'The parts of one value must be of one kind',
  unknownKind: "These units don't make a length, area, volume or air quantity",
  rootKind: "Can't take this root of {given}",
  wrongKind: 'Needs {wanted}, not {given}',
  sidesTooShort: 'Each side must be shorter than the other two together',
  diagonalTooShort: 'Must be the longest side',
  anglesTooWide: 'The angles must leave room for a third within 180°',
  blank: 'No value yet',
};

export const faults = { headlines, kinds, reasons };
