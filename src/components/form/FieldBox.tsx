import { memo, ReactElement } from 'react';
import { View } from 'react-native';
import { Cell } from '../../state/panels/formView';
import { useStrings } from '../../state/stores/data';
import { spoken } from '../../state/strings/spoken';
import { Tappable } from '../Button';
import { Figure, Fitted } from '../Fitted';
import { RADIUS, themed } from '../theme';
import { Words } from '../Words';
import { FormActions } from './actions';
import { useReveal } from './RevealingScroll';

interface Props extends Cell {
  readonly id: string;
  /** For one of the readings. */
  readonly index?: number;
  readonly name: string;
  readonly width: number;
  readonly actions: FormActions;
}

export const FieldBox = memo((props: Props): ReactElement => {
  const { id, index, text, solved, focus, actions, width } = props;
  const styles = useStyles();
  const strings = useStrings();
  const listed = index !== undefined;
  const room = width - (listed ? 8 : 20);
  const focused = focus !== 'none';
  const view = useReveal(focused && `${text} ${props.invalid}`, 'fromHere');
  const value = text ? spoken(text, strings) : strings.panel.blank;
  return (
    <View ref={view} collapsable={false}>
      <Tappable
        testID={listed ? `field-${id}-${index}` : `field-${id}`}
        label={`${props.name}: ${value}${solved ? `, ${strings.panel.solved}` : ''}`}
        printed={text === value ? undefined : text || props.placeholder}
        aria-expanded={solved ? undefined : focused}
        onPress={() =>
          solved ? actions.openResult(id) : actions.focus({ id, index })
        }
        onLongPress={solved ? () => actions.saveResult(id) : undefined}
        style={[
          styles.box,
          { width },
          solved && styles.solved,
          focused && styles.focused,
          listed && styles.listed,
          props.invalid && styles.invalid,
        ]}
      >
        {solved && <View style={styles.equals} />}
        {text ? (
          <Figure
            size={listed ? 17 : 21}
            width={room}
            bold={solved}
            tone={solved ? 'blue' : 'ink'}
            style={[styles.value, focus === 'selected' && styles.selected]}
          >
            {text}
          </Figure>
        ) : (
          <Fitted size={13} width={room} tone="muted">
            {props.placeholder}
          </Fitted>
        )}
      </Tappable>
      {listed && (
        <Words
          aria-hidden
          size={10}
          tone="muted"
          allowFontScaling={false}
          style={styles.number}
        >
          {index + 1}
        </Words>
      )}
    </View>
  );
});

const useStyles = themed(theme => ({
  box: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: 8,
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: theme.outline,
    backgroundColor: theme.surface,
  },
  solved: { borderColor: theme.blueWash, backgroundColor: theme.blueWash },
  focused: { paddingHorizontal: 6, borderWidth: 3, borderColor: theme.blue },
  listed: { paddingHorizontal: 0, justifyContent: 'center' },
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
  number: { position: 'absolute', top: 4, left: 8, pointerEvents: 'none' },
}));
