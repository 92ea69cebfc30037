/** All that the screen needs in order to draw a form. */
import { remembered } from '../../remembered';
import { Settings } from '../../settings';
import { Field } from '../define/field';
import { Block, Form } from '../define/form';
import { changedIn, idsIn, Variant, variantOf } from '../define/layout';
import { Editor, Focus, focusOf, shownOutcome } from '../edit/editor';
import { bareUnitOf, typingAt } from '../edit/typing';
import { bareScale, inputText } from '../input';
import { inputAt, Place, valueAt } from '../sheet';
import { Failure } from '../solve/failure';
import { answersOf, AnswerTexts } from './answers';

export interface Cell {
  readonly text: string;
  /** The value that a blank stands for or offers, or else its unit. */
  readonly placeholder: string;
  /** That of a bare number. */
  readonly unit: string;
  /** It is left from the last Solve. */
  readonly kept: boolean;
  readonly solved: boolean;
  readonly estimated: boolean;
  readonly focus: 'none' | 'typing' | 'selected';
  readonly invalid: boolean;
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
  readonly answers: AnswerTexts | null;
}

const build = remembered(
  (editor: Editor, form: Form, settings: Settings): FormView => {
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
  },
);

/** Several parts of a screen ask for it on each key. */
export const viewOf = (
  form: Form,
  editor: Editor,
  settings: Settings,
): FormView => build(editor, form, settings);

export function cellOf(
  { form, editor, settings, focus, failure, answers }: FormView,
  field: Field,
  row?: number,
): Cell {
  const { id, fallback, inEveryRow } = field;
  const { sheet } = editor;
  const isHere = (place?: Place): boolean =>
    place?.id === id && place.row === row;
  const value = valueAt(sheet, { id, row });
  const typing = typingAt(form, sheet, { id, row }, settings);
  const { measure, unit = null } = typing;
  const focused = isHere(focus?.place);
  const isTyping = focused && !editor.selected;
  const result = focused ? undefined : answers?.results.get(id);
  const assumed = fallback?.(sheet.defaultsFor ?? settings.airUnits);
  const offered =
    focused && inEveryRow && row && inputAt(sheet, { id, row: row - 1 });
  const { label } = bareScale(measure, bareUnitOf(typing));
  return {
    text:
      result?.text ??
      (value ? inputText(value.input, measure, settings, isTyping) : ''),
    placeholder: assumed
      ? measure.text(assumed, { settings, unit })
      : offered
        ? inputText(offered, measure, settings)
        : label,
    unit: label,
    kept: value?.kept ?? false,
    solved: result !== undefined,
    estimated: result?.estimated ?? false,
    focus: isTyping ? 'typing' : focused ? 'selected' : 'none',
    invalid: isHere(failure?.place),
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

/** A form that leads with a grid shows its answers there too, so that grid stays near the top. */
export const leadingGrid = ({ layout }: Form): readonly Block[] =>
  layout.slice(
    0,
    layout[0]?.type === 'grid' && layout[0].heads.length > 0 ? 1 : 0,
  );

/** Where each result stands: with the lead, or among the other answers. While typing, an input's stays in its field. */
export function placementOf({ form, answers, answered }: FormView): {
  top: string[];
  rest: string[];
} {
  const results = answers?.listed ?? [];
  const placed = idsIn(answered ? leadingGrid(form) : form.layout);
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
