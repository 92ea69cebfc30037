/** The belt drive: its length and number, the distance between the shafts, and the turns of an adjustable sheave. */
import { KnownValues, Note, Situation } from '../../../forms/define/form';
import {
  Check,
  estimate,
  gives,
  must,
  onlyIf,
  roundedTo,
  Rule,
} from '../../../forms/define/rule';
import { Real, real } from '../../../math/real';
import { METRES } from '../../../math/units';
import { changesFan, Id } from './fields';

export const speedEstimate = ({ typed }: Situation<Id>): Rule<Id> | false =>
  !typed('rpm1') &&
  estimate(gives('rpm1', '{motorRpm} × {sheave1} ÷ {fanSheave1}'));

/** About all that an adjustable sheave opens. */
const MOST_TURNS = real(5);

const nearestInch = (length: Real): Real =>
  new Real(length.over(METRES.in).round()).times(METRES.in);

export function beltRules({
  choices,
}: Situation<Id>): (Rule<Id> | Check<Id, 'sheavesTouch'>)[] {
  const [motor, fan] = changesFan(choices)
    ? (['sheave1', 'fanSheave2'] as const)
    : (['sheave2', 'fanSheave1'] as const);
  const stages = [
    { n: 1, D: 'fanSheave1', d: 'sheave1' },
    { n: 2, D: fan, d: motor },
  ] as const;
  const apart = `({${fan}} − {${motor}})²` as const;
  const centres = [
    ['centers2', '{belt2} + {DATUM}'],
    ['centersOldBelt', '{beltLength1}'],
  ] as const;
  return [
    ...stages.flatMap(({ n, D, d }) => [
      must(`{centers} > ({${D}} + {${d}}) ÷ 2`, 'centers', 'sheavesTouch'),
      gives(
        `beltLength${n}`,
        `2 × {centers} + π × ({${D}} + {${d}}) ÷ 2 + ({${D}} − {${d}})² ÷ (4 × {centers})`,
      ),
      onlyIf(
        `{beltLength${n}} − {DATUM} < {LONGEST_BELT}`,
        roundedTo(nearestInch, gives(`belt${n}`, `{beltLength${n}} − {DATUM}`)),
      ),
    ]),
    // The length's formula, solved for the distance. No belt can be so short that the sheaves touch.
    {
      ...gives('wrap', `π × ({${fan}} + {${motor}}) ÷ 2`),
      needs: [fan, motor, 'centers'],
    },
    gives(
      'shortestBelt',
      `{${fan}} + {${motor}} + {wrap} + ${apart} ÷ (2 × ({${fan}} + {${motor}}))`,
    ),
    ...centres.map(([id, length]) =>
      onlyIf(
        `${length} > {shortestBelt}`,
        gives(
          id,
          `(${length} − {wrap} + √((${length} − {wrap})² − 2 × ${apart})) ÷ 4`,
        ),
      ),
    ),
    onlyIf(
      '{sheave2} ≥ {sheave1}',
      gives('turns', '({sheave2} − {sheave1}) ÷ {perTurn}'),
    ),
    {
      ...gives('turns', '({sheave1} − {sheave2}) ÷ {perTurn}'),
      wordsOf: 'turnsOpen',
    },
  ];
}

export const beltNotes = ({
  values,
}: KnownValues<Id>): (
  | Note<Id, 'oldBeltTooShort' | 'noBeltNumber' | 'beyondAdjustment'>
  | false
  | undefined
)[] => [
  values.turns?.exceeds(MOST_TURNS) && {
    id: 'beyondAdjustment',
    tone: 'amber',
    passes: ['turns', MOST_TURNS],
  },
  values.beltLength2 &&
    !values.centersOldBelt && { id: 'oldBeltTooShort', tone: 'amber' },
  values.DATUM &&
    values.beltLength1 &&
    !(values.beltLength2 ? values.belt2 : values.belt1) && {
      id: 'noBeltNumber',
      tone: 'amber',
    },
];
