/** The sheave or frequency that Measure again asks about. */
import { fieldIn, variantOf } from '../../../forms/define/layout';
import { recalledInput } from '../../../forms/edit/typing';
import { hasValue, Input, inputText } from '../../../forms/input';
import { editorIn, Job } from '../../../forms/job/job';
import { answersOf } from '../../../forms/present/answers';
import { inputAt } from '../../../forms/sheet';
import { solutionOf } from '../../../forms/solve/solve';
import { Settings } from '../../../settings';
import { changesFan, onEcm, onVfd } from '../fanLaws/fields';
import { fanLaws } from '../fanLaws/form';

const BELT_DRIVE = ['sheave1', 'sheave2', 'fanSheave1', 'fanSheave2'];

export interface DriveSetting {
  /** The Now field of the sheave or frequency that is changed. */
  readonly id: string;
  /** What it was to be set to, and what it was. */
  readonly options: readonly {
    readonly is: 'planned' | 'unchanged';
    readonly input: Input;
    readonly text: string;
  }[];
}

/** Null for an ECM, whose setting is not predicted, and for a drive that the job knows nothing of. */
export function driveSettingOf(
  job: Job,
  settings: Settings,
): DriveSetting | null {
  const { sheet } = editorIn(job, fanLaws);
  const variant = variantOf(fanLaws, sheet.choices);
  const { choices } = variant;
  if (
    onEcm(choices) ||
    !(onVfd(choices) || BELT_DRIVE.some(id => sheet.values[id]))
  ) {
    return null;
  }
  const row = onVfd(choices)
    ? 'hz'
    : changesFan(choices)
      ? 'fanSheave'
      : 'sheave';
  const { measure } = fieldIn(variant, `${row}1`);
  const solution = solutionOf(fanLaws, sheet, settings);
  const worked = solution && answersOf(solution).results.get(`${row}2`);
  const inputs = [
    [
      'planned',
      worked
        ? recalledInput(worked.quantity, { measure, settings })
        : inputAt(sheet, { id: `${row}2` }),
    ],
    ['unchanged', inputAt(sheet, { id: `${row}1` })],
  ] as const;
  const options = inputs.flatMap(([is, input]) =>
    input && hasValue(input)
      ? { is, input, text: inputText(input, measure, settings) }
      : [],
  );
  const [planned, unchanged] = options;
  return {
    id: `${row}1`,
    options: options.slice(planned?.text === unchanged?.text ? 1 : 0),
  };
}
