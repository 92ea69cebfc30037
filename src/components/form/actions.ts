import { Table } from '../../state/forms/define/field';
import { Form } from '../../state/forms/define/form';
import { FormView } from '../../state/forms/present/view';
import { Place } from '../../state/forms/sheet';

/** What the parts of a form report. */
export interface FormActions {
  readonly form: Form;
  /** A tap on a typed or blank field. */
  readonly focus: (place: Place) => void;
  readonly openResult: (id: string) => void;
  readonly saveResult: (id: string) => void;
  readonly choose: (id: string, option: string) => void;
  readonly toggleFold: (id: string) => void;
  readonly undoReplaced: () => void;
  /** A tap on the name of a table's row. */
  readonly openRow: (table: Table, row: number) => void;
}

export interface PartProps {
  readonly view: FormView;
  readonly actions: FormActions;
}
