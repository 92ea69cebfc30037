import { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Line } from '../state/forms/present/names';
import { Tone } from './theme';
import { Words } from './Words';

interface Props {
  readonly lines: readonly Line[];
  /** Goes before them. */
  readonly label?: string;
  readonly tone?: Tone;
  readonly testID?: string;
}

/** Named values in a paragraph. Each wraps whole, since half a length at the end of a line reads as a length. */
export function Phrases({ lines, label, tone, testID }: Props): ReactElement {
  const texts = lines.map(
    (line, index) => line.join(' ') + (index < lines.length - 1 ? ' · ' : ''),
  );
  return (
    <View testID={testID} style={styles.paragraph}>
      {[...(label ? [`${label} `] : []), ...texts].map((text, index) => (
        <Words key={index} size={13} tone={tone} style={styles.phrase}>
          {text}
        </Words>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  paragraph: { flexDirection: 'row', flexWrap: 'wrap' },
  phrase: { flexShrink: 1 },
});
