import { ReactElement } from 'react';
import { View } from 'react-native';
import { emsOf } from '../state/format/textWidth';
import { Tappable, TappableProps } from './Button';
import { Icon, IconName } from './Icon';
import { textScale } from './platform/textScale';
import { GUTTER, themed, TOUCH, usePageWidth } from './theme';
import { Words } from './Words';

const SIZE = 14;
const MOST_GROWTH = 1.6;
const AROUND_TEXT = 28;

interface PillProps extends Omit<TappableProps, 'children'> {
  readonly filled: boolean;
  readonly icon?: IconName;
}

export function Pill({ filled, icon, ...rest }: PillProps): ReactElement {
  const styles = useStyles();
  return (
    <Tappable {...rest}>
      <View style={[styles.pill, filled && styles.filled]}>
        {icon && (
          <Icon name={icon} size={18} tone={filled ? 'onBlue' : 'blue'} />
        )}
        <Words
          size={SIZE}
          bold
          tone={filled ? 'onBlue' : 'ink'}
          maxFontSizeMultiplier={MOST_GROWTH}
        >
          {rest.label}
        </Words>
      </View>
    </Tappable>
  );
}

interface Props<Option> {
  readonly label: string;
  /** Each pill's test ID is this, a dash and its option. */
  readonly testID: string;
  readonly options: readonly Option[];
  readonly chosen: Option | undefined;
  readonly nameOf: (option: Option) => string;
  readonly onChoose: (option: Option) => void;
}

export function PillChoice<Option>(props: Props<Option>): ReactElement {
  const styles = useStyles();
  const { length } = props.options;
  const needed = props.options
    .map(
      option =>
        emsOf(props.nameOf(option)) * SIZE * Math.min(textScale(), MOST_GROWTH),
    )
    .reduce((sum, text) => sum + Math.max(TOUCH, text + AROUND_TEXT), 0);
  // Two even rows, so that no pill is left alone on a line.
  const room = usePageWidth() - 2 * GUTTER;
  const wraps = length > 3 && needed > room;
  const minWidth = `${Math.floor(100 / Math.ceil(length / 2))}%` as const;
  return (
    <View role="radiogroup" aria-label={props.label} style={styles.group}>
      {props.options.map(option => (
        <Pill
          key={String(option)}
          testID={`${props.testID}-${option}`}
          role="radio"
          aria-checked={option === props.chosen}
          filled={option === props.chosen}
          label={props.nameOf(option)}
          onPress={() => props.onChoose(option)}
          style={[styles.option, wraps && { minWidth }]}
        />
      ))}
    </View>
  );
}

const useStyles = themed(theme => ({
  group: { flexDirection: 'row', flexWrap: 'wrap' },
  option: { flexGrow: 1 },
  pill: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    marginVertical: 3,
    marginHorizontal: 2,
    paddingHorizontal: 10,
    borderRadius: TOUCH / 2,
    borderWidth: 1,
    borderColor: theme.line,
    backgroundColor: theme.surface,
  },
  filled: { borderColor: theme.blue, backgroundColor: theme.blue },
}));
