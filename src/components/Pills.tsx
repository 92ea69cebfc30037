import { ReactElement } from 'react';
import { View } from 'react-native';
import { Tappable, TappableProps } from './Button';
import { Icon, IconName } from './Icon';
import { themed, TOUCH } from './theme';
import { Words } from './Words';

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
          size={14}
          bold
          tone={filled ? 'onBlue' : 'ink'}
          maxFontSizeMultiplier={1.6}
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
          style={[styles.option, props.options.length > 4 && styles.small]}
        />
      ))}
    </View>
  );
}

const useStyles = themed(theme => ({
  group: { flexDirection: 'row', flexWrap: 'wrap' },
  option: { flexGrow: 1 },
  small: { maxWidth: '25%' },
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
