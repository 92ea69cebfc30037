import { Fault } from './fault';
import { bitLength } from './integers';
import { Real, real } from './real';

const twoTo = (exponent: number): Real =>
  exponent < 0
    ? new Real(1n, 1n << BigInt(-exponent))
    : new Real(1n << BigInt(exponent));

/** The series for twice the inverse hyperbolic tangent, which is quick from a half to two. */
function lnNearOne(x: Real): Real {
  const z = x.minus(1).over(x.plus(1));
  return z.times(2).times(z.squared().series(k => [2n * k - 1n, 2n * k + 1n]));
}

const LN_2 = lnNearOne(real(2));

export function ln(x: Real): Real {
  if (x.sign() <= 0) {
    throw new Fault('notPositive');
  }
  const roughly = bitLength(x.top) - bitLength(x.bottom);
  const twos =
    roughly + Math.round(Math.log2(x.times(twoTo(-roughly)).toNumber()));
  return lnNearOne(x.times(twoTo(-twos))).plus(twos ? LN_2.times(twos) : 0);
}

function exp(x: Real): Real {
  const twos = Number(x.over(LN_2).round());
  return x
    .minus(twos ? LN_2.times(twos) : 0)
    .series(k => [1n, k])
    .times(twoTo(twos));
}

/** `base` must be above zero. */
export const power = (base: Real, exponent: Real): Real =>
  exp(ln(base).times(exponent));
