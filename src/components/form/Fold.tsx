import { memo, ReactElement } from 'react';
import { Tappable } from '../Button';
import { Icon } from '../Icon';
import { themed } from '../theme';
import { Words } from '../Words';

interface Props {
  readonly id: string;
  readonly title: string;
  /** What it holds, so that nothing typed counts unseen. */
  readonly summary: string;
  /** Left out where it opens a dialog. */
  readonly open?: boolean;
  readonly onToggle: (id: string) => void;
}

export const Fold = memo(
  ({ id, title, summary, open, onToggle }: Props): ReactElement => {
    const styles = useStyles();
    return (
      <Tappable
        testID={`fold-${id}`}
        label={`${title} ${summary}`}
        aria-expanded={open}
        onPress={() => onToggle(id)}
        style={styles.head}
      >
        <Words bold tone="blue" style={styles.title}>
          {title}
        </Words>
        <Words size={13} tone="muted" style={styles.summary}>
          {summary}
        </Words>
        <Icon
          name={
            open === undefined
              ? 'chevron-right'
              : open
                ? 'chevron-up'
                : 'chevron-down'
          }
          tone="blue"
        />
      </Tappable>
    );
  },
);

const useStyles = themed(theme => ({
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    borderTopWidth: 1,
    borderColor: theme.line,
  },
  title: { maxWidth: '50%' },
  summary: { flex: 1, textAlign: 'right' },
}));
