import { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ResultTable as TableText } from '../../state/forms/present/tables';
import { Card } from '../Card';
import { Words } from '../Words';
import { FieldLabel } from './FieldLabel';

/** Each column is one text, so that 200 marks draw as quickly as 5. */
export function ResultTable({
  table: { title, hint, rowNames, columns },
}: {
  readonly table: TableText;
}): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <FieldLabel words={[title, hint]} />
      </View>
      <View style={styles.row}>
        <Words
          aria-hidden
          size={18}
          tone="muted"
          maxFontSizeMultiplier={1.5}
          style={styles.numbers}
        >
          {rowNames.join('\n')}
        </Words>
        {columns.map(({ id, cells }) => (
          <Words
            key={id}
            testID={`field-${id}`}
            bold
            size={18}
            tone="blue"
            maxFontSizeMultiplier={1.5}
            style={styles.cells}
          >
            {cells.join('\n')}
          </Words>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 10 },
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  numbers: { lineHeight: 32 },
  cells: { flex: 1, textAlign: 'right', lineHeight: 32 },
});
