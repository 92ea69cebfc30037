/** The air's altitude and temperature, for all three Fan forms. */
import { airDensity, STANDARD_TEMPERATURE } from '../../math/air';
import { ZERO } from '../../math/real';
import { field, Rule, rule } from '../form';
import { ALTITUDE, TEMPERATURE } from '../airMeasures';
import { ALTITUDES, TEMPERATURES } from '../ranges';

export const altitude = field('altitude', ALTITUDE, {
  range: ALTITUDES,
  fallback: ZERO,
});

export const temperature = field('temp', TEMPERATURE, {
  range: TEMPERATURES,
  fallback: STANDARD_TEMPERATURE,
});

export const densityRule = (gives: string, at: string, temp: string): Rule =>
  rule(gives, [at, temp], airDensity, (_, si) =>
    si
      ? `1.2014 × (1 − 2.2557E-5 × {${at}})^5.2559 × 294.26 ÷ (273.15 + {${temp}})`
      : `0.075 × (1 − 6.8754E-6 × {${at}})^5.2559 × 529.67 ÷ (459.67 + {${temp}})`,
  );
