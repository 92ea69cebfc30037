/** The stations that a round end is divided at. */
import { answerChoice, Choices } from '../../forms/define/choice';
import { always, constant, FieldSpec } from '../../forms/define/field';
import { NUMBER } from '../../forms/define/measure';
import { computes } from '../../forms/define/rule';
import { Real, real, ZERO } from '../../math/real';
import { cos } from '../../math/trig';
import { evenMarks } from '../marks';

export const divisions = answerChoice('divisions', ['12', '16', '24']);

export const divisionsIn = (choices: Choices): number =>
  Number(choices[divisions.id]);

export const DIVISIONS: FieldSpec = {
  ...constant(NUMBER, 0),
  varies: choices => ({ fallback: always(divisionsIn(choices)) }),
};

/** Half way round, both ends included: the other half of a symmetric pattern mirrors it. */
export const halfWay = (whole: Real, count: Real): Real[] =>
  evenMarks(ZERO, whole.over(count), count.over(2).plus(1));

/** The angle of each station from the first. */
export const TURNS = computes('turns', ['DIVISIONS'], count =>
  halfWay(real(360), count),
);

const cosines = new Map<number, Real>();

/** Of a station's angle. A pattern asks for the same few many times. */
export function cosineAt(station: number, count: number): Real {
  const degrees = (360 * station) / count;
  const cosine = cosines.get(degrees) ?? cos(real(degrees));
  cosines.set(degrees, cosine);
  return cosine;
}

/** Every station from 0, with the quarter points first, since those are the numbers to keep where a drawing is crowded. */
export function byImportance(count: number): number[] {
  const rank = (station: number): number =>
    [count / 2, count / 4, 2].filter(every => station % every !== 0).length;
  return Array.from({ length: count + 1 }, (_, station) => station).sort(
    (a, b) => rank(a) - rank(b),
  );
}

const LABELS = { 12: '12', 16: '16', 24: '24' };

export const DIVISION_LABELS = {
  en: { ...LABELS, divisions: 'Divisions', seam: 'Seam' },
  es: { ...LABELS, divisions: 'Divisiones', seam: 'Unión' },
};
