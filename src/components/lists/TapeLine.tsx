import { memo, ReactElement } from 'react';
import { View } from 'react-native';
import { useStrings } from '../../state/stores/data';
import { spoken } from '../../state/strings/spoken';
import { IconButton, Tappable } from '../Button';
import { Fitted } from '../Fitted';
import { useReveal } from '../form/RevealingScroll';
import { RADIUS, themed } from '../theme';
import { Words } from '../Words';

const TOTAL_WIDTH = 116;

interface Props {
  readonly testID: string;
  readonly index: number;
  readonly text: string;
  readonly total: string;
  /** Why the line will be an error. */
  readonly cause: string;
  readonly state: 'resting' | 'selected' | 'typing';
  readonly onChoose: (index: number) => void;
  readonly onRemove: (index: number) => void;
}

export const TapeLine = memo(
  ({
    testID,
    index,
    text,
    total,
    cause,
    state,
    onChoose,
    onRemove,
  }: Props): ReactElement => {
    const styles = useStyles();
    const strings = useStrings();
    const isChosen = state !== 'resting';
    const view = useReveal(isChosen && text);
    const printed = [text, cause, total].filter(Boolean).join(' ');
    return (
      <View
        ref={view}
        collapsable={false}
        style={[styles.row, isChosen && styles.chosen]}
      >
        <Tappable
          testID={testID}
          label={spoken(printed, strings) || strings.form.blank}
          printed={printed}
          aria-expanded={isChosen}
          onPress={() => onChoose(index)}
          style={styles.main}
        >
          <View style={styles.term}>
            <Words
              size={16}
              tone={cause ? 'red' : 'ink'}
              style={state === 'selected' && styles.selected}
            >
              {text}
            </Words>
            {cause !== '' && (
              <Words size={12} tone="red">
                {cause}
              </Words>
            )}
          </View>
          {!isChosen && (
            <Fitted
              size={13}
              width={TOTAL_WIDTH}
              tone="muted"
              style={styles.total}
            >
              {total}
            </Fitted>
          )}
        </Tappable>
        {isChosen && (
          <IconButton
            testID="tape-remove"
            icon="trash-can-outline"
            tone="red"
            label={strings.tape.remove}
            onPress={() => onRemove(index)}
          />
        )}
      </View>
    );
  },
);

export function SubtotalLine(props: {
  readonly name: string;
  readonly total: string;
}): ReactElement {
  const styles = useStyles();
  return (
    <View testID="tape-subtotal" style={styles.subtotal}>
      <Words bold>{props.name}</Words>
      <Fitted bold size={16} width={1.5 * TOTAL_WIDTH}>
        {props.total}
      </Fitted>
    </View>
  );
}

const useStyles = themed(theme => ({
  row: {
    flexDirection: 'row',
    borderWidth: 2,
    borderColor: theme.surface,
    borderRadius: RADIUS,
    backgroundColor: theme.surface,
  },
  subtotal: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginHorizontal: 10,
    paddingVertical: 8,
    borderTopWidth: 1,
    borderColor: theme.outline,
  },
  chosen: { borderColor: theme.blue },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 8,
  },
  term: { flex: 1, alignItems: 'flex-start' },
  selected: { backgroundColor: theme.blueWash },
  total: { maxWidth: TOTAL_WIDTH, textAlign: 'right' },
}));
