import { memo, ReactElement } from 'react';
import { View } from 'react-native';
import { Cell } from '../../state/forms/present/view';
import { useStrings } from '../../state/stores/data';
import { spoken } from '../../state/strings/spoken';
import { Tappable } from '../Button';
import { Figure, Fitted } from '../Fitted';
import { RADIUS, SEALED, themed, TOUCH } from '../theme';
import { FormActions } from './actions';
import { useReveal } from './RevealingScroll';
import { useLiveCell } from './useLiveCell';

export interface Box extends Cell {
  readonly id: string;
  readonly testID: string;
  readonly name: string;
}

interface Props extends Box {
  readonly width: number;
  readonly actions: FormActions;
}

/** All that a digit draws again. */
function Value(props: Props): ReactElement {
  const { id, testID, name, actions, width } = props;
  const { text, placeholder, solved, estimated, focus, kept, invalid } =
    useLiveCell(actions.form, props);
  const styles = useStyles();
  const strings = useStrings();
  const room = width - 20;
  const focused = focus !== 'none';
  const value = text ? spoken(text, strings) : strings.form.blank;
  const state = estimated
    ? 'estimated'
    : solved
      ? 'solved'
      : kept && text && 'kept';
  return (
    <Tappable
      testID={testID}
      label={`${name}: ${value}${state ? `, ${strings.form[state]}` : ''}`}
      printed={text === value ? undefined : text || placeholder}
      aria-expanded={solved ? undefined : focused}
      onPress={() => (solved ? actions.openResult(id) : actions.focus({ id }))}
      onLongPress={solved ? () => actions.saveResult(id) : undefined}
      style={[
        styles.box,
        kept && styles.kept,
        solved && styles.solved,
        focused && styles.focused,
        invalid && styles.invalid,
      ]}
    >
      {solved && <View style={styles.equals} />}
      {text ? (
        <Figure
          size={21}
          width={room}
          bold={solved}
          tone={solved ? 'blue' : kept ? 'muted' : 'ink'}
          style={[styles.value, focus === 'selected' && styles.selected]}
        >
          {text}
        </Figure>
      ) : (
        <Fitted size={13} width={room} tone="muted">
          {placeholder}
        </Fitted>
      )}
    </Tappable>
  );
}

export const FieldBox = memo((props: Props): ReactElement => (
  <View
    ref={useReveal(props.focus !== 'none' && `${props.invalid}`)}
    collapsable={false}
    style={{ width: props.width, height: TOUCH }}
  >
    <Value {...props} />
  </View>
));

const useStyles = themed(theme => ({
  box: {
    ...SEALED,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: 8,
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: theme.outline,
    backgroundColor: theme.surface,
  },
  kept: { borderColor: theme.line, backgroundColor: theme.ground },
  solved: { borderColor: theme.blueWash, backgroundColor: theme.blueWash },
  focused: { paddingHorizontal: 6, borderWidth: 3, borderColor: theme.blue },
  invalid: { borderColor: theme.red },
  value: { flexShrink: 1, textAlign: 'right' },
  selected: { backgroundColor: theme.blueWash },
  equals: {
    position: 'absolute',
    top: 4,
    left: 6,
    width: 9,
    height: 6,
    borderTopWidth: 2,
    borderBottomWidth: 2,
    borderColor: theme.blue,
  },
}));
