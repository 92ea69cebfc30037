/** What is wrong with a round, in sentences that stand on their own. */
import { formatOn } from '../../../format/scales';
import { filledIn } from '../../../forms/define/rule';
import { readAnswers, textPast } from '../../../forms/present/answers';
import {
  failureMessage,
  noteMessage,
  ownWarnings,
} from '../../../forms/present/messages';
import { Failure } from '../../../forms/solve/failure';
import { ONE, Real } from '../../../math/real';
import { Settings } from '../../../settings';
import type { Strings } from '../../../strings/types';
import { SHARE } from '../../airMeasures';
import { isMeasured } from '../job/rounds';
import { outletTag } from '../outlets/walk';
import { isWithin, limitFor, USUAL_TOLERANCE } from '../tolerance';
import { Reading, Round, shareOfDesign } from './round';
import { REPORT_WORDS } from './words';

export interface Finding {
  readonly tone: 'red' | 'amber';
  readonly text: string;
}

/** The report says these in its own words, or they are advice about a change. */
const SAID_OTHERWISE = [
  'motorOverloaded',
  'overloadedNow',
  'inServiceFactor',
  'motorNotChecked',
  'ampsNotChecked',
  'powerNotChecked',
  'noBeltNumber',
  'offDesign',
  'inProportion',
  'outOfProportion',
];

/** With more outlets off than this, the table says which. */
const MOST_NAMED = 8;

/** By more than a rounding. */
const differ = (one?: Real, other?: Real): boolean =>
  Boolean(one && other?.minus(one).abs().exceeds(one.times(0.01)));

const percent = (share: Real): string => formatOn(SHARE.scales.ip, share);

const toleranceIn = ({ traverse, outlets }: Round): Real =>
  traverse.typed('tolerance') ?? outlets.typed('tolerance') ?? USUAL_TOLERANCE;

/** A share, with as many decimals as show which side of its limit it is on. */
export const shareBy = (limit: Real, share: Real, settings: Settings): string =>
  textPast(limit, share, SHARE, { settings, unit: null });

export const ofDesign = (
  round: Round,
  share: Real,
  settings: Settings,
): string => shareBy(limitFor(share, toleranceIn(round)), share, settings);

function ownFindings(
  { form, sheet, outcome }: Reading,
  settings: Settings,
  strings: Strings,
): Finding[] {
  if (outcome instanceof Failure) {
    const { advice } = failureMessage(form, sheet, outcome, settings, strings);
    const lacksDesign =
      outcome.place.id === 'designs' && isMeasured(sheet, form);
    return outcome.fault.reason === 'blank' && !lacksDesign
      ? []
      : [
          {
            tone: 'red',
            text: `${form.words[strings.language].name}. ${advice}`,
          },
        ];
  }
  const notes = ownWarnings(outcome).filter(
    ({ id }) => !SAID_OTHERWISE.includes(id),
  );
  if (notes.length === 0) {
    return [];
  }
  const { textOf } = readAnswers(outcome);
  return notes.map(note => {
    const { headline, advice } = noteMessage(form, note, textOf, strings);
    return { tone: note.tone, text: `${headline}. ${advice}`.trim() };
  });
}

interface Verdict {
  /** What is right, or simply so. */
  readonly facts: readonly string[];
  readonly findings: readonly Finding[];
}

export function verdictOn(
  round: Round,
  design: Real | undefined,
  first: Round,
  settings: Settings,
  strings: Strings,
): Verdict {
  const words = REPORT_WORDS[strings.language];
  const { laws, traverse, outlets, unit } = round;
  const tolerance = toleranceIn(round);
  const facts: string[] = [];
  const findings: Finding[] = [];
  const find = (tone: Finding['tone'], text: string): unknown =>
    findings.push({ tone, text });

  const load = laws.known('loadNow');
  if (load) {
    const allowed = laws.typed('serviceFactor') ?? ONE;
    const figure = shareBy(
      load.exceeds(allowed) ? allowed : ONE,
      load,
      settings,
    );
    if (load.exceeds(allowed)) {
      find('red', words.overloaded(figure));
    } else if (load.exceeds(1)) {
      find('amber', words.inServiceFactor(figure));
    } else {
      facts.push(words.motorAt(figure));
    }
  } else if (first.laws.known('loadNow')) {
    find('amber', words.motorNotReadAgain);
  }

  const share = shareOfDesign(round, design);
  if (share && isWithin(share, tolerance)) {
    facts.unshift(words.airflowAt(ofDesign(round, share, settings)));
  } else if (share) {
    find(
      'red',
      words.offDesign(ofDesign(round, share, settings), percent(tolerance)),
    );
  }

  const shares = outlets.solution?.columns.get('percents') ?? [];
  const off = shares.flatMap((one, row) =>
    one && !isWithin(one, tolerance) ? outletTag(outlets.sheet, row) : [],
  );
  const count = filledIn(shares).length;
  if (off.length > 0) {
    const named = off.length > MOST_NAMED ? '' : off.join(', ');
    find(
      'amber',
      words.outletsOff(off.length, count, percent(tolerance), named),
    );
  } else if (outlets.known('total')) {
    facts.push(words.outletsWithin(count, percent(tolerance)));
  }

  findings.push(
    ...[laws, traverse, outlets, unit].flatMap(one =>
      ownFindings(one, settings, strings),
    ),
  );
  if (
    laws.sheet.values.cfm1?.from !== outlets.form.id &&
    differ(traverse.known('cfm'), laws.typed('cfm1'))
  ) {
    find('amber', words.airflowsDiffer);
  }
  if (differ(first.traverse.known('area'), traverse.known('area'))) {
    find('amber', words.ductsDiffer);
  }
  return {
    facts,
    findings: findings.sort(
      (a, b) => Number(a.tone === 'amber') - Number(b.tone === 'amber'),
    ),
  };
}

/** A finding's first sentence, without its full stop, and the rest. */
export function sentencesOf(text: string): {
  headline: string;
  advice: string;
} {
  const [first = '', ...rest] = text.split('. ');
  return { headline: first.replace(/\.$/, ''), advice: rest.join('. ') };
}
