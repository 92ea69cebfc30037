/** Angles are in degrees, so that a whole turn comes off exactly. */
import { Fault } from './fault';
import { ONE, PI, Real, real } from './real';

/** The arc of one degree on a radius of one. */
export const ARC_K = PI.over(180);

const complement = (angle: Real): Real => real(90).minus(angle);

export function sin(angle: Real): Real {
  const turns = new Real(angle.over(360).round());
  const withinHalfTurn = angle.minus(turns.times(360));
  return withinHalfTurn.through(degrees => {
    const x = degrees.times(ARC_K);
    return x.times(x.squared().series(k => [-1n, 2n * k * (2n * k + 1n)]));
  }, 1 / 57);
}

export const cos = (angle: Real): Real => sin(complement(angle));

export function tan(angle: Real): Real {
  const cosine = cos(angle);
  if (cosine.sign() === 0) {
    throw new Fault('noTangent');
  }
  return sin(angle).over(cosine);
}

/** Euler's series, which gains a bit a term for slopes up to one. */
export function atan(slope: Real): Real {
  if (slope.abs().exceeds(1)) {
    return real(90 * slope.sign()).minus(atan(ONE.over(slope)));
  }
  return slope.through(x => {
    const first = x.over(x.squared().plus(1));
    const sum = first.times(x).series(k => [2n * k, 2n * k + 1n]);
    return first.times(sum).over(ARC_K);
  }, 58);
}

export function asin(sine: Real): Real {
  if (sine.abs().exceeds(1)) {
    throw new Fault('beyondOne');
  }
  const cosine = ONE.minus(sine.squared()).sqrt();
  // The smaller over the larger, which can't overflow.
  return sine.abs().exceeds(cosine)
    ? real(90 * sine.sign()).minus(atan(cosine.over(sine)))
    : atan(sine.over(cosine));
}

export const acos = (cosine: Real): Real => complement(asin(cosine));
