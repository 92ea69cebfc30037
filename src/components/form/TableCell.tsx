import { memo, ReactElement } from 'react';
import { View } from 'react-native';
import { Cell } from '../../state/forms/present/view';
import { useStrings } from '../../state/stores/data';
import { spoken } from '../../state/strings/spoken';
import { Tappable } from '../Button';
import { Fitted } from '../Fitted';
import { FLAT, RADIUS, SEALED, themed, TOUCH } from '../theme';
import { Words } from '../Words';
import { FormActions } from './actions';
import { useLiveCell } from './useLiveCell';

interface Props extends Cell {
  readonly id: string;
  readonly row: number;
  readonly name: string;
  /** Says what the column's heading doesn't. */
  readonly caption: string;
  readonly flag?: 'wrong' | 'weak' | null;
  readonly width: number;
  readonly actions: FormActions;
}

const SIGNS = { wrong: '!', weak: '↓' };

/** All that a digit draws again. */
function Value(props: Props): ReactElement {
  const { id, row, name, unit, caption, flag, width, actions } = props;
  const styles = useStyles();
  const strings = useStrings();
  const { form } = strings;
  const { kept, focus, ...cell } = useLiveCell(actions.form, props);
  const withoutUnit = (value: string): string =>
    value.endsWith(` ${unit}`) ? value.slice(0, -unit.length - 1) : value;
  const text = withoutUnit(cell.text);
  /** The value that Next would put in a blank. */
  const offer = cell.placeholder === unit ? '' : withoutUnit(cell.placeholder);
  const isOffering = text === '' && offer !== '';
  const focused = focus !== 'none';
  const isWrong = flag === 'wrong';
  return (
    <Tappable
      testID={`field-${id}-${row}`}
      label={`${name}: ${spoken(text, strings) || form.blank}${flag ? `, ${form[isWrong ? 'odd' : 'weak']}` : ''}`}
      printed={text ? undefined : offer}
      aria-expanded={focused}
      onPress={() => actions.focus({ id, row })}
      style={styles.value}
      pressedStyle={styles.pressed}
    >
      {(focused || text !== '') && (
        <Fitted
          size={isOffering ? 13 : 16}
          width={width - 10}
          tone={isWrong ? 'red' : kept || isOffering ? 'muted' : 'ink'}
          style={[
            text !== '' && focus === 'selected' && styles.selected,
            caption !== '' && styles.lowered,
          ]}
        >
          {text || offer}
        </Fitted>
      )}
    </Tappable>
  );
}

export const TableCell = memo((props: Props): ReactElement => {
  const styles = useStyles();
  const { caption, width } = props;
  const focused = props.focus !== 'none';
  const flag = props.invalid ? 'wrong' : props.flag;
  return (
    <View style={[styles.cell, { width }]}>
      <View
        style={[
          styles.frame,
          props.kept && !focused && styles.kept,
          flag && styles[flag],
          focused && styles.focused,
        ]}
      >
        {(caption !== '' || flag) && (
          <Words
            aria-hidden
            size={9}
            bold={Boolean(flag)}
            tone={flag === 'wrong' ? 'red' : 'muted'}
            allowFontScaling={false}
            style={styles.caption}
          >
            {flag ? `${SIGNS[flag]} ${caption}` : caption}
          </Words>
        )}
      </View>
      <Value {...props} flag={flag} />
    </View>
  );
});

export const Heading = memo(
  (props: {
    readonly text: string;
    readonly isCurrent: boolean;
    readonly width: number;
  }): ReactElement => (
    <Fitted
      aria-hidden
      bold
      size={12}
      width={props.width - 3}
      tone={props.isCurrent ? 'blue' : 'muted'}
      style={[useStyles().heading, { width: props.width }]}
    >
      {props.text}
    </Fitted>
  ),
);

const useStyles = themed(theme => ({
  heading: { textAlign: 'center' },
  cell: { height: TOUCH },
  value: { ...SEALED, alignItems: 'center', justifyContent: 'center' },
  pressed: { borderRadius: RADIUS, backgroundColor: theme.key },
  frame: {
    ...FLAT,
    flex: 1,
    margin: 1.5,
    padding: 2,
    borderWidth: 1,
    borderRadius: 8,
    borderColor: theme.outline,
    backgroundColor: theme.surface,
  },
  kept: { borderColor: theme.line, backgroundColor: theme.ground },
  wrong: { borderColor: theme.red, backgroundColor: theme.redWash },
  weak: { backgroundColor: theme.amberWash },
  focused: { padding: 0, borderWidth: 3, borderColor: theme.blue },
  selected: { backgroundColor: theme.blueWash },
  lowered: { marginTop: 8 },
  caption: { marginTop: 1, marginLeft: 2 },
}));
