import { ReactElement, useState } from 'react';
import { Pressable, Text, View } from 'react-native';
import { DisplayLines, Piece } from '../../state/calculator/displayLines';
import { useStrings } from '../../state/stores/data';
import { IconButton, Tappable, useSingleTap } from '../Button';
import { Figure, Fitted, grown } from '../Fitted';
import { Icon } from '../Icon';
import { RADIUS, SEALED, themed, TOUCH, usePageWidth } from '../theme';
import { Words } from '../Words';
import { wrap } from './wrap';

const MARGIN = 6;
const PADDING = 10;
const EXPRESSION_SIZE = 15;
const TAPE_ICON = 18;
const PREVIOUS_SHARE = 0.8;
/** Keeps an empty line at its full height. */
const NO_TEXT = '\u00A0';

interface Props {
  readonly lines: DisplayLines;
  /** For a screen with little room. */
  readonly compact: boolean;
  readonly onSave: () => void;
  readonly onOpenTape: () => void;
}

export function Display({
  lines,
  compact,
  onSave,
  onOpenTape,
}: Props): ReactElement {
  const styles = useStyles();
  const { saved, tape } = useStrings();
  const tapsAnywhere = useSingleTap(onOpenTape);
  const [room, setRoom] = useState(0);
  const width = usePageWidth() - 2 * (MARGIN + PADDING);
  const { phase, detailIs } = lines;
  const size = grown(EXPRESSION_SIZE);
  const ems = (width - TOUCH + PADDING) / size;
  const count = Math.max(1, Math.floor(room / Math.ceil(size * 1.25)));
  const expression = wrap(lines.expression, ems, count);
  const previous =
    lines.previous && expression.length < count
      ? wrap([{ text: lines.previous, marked: false }], ems / PREVIOUS_SHARE, 1)
      : [];
  const main = { testID: 'display', width, style: styles.right };

  const draw = (
    rows: readonly Piece[][],
    tone: 'muted' | 'ink',
    fontSize = size,
  ): ReactElement[] =>
    rows.map((row, at) => (
      <Words
        key={at}
        size={fontSize}
        allowFontScaling={false}
        tone={tone}
        style={styles.right}
      >
        {row.map(({ text, marked }, index) =>
          marked ? (
            <Text key={index} testID="marked-term" style={styles.marked}>
              {text}
            </Text>
          ) : (
            text
          ),
        )}
      </Words>
    ));

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      android_disableSound
      {...tapsAnywhere}
      style={[styles.card, compact && styles.tight]}
    >
      <View
        style={styles.tape}
        onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}
      >
        {previous.length > 0 && (
          <View testID="previous" style={styles.previous}>
            {draw(previous, 'muted', PREVIOUS_SHARE * size)}
          </View>
        )}
        <View testID="expression">
          {draw(expression, phase === 'editing' ? 'ink' : 'muted')}
        </View>
      </View>
      <View accessible role="img" aria-label={lines.spoken}>
        {phase === 'error' ? (
          <Fitted
            {...main}
            size={(compact ? 24 : 36) / grown(1)}
            bold
            tone="red"
          >
            {lines.main}
          </Fitted>
        ) : (
          <Figure
            {...main}
            size={(compact ? 28 : 44) / grown(1)}
            bold={phase === 'finished'}
            tone={phase === 'finished' ? 'ink' : 'muted'}
          >
            {lines.main}
          </Figure>
        )}
      </View>
      <Fitted
        testID="detail"
        size={compact ? 12 : 14}
        width={width - TAPE_ICON - 2}
        bold={detailIs === 'prompt'}
        tone={DETAIL_TONES[detailIs]}
        style={styles.right}
      >
        {lines.detail || NO_TEXT}
      </Fitted>
      <View style={styles.hint}>
        <Icon name="receipt-text-outline" size={TAPE_ICON} tone="blue" />
      </View>
      {lines.expression.length > 0 && (
        <Tappable
          testID="open-tape"
          label={tape.title}
          accessibilityHint={tape.open}
          onPress={onOpenTape}
          onLongPress={onSave}
          style={[styles.opener, { height: room }]}
        >
          <View />
        </Tappable>
      )}
      {phase === 'finished' && (
        <IconButton
          testID="save-result"
          icon="bookmark-plus-outline"
          label={saved.saveResult}
          onPress={onSave}
          style={styles.save}
        />
      )}
    </Pressable>
  );
}

const DETAIL_TONES = { note: 'muted', prompt: 'amber', cause: 'red' } as const;

const useStyles = themed(theme => ({
  card: {
    ...SEALED,
    marginHorizontal: MARGIN,
    paddingHorizontal: PADDING,
    paddingVertical: 4,
    borderRadius: RADIUS,
    backgroundColor: theme.surface,
  },
  tight: { paddingVertical: 1 },
  hint: { position: 'absolute', left: PADDING - 4, bottom: 3 },
  tape: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  previous: {
    marginLeft: TOUCH - PADDING,
    marginBottom: 1,
    paddingBottom: 2,
    borderBottomWidth: 1,
    borderColor: theme.line,
  },
  marked: { color: theme.red, textDecorationLine: 'underline' },
  right: { textAlign: 'right' },
  opener: { position: 'absolute', top: 0, right: 0, left: TOUCH - 4 },
  save: { position: 'absolute', top: -4, left: -4 },
}));
