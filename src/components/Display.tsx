import { ReactElement } from 'react';
import { View } from 'react-native';
import { DisplayLines } from '../state/calculator/displayLines';
import { useStrings } from '../state/stores/data';
import { IconButton } from './Button';
import { Figure, Fitted, grown } from './Fitted';
import { tailOf } from './textWidth';
import { RADIUS, themed, TOUCH, usePageWidth } from './theme';
import { Words } from './Words';

const MARGIN = 6;
const PADDING = 10;
const EXPRESSION_SIZE = 15;
/** Keeps an empty line at its full height. */
const NO_TEXT = '\u00A0';

interface Props {
  readonly lines: DisplayLines;
  readonly onSave: () => void;
}

export function Display({ lines, onSave }: Props): ReactElement {
  const styles = useStyles();
  const { saved } = useStrings();
  const width = usePageWidth() - 2 * (MARGIN + PADDING);
  const { phase, prompting } = lines;
  const ems = (width - TOUCH + PADDING) / grown(EXPRESSION_SIZE);
  const main = { testID: 'display', width, style: styles.right };
  return (
    <View style={styles.card}>
      <Words
        testID="expression"
        size={grown(EXPRESSION_SIZE)}
        allowFontScaling={false}
        numberOfLines={1}
        tone="muted"
        style={styles.right}
      >
        {tailOf(lines.expression, ems) || NO_TEXT}
      </Words>
      <View accessible role="img" aria-label={lines.spoken}>
        {phase === 'error' ? (
          <Fitted {...main} size={36} bold tone="red">
            {lines.main}
          </Fitted>
        ) : (
          <Figure
            {...main}
            size={44}
            bold={phase === 'answer'}
            tone={phase === 'answer' ? 'ink' : 'muted'}
          >
            {lines.main}
          </Figure>
        )}
      </View>
      <Fitted
        testID="detail"
        size={14}
        width={width}
        bold={prompting}
        tone={prompting ? 'amber' : phase === 'error' ? 'red' : 'muted'}
        style={styles.right}
      >
        {lines.detail || NO_TEXT}
      </Fitted>
      {phase === 'answer' && (
        <IconButton
          testID="save-result"
          icon="bookmark-plus-outline"
          label={saved.saveResult}
          onPress={onSave}
          style={styles.save}
        />
      )}
    </View>
  );
}

const useStyles = themed(theme => ({
  card: {
    flex: 1,
    justifyContent: 'space-between',
    marginHorizontal: MARGIN,
    paddingHorizontal: PADDING,
    paddingVertical: 6,
    borderRadius: RADIUS,
    backgroundColor: theme.surface,
  },
  right: { textAlign: 'right' },
  save: { position: 'absolute', top: -4, left: -4 },
}));
