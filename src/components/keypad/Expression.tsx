import equal from 'fast-deep-equal';
import { memo, ReactElement } from 'react';
import { Text, View } from 'react-native';
import { Piece } from '../../state/calculator/displayLines';
import { grown } from '../Fitted';
import { themed } from '../theme';
import { lineHeightOf, Words } from '../Words';
import { wrap } from './wrap';

const SIZE = 15;
const PREVIOUS_SHARE = 0.8;

interface Props {
  readonly pieces: readonly Piece[];
  /** The last calculation, shown above while there is room. */
  readonly earlier: string;
  readonly isPending: boolean;
  readonly width: number;
  /** The height that it was last given. */
  readonly room: number;
  readonly onRoom: (height: number) => void;
}

/** The sum so far, in as many of its last lines as fit. */
export const Expression = memo(
  ({
    pieces,
    earlier,
    isPending,
    width,
    room,
    onRoom,
  }: Props): ReactElement => {
    const styles = useStyles();
    const size = grown(SIZE);
    const ems = width / size;
    const count = Math.max(1, Math.floor(room / lineHeightOf(size)));
    const expression = wrap(pieces, ems, count);
    const [previous] =
      earlier && expression.length < count
        ? wrap([{ text: earlier, marked: false }], ems / PREVIOUS_SHARE, 1)
        : [];

    return (
      <View
        style={styles.tape}
        onLayout={({ nativeEvent }) => onRoom(nativeEvent.layout.height)}
      >
        {previous && (
          <Words
            allowFontScaling={false}
            testID="previous"
            size={PREVIOUS_SHARE * size}
            tone="muted"
            style={[styles.previous, { width }]}
          >
            {previous.map(({ text }) => text).join('')}
          </Words>
        )}
        <Words
          allowFontScaling={false}
          style={styles.right}
          testID="expression"
          size={size}
          tone={isPending ? 'ink' : 'muted'}
        >
          {expression.flatMap((row, at) => [
            at > 0 && '\n',
            row.map(({ text, marked }, index) =>
              marked ? (
                <Text key={index} testID="marked-term" style={styles.marked}>
                  {text}
                </Text>
              ) : (
                text
              ),
            ),
          ])}
        </Words>
      </View>
    );
  },
  equal,
);

const useStyles = themed(theme => ({
  tape: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  previous: {
    marginLeft: 'auto',
    textAlign: 'right',
    marginBottom: 1,
    paddingBottom: 2,
    borderBottomWidth: 1,
    borderColor: theme.line,
  },
  marked: { color: theme.red, textDecorationLine: 'underline' },
  right: { textAlign: 'right' },
}));
