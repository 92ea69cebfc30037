import { memo, ReactElement } from 'react';
import { View } from 'react-native';
import { Field } from '../../state/forms/define/field';
import { scaleNow } from '../../state/forms/define/measure';
import { Input, inputText } from '../../state/forms/input';
import { Cell } from '../../state/forms/present/view';
import { Settings } from '../../state/settings';
import { useStrings } from '../../state/stores/data';
import { Tappable } from '../Button';
import { Fitted } from '../Fitted';
import { themed } from '../theme';
import { Words } from '../Words';
import { FormActions } from './actions';
import { useReveal } from './RevealingScroll';

interface Props extends Pick<Cell, 'focus' | 'mark'> {
  readonly field: Field;
  readonly index: number;
  readonly input: Input | undefined;
  readonly settings: Settings;
  readonly name: string;
  /** Says which place it is, where no column heading does. */
  readonly caption: string;
  readonly width: number;
  readonly actions: FormActions;
}

const SIGNS = { odd: '!', invalid: '!', weak: '↓' };

export const ItemCell = memo(
  ({
    field: { id, measure },
    index,
    input,
    settings,
    name,
    caption,
    focus,
    mark,
    width,
    actions,
  }: Props): ReactElement => {
    const styles = useStyles();
    const { form } = useStrings();
    const focused = focus !== 'none';
    const view = useReveal(focused);
    // The list's heading carries the unit.
    const text = input
      ? inputText(input, measure, settings, focus === 'typing').replace(
          ` ${scaleNow(measure, settings).label}`,
          '',
        )
      : '';
    const isWrong = mark === 'odd' || mark === 'invalid';
    return (
      <View ref={view} collapsable={false} style={{ width }}>
        <Tappable
          testID={`field-${id}-${index}`}
          label={`${name}: ${text || form.blank}${mark ? `, ${form[isWrong ? 'odd' : 'weak']}` : ''}`}
          aria-expanded={focused}
          onPress={() => actions.focus({ id, index })}
          style={styles.cell}
        >
          <View
            style={[
              styles.box,
              mark && (isWrong ? styles.wrong : styles.weak),
              focused && styles.focused,
            ]}
          >
            <Fitted
              size={16}
              width={width - 10}
              tone={isWrong ? 'red' : 'ink'}
              style={[
                focus === 'selected' && styles.selected,
                caption !== '' && styles.lowered,
              ]}
            >
              {text}
            </Fitted>
          </View>
        </Tappable>
        {(caption !== '' || mark) && (
          <Words
            aria-hidden
            size={9}
            bold={Boolean(mark)}
            tone={isWrong ? 'red' : 'muted'}
            allowFontScaling={false}
            style={styles.caption}
          >
            {mark ? `${SIGNS[mark]} ${caption}` : caption}
          </Words>
        )}
      </View>
    );
  },
);

const useStyles = themed(theme => ({
  cell: { padding: 1.5 },
  box: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: 8,
    borderColor: theme.outline,
    backgroundColor: theme.surface,
  },
  wrong: { borderColor: theme.red, backgroundColor: theme.redWash },
  weak: { backgroundColor: theme.amberWash },
  focused: { borderWidth: 3, borderColor: theme.blue },
  selected: { backgroundColor: theme.blueWash },
  lowered: { marginTop: 8 },
  caption: { position: 'absolute', top: 5, left: 6, pointerEvents: 'none' },
}));
