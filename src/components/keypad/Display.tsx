import { memo, ReactElement, ReactNode, useState } from 'react';
import { Pressable, View } from 'react-native';
import { DisplayLines } from '../../state/calculator/displayLines';
import { useStrings } from '../../state/stores/data';
import { IconButton, Tappable, useSingleTap } from '../Button';
import { Figure, Fitted, grown } from '../Fitted';
import { Icon } from '../Icon';
import { RADIUS, SEALED, themed, TOUCH, usePageWidth } from '../theme';
import { Expression } from './Expression';

const MARGIN = 6;
const PADDING = 10;
const TAPE_ICON = 18;
/** Keeps an empty line at its full height. */
const NO_TEXT = '\u00A0';

interface Actions {
  readonly onSave: () => void;
  readonly onOpenTape: () => void;
}

/** The display's ground, which a key never draws again. A tap anywhere on it opens the tape. */
export function DisplayCard(props: {
  readonly compact: boolean;
  readonly onOpenTape: () => void;
  readonly children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      android_disableSound
      {...useSingleTap(props.onOpenTape)}
      style={[styles.card, props.compact && styles.tight]}
    >
      <View style={styles.hint}>
        <Icon name="receipt-text-outline" size={TAPE_ICON} tone="blue" />
      </View>
      {props.children}
    </Pressable>
  );
}

/** What a screen reader finds in place of the whole card. */
const TapeOpener = memo(
  ({
    height,
    onSave,
    onOpenTape,
  }: Actions & { readonly height: number }): ReactElement => {
    const { tape } = useStrings();
    return (
      <Tappable
        testID="open-tape"
        label={tape.title}
        accessibilityHint={tape.open}
        onPress={onOpenTape}
        onLongPress={onSave}
        style={[useStyles().opener, { height }]}
      >
        <View />
      </Tappable>
    );
  },
);

interface Props extends Actions {
  readonly lines: DisplayLines;
  /** For a screen with little room. */
  readonly compact: boolean;
}

export function Display({
  lines,
  compact,
  onSave,
  onOpenTape,
}: Props): ReactElement {
  const styles = useStyles();
  const { saved } = useStrings();
  const [room, setRoom] = useState(0);
  const width = usePageWidth() - 2 * (MARGIN + PADDING);
  const { phase, detailIs } = lines;
  const main = {
    testID: 'display',
    role: 'img',
    'aria-label': lines.spoken,
    width,
    style: styles.right,
  } as const;

  return (
    <>
      <Expression
        pieces={lines.expression}
        earlier={lines.previous}
        isPending={phase === 'editing'}
        width={width - TOUCH + PADDING}
        room={room}
        onRoom={setRoom}
      />
      {phase === 'error' ? (
        <Fitted {...main} size={(compact ? 24 : 36) / grown(1)} bold tone="red">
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
      <TapeOpener height={room} onSave={onSave} onOpenTape={onOpenTape} />
      {phase === 'finished' && (
        <IconButton
          testID="save-result"
          icon="bookmark-plus-outline"
          label={saved.saveResult}
          onPress={onSave}
          style={styles.save}
        />
      )}
    </>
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
  right: { textAlign: 'right' },
  opener: { position: 'absolute', top: 0, right: 0, left: TOUCH - 4 },
  save: { position: 'absolute', top: -4, left: -4 },
}));
