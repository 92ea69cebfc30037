import { Choices } from '../../state/panels/form';
import { Place } from '../../state/panels/sheet';
import type { FoldId } from '../../state/strings/types';

/** What the parts of a form report. */
export interface FormActions {
  /** A tap on a typed or blank field. */
  readonly focus: (place: Place) => void;
  readonly openResult: (id: string) => void;
  readonly saveResult: (id: string) => void;
  readonly choose: (choices: Choices) => void;
  readonly toggleFold: (id: FoldId) => void;
  readonly carry: () => void;
}
