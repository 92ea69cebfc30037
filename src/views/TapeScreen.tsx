import { ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../components/Button';
import { Card, CARD_PADDING } from '../components/Card';
import { Figure } from '../components/Fitted';
import { RevealingScroll } from '../components/form/RevealingScroll';
import { KeyName } from '../components/keypad/keyLooks';
import { Keypad } from '../components/keypad/Keypad';
import { TAPE } from '../components/keypad/layouts';
import { EmptyState } from '../components/lists/EmptyState';
import { TapeLine } from '../components/lists/TapeLine';
import { GUTTER, usePageWidth } from '../components/theme';
import { Words } from '../components/Words';
import { Outcome } from '../state/calculator/expression';
import { Key } from '../state/calculator/keys';
import { outcomeText } from '../state/calculator/readout';
import { linesOf, linesWhile, totalOf } from '../state/calculator/tape';
import { Fault } from '../state/math/fault';
import { useCalculator } from '../state/stores/calculator';
import { useSettings, useStrings } from '../state/stores/data';
import {
  chooseLine,
  finishRetyping,
  pressTapeKey,
  removeLine,
  useTape,
} from '../state/stores/tape';
import { causeOf } from '../state/strings/describe';
import { Notices, Page } from './Page';
import { sendText } from './sharing';
import { useKeyboard } from './useKeyboard';

const onKey = (key: KeyName): void =>
  pressTapeKey(key === 'done' ? '=' : (key as Key));

export function TapeScreen(): ReactElement {
  const strings = useStrings();
  const settings = useSettings();
  const width = usePageWidth() - 2 * (GUTTER + CARD_PADDING);
  const calculation = useCalculator(state => state.calculation);
  const { retyping, shifted, isChanged } = useTape();
  useEffect(() => finishRetyping, []);
  useKeyboard(onKey);

  const { tape, common, headlines } = strings;
  const { lines, chosen } = retyping
    ? linesWhile(retyping, settings)
    : { lines: linesOf(calculation, settings), chosen: -1 };
  const read = (value: Outcome | null): string => {
    const text = value ? outcomeText(value, settings) : '';
    return text instanceof Fault ? headlines[text.headline] : text;
  };
  const total = totalOf(calculation);
  const share = (): Promise<void> =>
    sendText(
      tape.title,
      [...lines.map(({ text }) => text), `= ${read(total)}`].join('\n'),
    );
  const chosenState =
    retyping?.line === retyping?.original ? 'selected' : 'typing';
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
        <EmptyState icon="history" title={tape.empty} hint={tape.emptyHint} />
      ) : (
        <RevealingScroll>
          <Words aria-hidden bold size={13} tone="muted" style={styles.soFar}>
            {tape.soFar}
          </Words>
          <Card style={styles.lines}>
            {lines.map((line, index) => (
              <TapeLine
                key={index}
                index={index}
                text={line.text}
                total={line.total instanceof Fault ? '' : read(line.total)}
                cause={
                  line.fault &&
                  !(index === chosen && isChanged && chosenState === 'typing')
                    ? causeOf(line.fault, strings)
                    : ''
                }
                state={index === chosen ? chosenState : 'resting'}
                onChoose={chooseLine}
                onRemove={removeLine}
              />
            ))}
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
