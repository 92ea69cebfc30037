import { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FieldWords } from '../../state/forms/define/words';
import { useStrings } from '../../state/stores/data';
import { IconButton } from '../Button';
import { Card } from '../Card';
import { Words } from '../Words';
import { FieldLabel } from './FieldLabel';

interface Props {
  readonly id: string;
  readonly words: FieldWords;
  readonly marks: readonly string[];
  readonly onShare: (title: string, text: string) => void;
}

/** Two columns of text, so that 200 marks draw as quickly as 5. */
export function Marks({ id, words, marks, onShare }: Props): ReactElement {
  const { common } = useStrings();
  const [name, hint] = words;
  const numbers = marks.map((_, index) => index + 1);
  const text = [
    `${name}, ${hint}`,
    ...marks.map((mark, index) => `${index + 1}. ${mark}`),
  ].join('\n');
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <FieldLabel words={words} />
        <IconButton
          testID={`share-${id}`}
          icon="share-variant-outline"
          label={`${common.share}: ${name}`}
          onPress={() => onShare(name, text)}
        />
      </View>
      <View style={styles.row}>
        <Words
          aria-hidden
          size={18}
          tone="muted"
          maxFontSizeMultiplier={1.5}
          style={styles.numbers}
        >
          {numbers.join('\n')}
        </Words>
        <Words
          testID={`field-${id}`}
          bold
          size={18}
          tone="blue"
          maxFontSizeMultiplier={1.5}
          style={styles.marks}
        >
          {marks.join('\n')}
        </Words>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 10 },
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  numbers: { lineHeight: 32 },
  marks: { flex: 1, textAlign: 'right', lineHeight: 32 },
});
