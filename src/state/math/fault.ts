import type { Kind } from './dimension';

const HEADLINES = {
  divideByZero: 'error',
  negativeRoot: 'error',
  beyondOne: 'error',
  noTangent: 'error',
  tooLarge: 'error',
  tooSmall: 'error',
  precisionLost: 'error',
  improperFraction: 'error',
  missingUnit: 'error',
  repeatedUnit: 'error',
  sixtieths: 'error',
  overTwelve: 'error',
  notPositive: 'error',
  negative: 'error',
  notAcute: 'error',
  pastRightAngle: 'error',
  fullCircle: 'error',
  altitudeRange: 'error',
  temperatureRange: 'error',
  chordTooLong: 'error',
  riseTooHigh: 'error',
  radiusTooShort: 'error',
  negativeThroat: 'error',
  offsetTooLarge: 'error',
  doesNotFit: 'error',
  addKinds: 'mismatch',
  mixedParts: 'mismatch',
  unknownKind: 'mismatch',
  rootKind: 'mismatch',
  wrongKind: 'mismatch',
  sidesTooShort: 'triangle',
  diagonalTooShort: 'triangle',
  anglesTooWide: 'triangle',
  blank: 'needMore',
} as const;

export type Reason = keyof typeof HEADLINES;
export type Headline = (typeof HEADLINES)[Reason];

/** Why there is no answer. The math throws it, and `attempt` makes it a value. */
export class Fault {
  constructor(
    readonly reason: Reason,
    readonly given: Kind | null = null,
    readonly wanted: Kind | null = null,
  ) {}

  get headline(): Headline {
    return HEADLINES[this.reason];
  }
}

export function attempt<In, Out>(
  work: (input: In) => Out,
  input: In,
): Out | Fault {
  try {
    return work(input);
  } catch (thrown) {
    if (thrown instanceof Fault) {
      return thrown;
    }
    throw thrown;
  }
}
