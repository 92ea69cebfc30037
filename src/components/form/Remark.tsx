import { memo, ReactElement } from 'react';
import { Words } from '../Words';

export const Remark = memo(
  ({ text }: { readonly text: string }): ReactElement => (
    <Words size={13} tone="muted">
      {text}
    </Words>
  ),
);
