import equal from 'fast-deep-equal';
import { memo, ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { Field } from '../../state/forms/define/field';
import { scaleNow } from '../../state/forms/define/measure';
import { Input, inputText } from '../../state/forms/input';
import { Cell } from '../../state/forms/present/view';
import { Settings } from '../../state/settings';
import { useStrings } from '../../state/stores/data';
import { Tappable } from '../Button';
import { Fitted } from '../Fitted';
import { SEALED, themed, TOUCH } from '../theme';
import { Words } from '../Words';
import { FormActions } from './actions';
import { useReveal } from './RevealingScroll';

export const HEADING_WIDTH = 46;

export interface Item extends Pick<Cell, 'focus' | 'mark'> {
  readonly index: number;
  readonly input: Input | undefined;
  readonly name: string;
  /** Says which place it is, where no column heading does. */
  readonly caption: string;
}

interface Shared {
  readonly field: Field;
  readonly settings: Settings;
  /** Of one item. */
  readonly width: number;
  readonly actions: FormActions;
}

const SIGNS = { odd: '!', invalid: '!', weak: '↓' };

const ItemCell = memo(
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
  }: Item & Shared): ReactElement => {
    const styles = useStyles();
    const { form } = useStrings();
    const focused = focus !== 'none';
    // The list's heading carries the unit.
    const text = input
      ? inputText(input, measure, settings, focus === 'typing').replace(
          ` ${scaleNow(measure, settings).label}`,
          '',
        )
      : '';
    const isWrong = mark === 'odd' || mark === 'invalid';
    return (
      <View style={{ width }}>
        <Tappable
          testID={`field-${id}-${index}`}
          label={`${name}: ${text || form.blank}${mark ? `, ${form[isWrong ? 'odd' : 'weak']}` : ''}`}
          aria-expanded={focused}
          onPress={() => actions.focus({ id, index })}
        >
          <View
            style={[
              styles.box,
              mark && (isWrong ? styles.wrong : styles.weak),
              focused && styles.focused,
            ]}
          >
            {text !== '' && (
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
            )}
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

export const Heading = memo(
  (props: {
    readonly text: string;
    readonly isCurrent: boolean;
    readonly width: number;
  }): ReactElement => (
    <Fitted
      aria-hidden
      bold
      size={11}
      width={props.width - 3}
      tone={props.isCurrent ? 'blue' : 'muted'}
      style={[useStyles().heading, { width: props.width }]}
    >
      {props.text}
    </Fitted>
  ),
);

/** One line of a list. It is drawn again only if one of its own items has changed. */
export const ItemLine = memo(
  ({
    heading,
    items,
    ...shared
  }: Shared & {
    readonly heading: string | null;
    readonly items: readonly Item[];
  }): ReactElement => {
    const current = items.find(({ focus }) => focus !== 'none');
    return (
      <View
        ref={useReveal(current?.name)}
        collapsable={false}
        style={useStyles().line}
      >
        {heading !== null && (
          <Heading
            text={heading}
            isCurrent={Boolean(current)}
            width={HEADING_WIDTH}
          />
        )}
        {items.map(item => (
          <ItemCell key={item.index} {...item} {...shared} />
        ))}
      </View>
    );
  },
  equal,
);

const useStyles = themed(theme => ({
  line: {
    ...Platform.select<object>({ web: { contentVisibility: 'auto' } }),
    flexDirection: 'row',
    alignItems: 'center',
    height: TOUCH,
  },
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
  wrong: { borderColor: theme.red, backgroundColor: theme.redWash },
  weak: { backgroundColor: theme.amberWash },
  focused: { borderWidth: 3, borderColor: theme.blue },
  selected: { backgroundColor: theme.blueWash },
  lowered: { marginTop: 8 },
  caption: { position: 'absolute', top: 5, left: 6, pointerEvents: 'none' },
}));
