import { ReactElement, useCallback, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../components/Button';
import { Card, useCardWidth } from '../components/Card';
import { Figure } from '../components/Fitted';
import { RevealingScroll } from '../components/form/RevealingScroll';
import { Revert } from '../components/keypad/fingers';
import { KeyName } from '../components/keypad/keyLooks';
import { Keypad } from '../components/keypad/Keypad';
import { TAPE } from '../components/keypad/layouts';
import { EmptyState } from '../components/lists/EmptyState';
import { SubtotalLine, TapeLine } from '../components/lists/TapeLine';
import { GUTTER } from '../components/theme';
import { Words } from '../components/Words';
import { Outcome } from '../state/calculator/expression';
import { Key } from '../state/calculator/keys';
import { outcomeText } from '../state/calculator/readout';
import { Line, linesOf, totalOf } from '../state/calculator/tape';
import { Fault } from '../state/math/fault';
import { pressKey, useCalculator } from '../state/stores/calculator';
import { useSettings, useStrings } from '../state/stores/data';
import {
  chooseLine,
  confirmLine,
  finishRetyping,
  removeLine,
  tapeIn,
} from '../state/stores/tape';
import { causeOf } from '../state/strings/describe';
import { Notices, Page } from './Page';
import { sendText } from './sharing';
import { useKeyboard } from './useKeyboard';

const onKey = (key: KeyName): Revert =>
  key === 'done' || key === '=' ? confirmLine() : pressKey(key as Key, 'tape');

export function TapeScreen(): ReactElement {
  const strings = useStrings();
  const settings = useSettings();
  const width = useCardWidth();
  const state = useCalculator();
  const { calculation, retyping, shifted } = state;
  useEffect(() => finishRetyping, []);
  useKeyboard(
    useCallback(key => useCalculator.getState().retyping && onKey(key), []),
  );

  const { tape, common, headlines } = strings;
  const { tape: moves, chosen } = tapeIn(state);
  const lines = linesOf(moves, settings, chosen);
  const read = (value: Outcome | null): string => {
    const text = value ? outcomeText(value, settings) : '';
    return text instanceof Fault ? headlines[text.headline] : text;
  };
  const textOf = ({ text, amount }: Line): string =>
    amount && !(amount instanceof Fault) ? `${text} (${read(amount)})` : text;
  const total = totalOf(calculation);
  const share = (): Promise<void> =>
    sendText(
      tape.title,
      [
        ...lines
          .filter(line => line.total)
          .map(line =>
            line.isSubtotal
              ? `${tape.subtotal} ${read(line.total)}`
              : textOf(line),
          ),
        `= ${read(total)}`,
      ].join('\n'),
    );
  const chosenState = retyping?.selected ? 'selected' : 'typing';
  return (
    <Page
      title={tape.title}
      subtitle={retyping ? tape.editHint : tape.hint}
      actions={[
        lines.length > 0 && (
          <IconButton
            key="share"
            testID="share-tape"
            icon="share-variant-outline"
            label={common.share}
            onPress={share}
          />
        ),
      ]}
    >
      {lines.length === 0 ? (
        <EmptyState
          icon="receipt-text-outline"
          title={tape.empty}
          hint={tape.emptyHint}
        />
      ) : (
        <RevealingScroll>
          <Words aria-hidden bold size={13} tone="muted" style={styles.soFar}>
            {tape.soFar}
          </Words>
          <Card style={styles.lines}>
            {lines.map((line, place) =>
              line.isSubtotal ? (
                <SubtotalLine
                  key={line.index}
                  name={tape.subtotal}
                  total={read(line.total)}
                />
              ) : (
                <TapeLine
                  key={line.index}
                  testID={`tape-line-${place}`}
                  index={line.index}
                  text={textOf(line)}
                  total={line.total instanceof Fault ? '' : read(line.total)}
                  cause={
                    line.fault && (line.index !== chosen || retyping?.selected)
                      ? causeOf(line.fault, strings)
                      : ''
                  }
                  state={line.index === chosen ? chosenState : 'resting'}
                  onChoose={chooseLine}
                  onRemove={removeLine}
                />
              ),
            )}
          </Card>
        </RevealingScroll>
      )}
      <Notices />
      {total && (
        <Card style={styles.total}>
          <Words tone="muted">{tape.total}</Words>
          <View testID="tape-total">
            <Figure
              bold
              size={28}
              width={width - 64}
              tone={total instanceof Fault ? 'red' : 'ink'}
            >
              {read(total)}
            </Figure>
          </View>
        </Card>
      )}
      {retyping && (
        <Keypad layout={TAPE} prefix="pad" shifted={shifted} onKey={onKey} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  soFar: { paddingRight: 10, textAlign: 'right' },
  lines: { paddingHorizontal: 0 },
  total: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginHorizontal: GUTTER,
    marginVertical: 4,
    paddingVertical: 4,
  },
});
