import { useEffect } from 'react';
import { Form } from '../../state/forms/define/form';
import { reselect } from '../../state/forms/edit/editor';
import { edit } from '../../state/stores/jobs';

/** Coming back to a form, a digit starts a new number and never joins an old one. */
export function useReselectOnLeaving(form: Form): void {
  useEffect(
    () => () =>
      edit(form, left =>
        left.selected && left.undo.length === 0 ? left : reselect(left),
      ),
    [form],
  );
}
