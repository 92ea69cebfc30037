import { create } from 'zustand';
import { carryAirflow } from '../panels/carry';
import { FORMS } from '../panels/catalogue';
import {
  BLANK_EDITOR,
  choose,
  Editor,
  editorFor,
  focusOn,
  solutionOf,
  submit,
} from '../panels/editor';
import { Choices, Form, FormId } from '../panels/form';
import { historyEntryOf } from '../panels/historyRecord';
import { PadKey, pressPad } from '../panels/padKeys';
import { PanelId, panelOf, PANELS } from '../panels/panels';
import {
  EMPTY_SHEET,
  losesValues,
  ownPart,
  replacePart,
  Sheet,
} from '../panels/sheet';
import type { Notice } from '../strings/types';
import { displayValue } from './calculator';
import { currentSettings, database } from './data';
import { notify, withdrawUndo } from './notices';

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

export function showTab(panel: PanelId, id: FormId): void {
  withdrawUndo();
  usePanels.setState(({ tabs }) => ({ tabs: { ...tabs, [panel]: id } }));
}

/** Changes a form's editor, and hands its sheet to any form that shares it. */
export function edit(form: Form, change: (editor: Editor) => Editor): void {
  const next = change(editorOf(form));
  // Undo would also take back later typing, so the offer ends with the next edit.
  if (next.sheet !== editorOf(form).sheet) {
    withdrawUndo();
  }
  const editors = { ...usePanels.getState().editors, [form.id]: next };
  for (const other of Object.values(FORMS)) {
    if (other.shares === form.id || form.shares === other.id) {
      editors[other.id] = { ...editorOf(other), sheet: next.sheet };
    }
  }
  usePanels.setState({ editors });
}

/** Makes a change that loses typed values, and offers them back. */
function editWithUndo(form: Form, notice: Notice, next: Editor): void {
  const before = editorOf(form);
  edit(form, () => next);
  notify(notice, () => edit(form, () => before));
}

export function pressPadKey(form: Form, key: PadKey): void {
  const editor = editorOf(form);
  const display = key === 'recall' ? displayValue() : null;
  const next = pressPad(form, editor, key, currentSettings(), display);
  if (typeof next === 'string') {
    notify(next);
  } else if (next.sheet.readings.length < editor.sheet.readings.length) {
    editWithUndo(form, 'readingRemoved', next);
  } else {
    edit(form, () => next);
  }
}

export function chooseOption(form: Form, made: Choices): void {
  const { choices, readings } = ownPart(form, editorOf(form).sheet);
  edit(form, editor => choose(form, editor, made));
  if (made.reading && made.reading !== choices.reading && readings.length > 0) {
    notify('readingsRelabelled');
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

/** Gives the form a new editor, with an Undo if that loses anything. */
function replaceEditor(form: Form, notice: Notice, next: Editor): void {
  const before = ownPart(form, editorOf(form).sheet);
  if (losesValues(before, next.sheet)) {
    editWithUndo(form, notice, next);
  } else {
    edit(form, () => next);
  }
}

const editorWith = (form: Form, part: Sheet): Editor =>
  editorFor(form, replacePart(form, editorOf(form).sheet, part));

export const clearForm = (form: Form): void =>
  replaceEditor(form, 'formCleared', editorWith(form, EMPTY_SHEET));

/** Brings back a set of inputs, solved if it solves. Gives the panel to show. */
export function openInputs(id: FormId, values: Sheet): PanelId {
  const form = FORMS[id];
  const filled = editorWith(form, values);
  const solved = submit(form, filled);
  showTab(panelOf(id), id);
  replaceEditor(form, 'formReplaced', solutionOf(solved) ? solved : filled);
  return panelOf(id);
}

export function carryToFanLaws(): void {
  const { traverse, fanLaws } = FORMS;
  const solution = solutionOf(editorOf(traverse));
  const editor = editorOf(fanLaws);
  if (solution) {
    const sheet = carryAirflow(solution, editor.sheet, currentSettings());
    showTab('fan', 'fanLaws');
    replaceEditor(
      fanLaws,
      'formReplaced',
      focusOn({ ...editor, sheet }, { id: 'rpm1' }),
    );
  }
}
