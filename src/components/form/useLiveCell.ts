import { useSyncExternalStore } from 'react';
import { Form } from '../../state/forms/define/form';
import { Cell, cellOf, viewOf } from '../../state/forms/present/view';
import { currentSettings } from '../../state/stores/data';
import { editorOf, watchJobs } from '../../state/stores/jobs';

const watchNothing = () => (): void => {};

/** A box is drawn from the cell that it is given, until it is in hand. It alone then follows the keys. */
export function useLiveCell(form: Form, given: Cell): Cell {
  const isInHand = given.focus !== 'none';
  const editor = useSyncExternalStore(
    isInHand ? watchJobs : watchNothing,
    () => (isInHand ? editorOf(form) : null),
  );
  const view = editor && viewOf(form, editor, currentSettings());
  return view?.focus
    ? cellOf(view, view.focus.field, view.focus.place.row)
    : given;
}
