import { ReactElement } from 'react';
import { TextInput, TextInputProps, View } from 'react-native';
import { scalable } from './platform/textScale';
import { noteTap } from './secondTap';
import { FONTS, RADIUS, themed, TOUCH, useTheme } from './theme';
import { Words } from './Words';

interface Props extends TextInputProps {
  readonly label: string;
  readonly problem?: string | null;
}

export function TextField({
  label,
  problem,
  onChangeText,
  ...rest
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Words size={13} bold>
        {label}
      </Words>
      <TextInput
        {...rest}
        aria-label={label}
        placeholderTextColor={useTheme().muted}
        onChangeText={text => {
          noteTap(null);
          onChangeText?.(text);
        }}
        style={[styles.input, Boolean(problem) && styles.invalid]}
      />
      {problem && (
        <Words role="alert" size={13} tone="red">
          {problem}
        </Words>
      )}
    </View>
  );
}

const useStyles = themed(theme => ({
  field: { gap: 4 },
  input: {
    minHeight: TOUCH,
    padding: 10,
    textAlignVertical: 'top',
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: theme.outline,
    backgroundColor: theme.surface,
    color: theme.ink,
    fontFamily: FONTS.regular,
    fontSize: scalable(16),
  },
  invalid: { borderColor: theme.red },
}));
