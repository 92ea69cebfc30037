import { ReactElement } from 'react';
import { useStrings } from '../../state/stores/data';
import { Words } from '../Words';

/** A row's small first line. */
export function RowTime({
  text,
  unsaved,
}: {
  readonly text: string;
  readonly unsaved: boolean;
}): ReactElement {
  const { lists } = useStrings();
  return (
    <Words size={12} bold={unsaved} tone={unsaved ? 'amber' : 'muted'}>
      {unsaved ? `${text} · ${lists.unsaved}` : text}
    </Words>
  );
}
