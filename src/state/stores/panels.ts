import { create } from 'zustand';
import { carryAirflow } from '../panels/carry';
import { FORMS } from '../panels/catalogue';
import {
  BLANK_EDITOR,
  Editor,
  editorFor,
  PadKey,
  pressPad,
  solutionOf,
  submit,
} from '../panels/editor';
import { Form, FormId } from '../panels/form';
import { historyEntryOf } from '../panels/historyRecord';
import { PanelId, panelOf, PANELS } from '../panels/panels';
import {
  EMPTY_SHEET,
  isEmpty,
  ownPart,
  replacePart,
  Sheet,
} from '../panels/sheet';
import { displayValue } from './calculator';
import { currentSettings, database } from './data';
import { notify } from './notices';

interface Panels {
  readonly editors: Partial<Record<FormId, Editor>>;
  readonly tabs: Partial<Record<PanelId, FormId>>;
}

const usePanels = create<Panels>(() => ({ editors: {}, tabs: {} }));

const editorIn = ({ editors }: Panels, { id }: Form): Editor =>
  editors[id] ?? BLANK_EDITOR;

const tabIn = ({ tabs }: Panels, panel: PanelId): Form =>
  FORMS[tabs[panel] ?? PANELS[panel][0]];

export const editorOf = (form: Form): Editor =>
  editorIn(usePanels.getState(), form);

export const useEditor = (form: Form): Editor =>
  usePanels(state => editorIn(state, form));

export const useTab = (panel: PanelId): Form =>
  usePanels(state => tabIn(state, panel));

export const showTab = (panel: PanelId, id: FormId): void =>
  usePanels.setState(({ tabs }) => ({ tabs: { ...tabs, [panel]: id } }));

/** Changes a form's editor, and hands its sheet to any form that shares it. */
export function edit(form: Form, change: (editor: Editor) => Editor): void {
  const next = change(editorOf(form));
  const editors = { ...usePanels.getState().editors, [form.id]: next };
  for (const other of Object.values(FORMS)) {
    if (other.shares === form.id || form.shares === other.id) {
      editors[other.id] = { ...editorOf(other), sheet: next.sheet };
    }
  }
  usePanels.setState({ editors });
}

export function pressPadKey(form: Form, key: PadKey): void {
  const display = key === 'recall' ? displayValue() : null;
  const next = pressPad(form, editorOf(form), key, currentSettings(), display);
  if (typeof next === 'string') {
    notify(next);
  } else {
    edit(form, () => next);
  }
}

export function solveForm(form: Form): void {
  edit(form, editor => submit(form, editor));
  const solution = solutionOf(editorOf(form));
  const entry = solution && historyEntryOf(form, solution, currentSettings());
  if (entry) {
    database.addHistory(entry);
  }
}

/** Puts `part` in place of the form's values, and offers them back if any were lost. */
function replaceValues(
  form: Form,
  part: Sheet,
  notice: 'formCleared' | 'formReplaced',
): void {
  const before = editorOf(form);
  const lost = ownPart(form, before.sheet);
  edit(form, ({ sheet }) => editorFor(form, replacePart(form, sheet, part)));
  if (!isEmpty(lost) && JSON.stringify(lost) !== JSON.stringify(part)) {
    notify(notice, () => edit(form, () => before));
  }
}

export const clearForm = (form: Form): void =>
  replaceValues(form, EMPTY_SHEET, 'formCleared');

/** Brings back a set of inputs, solved if it solves. Gives the panel to show. */
export function openInputs(id: FormId, values: Sheet): PanelId {
  const form = FORMS[id];
  replaceValues(form, values, 'formReplaced');
  edit(form, editor => {
    const solved = submit(form, editor);
    return solutionOf(solved) ? solved : editor;
  });
  showTab(panelOf(id), id);
  return panelOf(id);
}

export function carryToFanLaws(): void {
  const solution = solutionOf(editorOf(FORMS.traverse));
  if (solution) {
    edit(FORMS.fanLaws, editor => ({
      ...editor,
      sheet: carryAirflow(solution, editor.sheet, currentSettings()),
      focus: { id: 'rpm1' },
    }));
    showTab('fan', 'fanLaws');
  }
}
