import { ReactElement } from 'react';
import { View } from 'react-native';
import { SETTING_OPTIONS, Settings } from '../../state/settings';
import { useStrings } from '../../state/stores/data';
import { Tappable } from '../Button';
import { themed } from '../theme';
import { Words } from '../Words';

interface Props {
  readonly units: Settings['airUnits'];
  readonly onChange: (units: Settings['airUnits']) => void;
}

export function AirUnitsSwitch({ units, onChange }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Tappable
      testID="air-units"
      label={useStrings().panel.airUnits(units === 'si')}
      printed="IP SI"
      onPress={() => onChange(units === 'si' ? 'ip' : 'si')}
      style={styles.control}
    >
      <View style={styles.track}>
        {SETTING_OPTIONS.airUnits.map(option => (
          <Words
            key={option}
            bold
            size={14}
            allowFontScaling={false}
            tone={option === units ? 'onBlue' : 'blue'}
            style={[styles.half, option === units && styles.chosen]}
          >
            {option.toUpperCase()}
          </Words>
        ))}
      </View>
    </Tappable>
  );
}

const useStyles = themed(theme => ({
  control: { justifyContent: 'center' },
  track: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: 8,
    borderColor: theme.blue,
  },
  half: { width: 28, paddingVertical: 5, textAlign: 'center' },
  chosen: { backgroundColor: theme.blue },
}));
