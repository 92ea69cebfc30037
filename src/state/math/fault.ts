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
  twoReadings: 'error',
  missingUnit: 'error',
  repeatedUnit: 'error',
  sixtieths: 'error',
  fractionInLength: 'error',
  fractionInNumber: 'error',
  overTwelve: 'error',
  notPositive: 'error',
  negative: 'error',
  zero: 'error',
  notWhole: 'error',
  notBetween: 'error',
  notUnder: 'error',
  over: 'error',
  doesNotFit: 'error',
  disagrees: 'error',
  oneTooMany: 'error',
  addKinds: 'mismatch',
  subtractKinds: 'mismatch',
  mixedParts: 'mismatch',
  unknownKind: 'mismatch',
  rootKind: 'mismatch',
  wrongKind: 'mismatch',
  wrongUnit: 'mismatch',
  noTriangle: 'triangle',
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
