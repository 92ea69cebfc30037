/** All that the screen needs in order to draw a form. */
import { Settings } from '../../settings';
import { Field } from '../define/field';
import { Block, Form } from '../define/form';
import { changedIn, idsIn, Variant, variantOf } from '../define/layout';
import { scaleNow } from '../define/measure';
import { Editor, Focus, focusOf, shownOutcome } from '../edit/editor';
import { inputText } from '../input';
import { inputAt, Place } from '../sheet';
import { Failure } from '../solve/failure';
import { Answers, answersOf } from './answers';

export interface Cell {
  readonly text: string;
  /** The value that a blank stands for, or else the unit of a bare number. */
  readonly placeholder: string;
  readonly solved: boolean;
  readonly estimated: boolean;
  readonly focus: 'none' | 'typing' | 'selected';
  readonly mark: 'invalid' | 'odd' | 'weak' | null;
}

export interface FormView {
  readonly form: Form;
  readonly editor: Editor;
  readonly settings: Settings;
  readonly variant: Variant;
  readonly focus: Focus | null;
  /** The keypad is away, and the answers lead. */
  readonly answered: boolean;
  readonly failure: Failure | null;
  readonly answers: Answers | null;
}

function build(form: Form, editor: Editor, settings: Settings): FormView {
  const outcome = shownOutcome(form, editor, settings);
  const focus = focusOf(form, editor, settings);
  const failed = outcome instanceof Failure;
  return {
    form,
    editor,
    settings,
    variant: variantOf(form, editor.sheet.choices),
    focus: typeof focus === 'string' ? null : focus,
    answered: focus === 'away',
    failure: failed ? outcome : null,
    answers: outcome && !failed ? answersOf(outcome) : null,
  };
}

const views = new WeakMap<Editor, FormView>();

/** Several parts of a screen ask for it on each key. */
export function viewOf(
  form: Form,
  editor: Editor,
  settings: Settings,
): FormView {
  const known = views.get(editor);
  const view =
    known?.form === form && known.settings === settings
      ? known
      : build(form, editor, settings);
  views.set(editor, view);
  return view;
}

const isAt = (place: Place | undefined, id: string): boolean =>
  place?.id === id;

export function cellOf(
  { editor, settings, focus, failure, answers }: FormView,
  field: Field,
): Cell {
  const { id, measure, fallback } = field;
  const input = inputAt(editor.sheet, { id });
  const focused = isAt(focus?.place, id);
  const typing = focused && !editor.selected;
  const result = focused ? undefined : answers?.results.get(id);
  const assumed = fallback?.(settings);
  return {
    text:
      result?.text ??
      (input ? inputText(input, measure, settings, typing) : ''),
    placeholder: assumed
      ? measure.text(assumed, { settings, unit: null })
      : scaleNow(measure, settings).label,
    solved: result !== undefined,
    estimated: result?.estimated ?? false,
    focus: typing ? 'typing' : focused ? 'selected' : 'none',
    mark: isAt(failure?.place, id) ? 'invalid' : null,
  };
}

/** The options chosen in a fold, where not the default, and the values typed there. */
export function foldContents(
  view: FormView,
  blocks: readonly Block[],
): { options: string[]; values: string[] } {
  const { choices, fields } = view.variant;
  return {
    options: changedIn(blocks, choices).flatMap(({ id }) => choices[id] ?? []),
    values: idsIn(blocks).flatMap(id => {
      const field = fields.get(id);
      const cell = field && cellOf(view, field);
      return cell?.text && !cell.solved ? cell.text : [];
    }),
  };
}

/** Where each result stands: with the lead, among the other answers, or else in its own place in the form. */
export function placementOf({ form, answers, answered }: FormView): {
  top: string[];
  rest: string[];
} {
  const results = [...(answers?.results.keys() ?? [])];
  const placed = idsIn(
    form.layout.filter(block => !answered || block.type !== 'fields'),
  );
  const meters =
    answers?.solution.notes.flatMap(({ meter }) => meter ?? []) ?? [];
  const top = answered
    ? [...new Set([answers?.lead?.id ?? '', ...(form.beside ?? [])])].filter(
        id => results.includes(id),
      )
    : [];
  return {
    top,
    rest: results.filter(
      id => !top.includes(id) && !meters.includes(id) && !placed.includes(id),
    ),
  };
}
