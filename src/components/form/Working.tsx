import { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Line } from '../../state/forms/present/names';
import { useStrings } from '../../state/stores/data';
import { Words } from '../Words';

export function Working({
  lines,
}: {
  readonly lines: readonly Line[];
}): ReactElement {
  return (
    <View testID="working-lines" style={styles.lines}>
      {lines.map(([name, sum]) => (
        <View key={name}>
          <Words size={13} bold tone="muted">
            {name}
          </Words>
          <Words size={14}>{sum}</Words>
        </View>
      ))}
      <Words size={12} tone="muted">
        {useStrings().form.workingNote}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({ lines: { gap: 8 } });
