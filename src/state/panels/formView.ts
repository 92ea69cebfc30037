/** All that the screen needs in order to draw a form. */
import { Settings } from '../settings';
import { Editor, failureOf, Focus, focusOf, solutionOf } from './editor';
import { Block, Choices, Field, Form } from './form';
import { choicesOf, inputsOf } from './layout';
import { unitLabel } from './measures';
import { inputText, Presentation } from './present';
import { inputAt, Place, READINGS, samePlace } from './sheet';
import { Failure, Solution } from './solve';

export interface Cell {
  readonly text: string;
  /** The value that a blank stands for, or else the unit of a bare number. */
  readonly placeholder: string;
  readonly solved: boolean;
  readonly focus: 'none' | 'typing' | 'selected';
  readonly invalid: boolean;
}

export interface FormView {
  readonly editor: Editor;
  readonly settings: Settings;
  readonly choices: Choices;
  readonly focus: Focus | null;
  readonly failure: Failure | null;
  readonly solution: Solution | null;
  readonly shown: Presentation | null;
}

export function formView(
  form: Form,
  editor: Editor,
  settings: Settings,
  shown: Presentation | null,
): FormView {
  return {
    editor,
    settings,
    shown,
    choices: choicesOf(form, editor.sheet.choices),
    focus: focusOf(form, editor),
    failure: failureOf(editor),
    solution: solutionOf(editor),
  };
}

function cellAt(
  { editor, settings, focus, failure }: FormView,
  { measure }: Field,
  place: Place,
): Omit<Cell, 'placeholder'> {
  const input = inputAt(editor.sheet, place);
  const focused = samePlace(focus?.place, place);
  const typing = focused && !editor.selected;
  return {
    text: input ? inputText(input, measure, settings, typing) : '',
    solved: false,
    focus: typing ? 'typing' : focused ? 'selected' : 'none',
    invalid: samePlace(failure?.place, place),
  };
}

export function cellOf(view: FormView, field: Field): Cell {
  const { id, measure, fallback } = field;
  const { settings, shown } = view;
  const cell = cellAt(view, field, { id });
  const result = cell.focus === 'none' && shown?.results.get(id);
  return {
    ...cell,
    ...(result && { text: result.text, solved: true }),
    placeholder: fallback
      ? measure.text(fallback, { settings, unit: null })
      : unitLabel(measure, settings),
  };
}

/** The list's heading carries the unit. */
export function readingCell(
  view: FormView,
  field: Field,
  index: number,
): Omit<Cell, 'placeholder'> {
  const cell = cellAt(view, field, { id: field.id, index });
  const unit = unitLabel(field.measure, view.settings);
  return { ...cell, text: cell.text.replace(` ${unit}`, '') };
}

/** Whether a part with these inputs draws the same in both views, so that a key redraws only its own row. */
export function looksTheSame(
  fields: readonly Field[],
  a: FormView,
  b: FormView,
): boolean {
  const [before, after] = [a.editor.sheet, b.editor.sheet];
  return (
    a.settings === b.settings &&
    a.solution === b.solution &&
    a.failure === b.failure &&
    a.editor.openFolds === b.editor.openFolds &&
    before.choices === after.choices &&
    Boolean(a.focus) === Boolean(b.focus) &&
    fields.every(
      ({ id }) =>
        id !== a.focus?.place.id &&
        id !== b.focus?.place.id &&
        (id === READINGS
          ? before.readings === after.readings
          : before.typed[id] === after.typed[id]),
    )
  );
}

/** The values in a fold, typed or solved. */
export const foldSummary = (view: FormView, blocks: readonly Block[]): string =>
  inputsOf(blocks, view.choices)
    .flatMap(field => cellOf(view, field).text || [])
    .join(' · ');
