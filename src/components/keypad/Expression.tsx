import equal from 'fast-deep-equal';
import { memo, ReactElement } from 'react';
import { Text, View } from 'react-native';
import { Piece } from '../../state/calculator/displayLines';
import { grown } from '../Fitted';
import { themed } from '../theme';
import { Words } from '../Words';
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
    const count = Math.max(1, Math.floor(room / Math.ceil(size * 1.25)));
    const expression = wrap(pieces, ems, count);
    const previous =
      earlier && expression.length < count
        ? wrap([{ text: earlier, marked: false }], ems / PREVIOUS_SHARE, 1)
        : [];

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
      <View
        style={styles.tape}
        onLayout={({ nativeEvent }) => onRoom(nativeEvent.layout.height)}
      >
        {previous.length > 0 && (
          <View testID="previous" style={[styles.previous, { width }]}>
            {draw(previous, 'muted', PREVIOUS_SHARE * size)}
          </View>
        )}
        <View testID="expression">
          {draw(expression, isPending ? 'ink' : 'muted')}
        </View>
      </View>
    );
  },
  equal,
);

const useStyles = themed(theme => ({
  tape: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  previous: {
    alignSelf: 'flex-end',
    marginBottom: 1,
    paddingBottom: 2,
    borderBottomWidth: 1,
    borderColor: theme.line,
  },
  marked: { color: theme.red, textDecorationLine: 'underline' },
  right: { textAlign: 'right' },
}));
