import { memo, ReactElement } from 'react';
import { View } from 'react-native';
import { Cell } from '../../state/forms/present/view';
import { useStrings } from '../../state/stores/data';
import { spoken } from '../../state/strings/spoken';
import { Tappable } from '../Button';
import { Fitted } from '../Fitted';
import { SEALED, themed } from '../theme';
import { Words } from '../Words';
import { FormActions } from './actions';

interface Props extends Pick<Cell, 'text' | 'kept' | 'focus'> {
  readonly id: string;
  readonly row: number;
  readonly name: string;
  /** The value that Next would put in a blank. */
  readonly offer?: string;
  /** Says what the column's heading doesn't. */
  readonly caption?: string;
  readonly flag?: 'wrong' | 'weak' | null;
  readonly width: number;
  readonly actions: FormActions;
}

const SIGNS = { wrong: '!', weak: '↓' };

export const TableCell = memo(
  ({
    id,
    row,
    text,
    kept,
    focus,
    name,
    offer,
    caption = '',
    flag,
    width,
    actions,
  }: Props): ReactElement => {
    const styles = useStyles();
    const strings = useStrings();
    const { form } = strings;
    const focused = focus !== 'none';
    const isWrong = flag === 'wrong';
    const shown = text || offer;
    return (
      <View style={{ width }}>
        <Tappable
          testID={`field-${id}-${row}`}
          label={`${name}: ${spoken(text, strings) || form.blank}${flag ? `, ${form[isWrong ? 'odd' : 'weak']}` : ''}`}
          printed={text ? undefined : offer}
          aria-expanded={focused}
          onPress={() => actions.focus({ id, row })}
        >
          <View
            style={[
              styles.box,
              kept && styles.kept,
              flag && styles[flag],
              focused && styles.focused,
            ]}
          >
            {shown ? (
              <Fitted
                size={text ? 16 : 13}
                width={width - 10}
                tone={isWrong ? 'red' : kept || !text ? 'muted' : 'ink'}
                style={[
                  text !== '' && focus === 'selected' && styles.selected,
                  caption !== '' && styles.lowered,
                ]}
              >
                {shown}
              </Fitted>
            ) : null}
          </View>
        </Tappable>
        {(caption !== '' || flag) && (
          <Words
            aria-hidden
            size={9}
            bold={Boolean(flag)}
            tone={isWrong ? 'red' : 'muted'}
            allowFontScaling={false}
            style={styles.caption}
          >
            {flag ? `${SIGNS[flag]} ${caption}` : caption}
          </Words>
        )}
      </View>
    );
  },
);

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
  box: {
    ...SEALED,
    margin: 1.5,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: 8,
    borderColor: theme.outline,
    backgroundColor: theme.surface,
  },
  kept: { borderColor: theme.line, backgroundColor: theme.ground },
  wrong: { borderColor: theme.red, backgroundColor: theme.redWash },
  weak: { backgroundColor: theme.amberWash },
  focused: { borderWidth: 3, borderColor: theme.blue },
  selected: { backgroundColor: theme.blueWash },
  lowered: { marginTop: 8 },
  caption: { position: 'absolute', top: 5, left: 6, pointerEvents: 'none' },
}));
