import {
  angleOf,
  degreesIn,
  expectKind,
  multiply,
  quantity,
  Quantity,
  root,
} from '../math/quantity';
import { Real } from '../math/real';
import { acos, asin, atan, cos, sin, tan } from '../math/trig';
import { Settings } from '../settings';
import { FunctionKey } from './keys';

type AngleMode = Settings['angleMode'];
type Action = (q: Quantity, mode: AngleMode) => Quantity;

const ofAngle =
  (ratio: (degrees: Real) => Real): Action =>
  (q, mode) => ({
    ...quantity(ratio(degreesIn(expectKind(q, 'angle'), mode)).checked()),
    unit: q.unit,
  });

const toAngle =
  (inverse: (ratio: Real) => Real): Action =>
  (q, mode) => ({
    ...angleOf(inverse(expectKind(q, 'none').value).checked(), mode),
    unit: q.unit,
  });

export const ACTIONS: Record<FunctionKey, Action> = {
  sq: q => multiply(q, q),
  cube: q => multiply(multiply(q, q), q),
  sqrt: q => root(q, 2),
  cbrt: q => root(q, 3),
  sin: ofAngle(sin),
  cos: ofAngle(cos),
  tan: ofAngle(tan),
  asin: toAngle(asin),
  acos: toAngle(acos),
  atan: toAngle(atan),
};
