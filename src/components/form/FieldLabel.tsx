import { memo, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FieldWords } from '../../state/forms/define/words';
import { textScale } from '../platform/textScale';
import { Words } from '../Words';

interface Props {
  readonly words: FieldWords;
  /** With less room than this, it goes above what it labels. */
  readonly room?: number;
}

export const FieldLabel = memo(
  ({ words: [name, hint], room = 118 }: Props): ReactElement => (
    <View style={[styles.label, { flexBasis: room * textScale() }]}>
      <Words bold>{name}</Words>
      {hint && (
        <Words size={12} tone="muted">
          {hint}
        </Words>
      )}
    </View>
  ),
);

const styles = StyleSheet.create({
  label: { flexGrow: 1, flexShrink: 1, alignSelf: 'center' },
});
