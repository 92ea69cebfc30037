import { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useStrings } from '../../state/stores/data';

import type { FoldId } from '../../state/strings/types';
import { Tappable } from '../Button';
import { Icon } from '../Icon';
import { themed } from '../theme';
import { Words } from '../Words';

interface Props {
  readonly id: FoldId;
  /** What it holds, so that nothing typed counts unseen. */
  readonly summary: string;
  readonly open: boolean;
  readonly onToggle: (id: FoldId) => void;
  readonly children: ReactNode;
}

export function Fold(props: Props): ReactElement {
  const { id, open } = props;
  const styles = useStyles();
  const strings = useStrings();
  const summary = open ? '' : props.summary;
  return (
    <View style={styles.fold}>
      <Tappable
        testID={`fold-${id}`}
        label={`${strings.folds[id]} ${summary}`}
        aria-expanded={open}
        onPress={() => props.onToggle(id)}
        style={styles.head}
      >
        <Words bold tone="blue" style={styles.title}>
          {strings.folds[id]}
        </Words>
        <Words size={13} tone="muted" style={styles.summary}>
          {summary}
        </Words>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} tone="blue" />
      </Tappable>
      {open && props.children}
    </View>
  );
}

const useStyles = themed(theme => ({
  fold: { gap: 4, borderTopWidth: 1, borderColor: theme.line },
  head: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { maxWidth: '60%' },
  summary: { flex: 1, textAlign: 'right' },
}));
