import { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Line } from '../../state/forms/present/names';
import { textScale } from '../platform/textScale';
import { Words } from '../Words';

interface Props {
  readonly lines: readonly Line[];
  readonly solved?: boolean;
}

/** Labels on the left and values on the right, one to a line. */
export function ValueLines({ lines, solved = false }: Props): ReactElement {
  return (
    <View>
      {lines.map(([label, value]) => (
        <View key={label} style={styles.line}>
          <Words size={14} tone={solved ? 'ink' : 'muted'} style={styles.label}>
            {label}
          </Words>
          <Words
            bold={solved}
            tone={solved ? 'blue' : 'ink'}
            style={styles.value}
          >
            {value}
          </Words>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: 10,
    paddingVertical: 1,
  },
  label: { flexGrow: 1, flexShrink: 1, flexBasis: 110 * textScale() },
  value: { flexShrink: 1, textAlign: 'right' },
});
