/** Design, before and after, from measured values only. */
import { formatNumber } from '../../../format/number';
import { readingOn } from '../../../format/scales';
import { Field } from '../../../forms/define/field';
import { Form } from '../../../forms/define/form';
import { variantOf } from '../../../forms/define/layout';
import { scaleNow } from '../../../forms/define/measure';
import { valueIn } from '../../../forms/input';
import { answersOf } from '../../../forms/present/answers';
import {
  failureMessage,
  noteMessage,
  ownWarnings,
} from '../../../forms/present/messages';
import {
  itemName,
  labelOf,
  nameOf,
  wordsOf,
} from '../../../forms/present/names';
import { EMPTY_SHEET, isFilled, Sheet, typedIn } from '../../../forms/sheet';
import { Failure } from '../../../forms/solve/failure';
import { outcomeOf, solutionOf } from '../../../forms/solve/solve';
import { Real } from '../../../math/real';
import { Settings } from '../../../settings';
import type { Strings } from '../../../strings/types';
import { fanLaws } from '../fanLaws/form';
import { SHARE } from '../measures';
import { traverse } from '../traverse/form';
import { asMeasured } from './job';
import { JOB_WORDS } from './words';

export type Sheets = Readonly<Record<string, Sheet | undefined>>;

/** A figure apart from its unit. One with no unit may be a word. */
export interface Fact {
  readonly name: string;
  readonly unit: string;
  readonly figure: string;
}

export interface Row {
  readonly name: string;
  readonly unit: string;
  /** Design, before and after. */
  readonly figures: readonly string[];
}

export interface Round {
  readonly title: string;
  /** The duct, the method and the air. */
  readonly facts: readonly Fact[];
  /** With a blank figure for a point that was passed over. */
  readonly readings: readonly Fact[];
  /** How many readings each hole has, if they are in a grid. */
  readonly perHole: number | undefined;
  readonly warnings: readonly string[];
}

export interface Report {
  readonly heads: readonly string[];
  readonly rows: readonly Row[];
  readonly nameplate: readonly Fact[];
  readonly rounds: readonly Round[];
}

const MEASURED = [
  'rpm1',
  'sp1',
  'bhp1',
  'amps1',
  'volts',
  'sheave1',
  'fanSheave1',
  'hz1',
];
const NAMEPLATE = [
  'motorHp',
  'ratedAmps',
  'ratedVolts',
  'ratedHz',
  'motorRpm',
  'ratedRpm',
  'centers',
];
const TRAVERSED = [
  'width',
  'height',
  'diameter',
  'area',
  'holeCount',
  'depthCount',
  'altitude',
  'temp',
  'barometer',
  'ductStatic',
  'humidity',
  'density',
  'pitot',
  'velocity',
  'scfm',
];

/** By more than a rounding. */
const differ = (one: Real, other: Real): boolean =>
  other.minus(one).abs().exceeds(one.times(0.01));

function typedValues(form: Form, sheet: Sheet): Map<string, Real> {
  const variant = variantOf(form, sheet.choices);
  return new Map(
    typedIn(variant, sheet).flatMap(({ id, input }) => {
      const value = valueIn(input, (variant.fields.get(id) as Field).measure);
      return value instanceof Real ? [[id, value] as const] : [];
    }),
  );
}

function figureOf(
  { measure }: Pick<Field, 'measure'>,
  value: Real | undefined,
  settings: Settings,
): Omit<Fact, 'name'> {
  const on = scaleNow(measure, settings);
  return {
    unit: on.label,
    figure: value ? formatNumber(readingOn(on, value), on.decimals) : '',
  };
}

function factOf(
  form: Form,
  id: string,
  value: Real | undefined,
  settings: Settings,
  strings: Strings,
): Fact {
  const field = form.fields.find(other => other.id === id) as Field;
  return {
    name: wordsOf(form, id, strings)[0],
    ...figureOf(field, value, settings),
  };
}

function warningsOf(
  form: Form,
  sheet: Sheet,
  settings: Settings,
  strings: Strings,
): string[] {
  const outcome = outcomeOf(form, sheet, settings);
  if (outcome instanceof Failure) {
    return outcome.fault.reason === 'blank'
      ? []
      : [failureMessage(form, sheet, outcome, settings, strings).advice];
  }
  const { textOf } = answersOf(outcome);
  return ownWarnings(outcome).map(note => {
    const { headline, advice } = noteMessage(form, note, textOf, strings);
    const load = note.meter
      ? `. ${nameOf(form, note.meter, strings)} ${textOf(note.meter)}`
      : '';
    return `${headline}${load}. ${advice}`;
  });
}

function roundOf(
  sheets: Sheets,
  title: string,
  settings: Settings,
  strings: Strings,
): Round & { values: Map<string, Real> } {
  const [measured = EMPTY_SHEET, laws = EMPTY_SHEET] = [
    sheets[traverse.id],
    sheets[fanLaws.id],
  ];
  const solution = solutionOf(traverse, measured, settings);
  const { choices, list } = variantOf(traverse, measured.choices);
  const values = typedValues(fanLaws, laws);
  const [traversed, typed] = [solution?.values.get('cfm'), values.get('cfm1')];
  const design =
    typedValues(traverse, measured).get('designCfm') ?? values.get('designCfm');
  for (const [id, value] of Object.entries({
    cfm1: traversed,
    area: solution?.values.get('area'),
    designCfm: design,
  })) {
    if (value) {
      values.set(id, value);
    }
  }
  const known = solution?.values ?? typedValues(traverse, measured);
  const isAssumed = (id: string): boolean =>
    known.has('density') &&
    solution?.solved.typed('density') === true &&
    !solution.solved.typed(id) &&
    /altitude|temp|ductStatic|humidity/.test(id);
  const chosen = (id: string, option = choices[id] ?? ''): Fact => ({
    name: labelOf(traverse, id, strings),
    unit: '',
    figure: labelOf(traverse, option, strings),
  });
  const readings = measured.items.map((held, index): Fact => {
    const value =
      list && isFilled(held) ? valueIn(held.input, list.measure) : undefined;
    return {
      name: itemName(traverse, index, strings),
      ...figureOf(
        list as Field,
        value instanceof Real ? value : undefined,
        settings,
      ),
    };
  });
  const facts = [
    chosen('shape'),
    chosen('method', choices.shape === 'oval' ? 'list' : undefined),
    ...TRAVERSED.filter(id => known.has(id) && !isAssumed(id)).map(id =>
      factOf(traverse, id, known.get(id), settings, strings),
    ),
  ];
  return {
    title,
    values,
    facts: readings.length > 0 ? facts : [],
    readings,
    perHole: solution?.lists.get('depths')?.length,
    warnings: [
      ...(traversed && typed && differ(traversed, typed)
        ? [JOB_WORDS[strings.language].airflowsDiffer]
        : []),
      ...warningsOf(traverse, measured, settings, strings),
      ...warningsOf(fanLaws, asMeasured(laws), settings, strings),
    ],
  };
}

/** Until the fan is measured again, what stands is Before. */
export function reportOf(
  current: Sheets,
  before: Sheets | null,
  settings: Settings,
  strings: Strings,
): Report {
  const words = JOB_WORDS[strings.language];
  const rounds = (before ? [before, current] : [current]).map((sheets, index) =>
    roundOf(
      sheets,
      index === 0 ? words.before : words.after,
      settings,
      strings,
    ),
  );
  const latest = (id: string): Real | undefined =>
    rounds
      .map(({ values }) => values.get(id))
      .filter(Boolean)
      .pop();
  const design = latest('designCfm');
  const row = (id: string, designed?: Real): Row => {
    const fact = (value?: Real): Fact =>
      factOf(fanLaws, id, value, settings, strings);
    return {
      ...fact(),
      figures: [designed, ...rounds.map(({ values }) => values.get(id))].map(
        value => fact(value).figure,
      ),
    };
  };
  const share = (cfm?: Real): string =>
    figureOf(
      { measure: SHARE },
      design?.sign() ? cfm?.over(design) : undefined,
      settings,
    ).figure;
  const rows = [
    row('cfm1', design),
    {
      name: words.ofDesign,
      unit: '%',
      figures: ['', ...rounds.map(({ values }) => share(values.get('cfm1')))],
    },
    ...MEASURED.map(id => row(id)),
  ];
  const [first, second] = rounds.map(({ values }) => values.get('area'));
  const standing = rounds.flatMap(({ warnings }) => warnings);
  const closing = [
    ...(first && second && differ(first, second) ? [words.ductsDiffer] : []),
    ...warningsOf(
      fanLaws,
      current[fanLaws.id] ?? EMPTY_SHEET,
      settings,
      strings,
    )
      .filter(warning => !standing.includes(warning))
      .map(warning => `${words.asPlanned} ${warning}`),
  ];
  return {
    heads: [words.design, ...rounds.map(({ title }) => title)],
    rows: rows.filter(({ figures }) => figures.some(Boolean)),
    nameplate: NAMEPLATE.filter(latest).map(id =>
      factOf(fanLaws, id, latest(id), settings, strings),
    ),
    rounds: rounds.map((round, index) =>
      index === rounds.length - 1
        ? { ...round, warnings: [...round.warnings, ...closing] }
        : round,
    ),
  };
}
