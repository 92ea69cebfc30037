/** All that the screen needs in order to draw a form. */
import { Settings } from '../settings';
import { Editor, Focus, focusOf, outcomeOf, solutionOf } from './editor';
import { Block, Choices, Field, Form } from './form';
import { choicesOf, inputsOf } from './layout';
import { scaleOf } from './measures';
import { inputText, Presentation } from './present';
import { Failure, Solution } from './solve';

export interface Cell {
  readonly text: string;
  /** The unit of a bare number, after the value that a blank stands for. */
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
  const outcome = outcomeOf(editor);
  return {
    editor,
    settings,
    shown,
    choices: choicesOf(form, editor.sheet.choices),
    focus: focusOf(form, editor),
    failure: outcome instanceof Failure ? outcome : null,
    solution: solutionOf(editor),
  };
}

export function cellOf(
  { editor, settings, focus, failure, shown }: FormView,
  { id, measure, fallback }: Field,
): Cell {
  const input = editor.sheet.typed[id];
  const focused = focus?.place.id === id;
  const typing = focused && !editor.selected;
  const result = focused ? undefined : shown?.results.get(id);
  return {
    text:
      result?.text ??
      (input ? inputText(input, measure, settings, typing) : ''),
    placeholder: fallback
      ? measure.text(fallback, { settings, unit: null })
      : scaleOf(measure, measure.usesSi(settings)).label,
    solved: result !== undefined,
    focus: typing ? 'typing' : focused ? 'selected' : 'none',
    invalid: failure?.place.id === id,
  };
}

/** The values in a fold, typed or solved. */
export const foldSummary = (view: FormView, blocks: readonly Block[]): string =>
  inputsOf(blocks, view.choices)
    .flatMap(field => cellOf(view, field).text || [])
    .join(' · ');
