import { choice, is } from '../../../forms/define/choice';
import {
  ANY,
  FieldSpec,
  input,
  NOT_NEGATIVE,
  result,
} from '../../../forms/define/field';
import { defineForm, fields, fold, pills } from '../../../forms/define/form';
import { Measure } from '../../../forms/define/measure';
import { gives, must } from '../../../forms/define/rule';
import { FAHRENHEIT_DEGREE } from '../../../math/units';
import { SHARE, STATIC, TEMPERATURE, WHOLE_AIRFLOW } from '../../airMeasures';
import { AIR_FIELDS } from '../air';
import { unitShapes } from './drawing';
import { words } from './words';

const coil = choice('coil', ['drawThrough', 'furnace']);
const isFurnace = is(coil, 'furnace');

const SUCTION: Measure = { ...STATIC, sign: -1 };
/** Only differences count here, so the working needs no absolute scale. */
const DEGREES: Measure = { ...TEMPERATURE, inWorking: undefined };

/** Closer than this, a thermometer's error swamps the share. */
const LEAST_SPREAD = FAHRENHEIT_DEGREE.times(10);

const hole = (measure: Measure, when?: FieldSpec['when']): FieldSpec =>
  input(measure, { measured: true, range: ANY, when });
const temperature = input(DEGREES, {
  measured: true,
  range: AIR_FIELDS.temp.range,
});

export const unit = defineForm({
  id: 'unit',
  words,
  fields: {
    inlet: hole(SUCTION),
    afterFilter: hole(SUCTION, is(coil, 'drawThrough')),
    fanInlet: hole(SUCTION),
    fanOutlet: hole(STATIC),
    afterCoil: hole(STATIC, isFurnace),
    ratedStatic: input(STATIC, { optional: true }),
    returnTemp: temperature,
    mixedTemp: temperature,
    outsideTemp: temperature,
    cfm: input(WHOLE_AIRFLOW, { measured: true, optional: true }),
    designOutside: input(WHOLE_AIRFLOW, {
      optional: true,
      range: NOT_NEGATIVE,
    }),
    external: result(STATIC),
    outsideCfm: result(WHOLE_AIRFLOW),
    outsideShare: result(SHARE),
    targetTemp: result(DEGREES),
    fanStatic: result(STATIC),
    filterDrop: result(STATIC),
    coilDrop: result(STATIC),
  },
  layout: [
    pills(coil),
    fields(
      'inlet',
      'afterFilter',
      'fanInlet',
      'fanOutlet',
      'afterCoil',
      'ratedStatic',
    ),
    fold(
      'outside',
      fields('returnTemp', 'mixedTemp', 'outsideTemp', 'designOutside', 'cfm'),
    ),
  ],
  rules: ({ choices }) => {
    const [external, filtered, intoCoil, outOfCoil] = isFurnace(choices)
      ? (['fanInlet', 'fanInlet', 'fanOutlet', 'afterCoil'] as const)
      : (['inlet', 'afterFilter', 'afterFilter', 'fanInlet'] as const);
    return [
      must(`{inlet} ≥ {${filtered}}`, filtered, 'risesAcrossFilter'),
      must(`{${intoCoil}} ≥ {${outOfCoil}}`, outOfCoil, 'risesAcrossCoil'),
      must('{inlet} ≥ {fanInlet}', 'fanInlet', 'risesTowardFan'),
      must('{fanOutlet} > {fanInlet}', 'fanOutlet', 'fallsAcrossFan'),
      must(
        '({outsideTemp} − {returnTemp})² > 0',
        'outsideTemp',
        'sameTemperatures',
      ),
      must(
        '({mixedTemp} − {returnTemp}) × ({outsideTemp} − {mixedTemp}) ≥ 0',
        'mixedTemp',
        'notAMix',
      ),
      must('{designOutside} ≤ {cfm}', 'designOutside', 'overAirflow'),
      gives('external', `{fanOutlet} − {${external}}`),
      gives('fanStatic', '{fanOutlet} − {fanInlet}'),
      gives('filterDrop', `{inlet} − {${filtered}}`),
      gives('coilDrop', `{${intoCoil}} − {${outOfCoil}}`),
      gives(
        'outsideShare',
        '({mixedTemp} − {returnTemp}) ÷ ({outsideTemp} − {returnTemp})',
      ),
      gives('outsideCfm', '{outsideShare} × {cfm}'),
      gives(
        'targetTemp',
        '{returnTemp} + {designOutside} ÷ {cfm} × ({outsideTemp} − {returnTemp})',
      ),
    ];
  },
  notes: ({ values: { external, ratedStatic, outsideTemp, returnTemp } }) => [
    ratedStatic &&
      external?.exceeds(ratedStatic) && {
        id: 'highStatic',
        tone: 'amber',
        passes: ['external', ratedStatic],
      },
    returnTemp &&
      outsideTemp?.minus(returnTemp).abs().exceeds(LEAST_SPREAD) === false && {
        id: 'closeTemperatures',
        tone: 'amber',
      },
  ],
  goal: ['external'],
  otherGoals: [
    ['fanStatic'],
    ['filterDrop'],
    ['coilDrop'],
    ['outsideShare'],
    ['targetTemp'],
  ],
  lead: ['external', 'fanStatic', 'outsideCfm', 'outsideShare', 'targetTemp'],
  sketch: (values, { choices }) =>
    (['inlet', 'afterFilter', 'fanInlet', 'fanOutlet'] as const).some(
      id => id in values,
    )
      ? unitShapes(isFurnace(choices))
      : undefined,
  example: {
    inputs: {
      inlet: '0.25',
      afterFilter: '0.45',
      fanInlet: '0.95',
      fanOutlet: '0.6',
      cfm: '2000',
      returnTemp: '75',
      mixedTemp: '79',
      outsideTemp: '95',
    },
    results: {
      external: '0.85 IN WC',
      filterDrop: '0.2 IN WC',
      outsideCfm: '400 CFM',
    },
  },
});

export type UnitId = keyof typeof words.en.fields;
