import { ReactElement } from 'react';
import { View } from 'react-native';
import { Settings } from '../../state/settings';
import { useStrings } from '../../state/stores/data';
import { Tappable } from '../Button';
import { themed } from '../theme';
import { Words } from '../Words';

interface Props {
  readonly units: Settings['airUnits'];
  readonly chosen: boolean;
  readonly onChoose: (units: Settings['airUnits']) => void;
}

/** One half of the IP/SI switch. */
export function UnitsButton({ units, chosen, onChoose }: Props): ReactElement {
  const styles = useStyles();
  const { options } = useStrings().settings;
  return (
    <Tappable
      testID={`air-units-${units}`}
      label={options[units]}
      aria-pressed={chosen}
      onPress={() => onChoose(units)}
      style={styles.control}
    >
      <View style={[styles.half, styles[units], chosen && styles.chosen]}>
        <Words
          bold
          size={14}
          allowFontScaling={false}
          tone={chosen ? 'onBlue' : 'blue'}
        >
          {units.toUpperCase()}
        </Words>
      </View>
    </Tappable>
  );
}

const useStyles = themed(theme => ({
  control: { justifyContent: 'center' },
  half: {
    alignItems: 'center',
    paddingVertical: 5,
    borderWidth: 1,
    borderColor: theme.blue,
  },
  ip: { marginLeft: 10, borderTopLeftRadius: 8, borderBottomLeftRadius: 8 },
  si: { marginRight: 10, borderTopRightRadius: 8, borderBottomRightRadius: 8 },
  chosen: { backgroundColor: theme.blue },
}));
