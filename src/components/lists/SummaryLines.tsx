import { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { cutTo, emsOf, phrasesWithin } from '../../state/format/textWidth';
import { useStrings } from '../../state/stores/data';
import { Summary } from '../../state/stores/summaries';
import { Figure, Fitted, grown } from '../Fitted';
import { wrap } from '../keypad/wrap';
import { TOUCH, usePageWidth } from '../theme';
import { Words } from '../Words';

const INSET = 16;
const SMALL = 13;
const TINY = 11;

/** The summary cut to one line for each part, and all of that as it is printed. */
export function useSummaryLines(
  { title, time = '', isExpression, answer, warning, phrases }: Summary,
  unsaved: boolean,
): { lines: ReactElement; printed: string } {
  const { lists } = useStrings();
  const width = usePageWidth() - TOUCH - INSET;
  const ems = width / grown(SMALL);
  const timeWidth = Math.ceil(emsOf(time) * TINY);
  const name = isExpression
    ? wrap(
        title.split(/ (?=[+−] )/).map(text => ({ text, marked: false })),
        ems,
        2,
      )
        .map(row =>
          row
            .map(({ text }) => text)
            .join('')
            .trim(),
        )
        .join('\n')
    : cutTo(title, (width - timeWidth) / SMALL);
  const warned = warning && cutTo(warning.text, width / 10);
  const last = phrasesWithin(
    [unsaved ? lists.unsaved : '', ...phrases],
    ems * 1.06,
  );
  return {
    printed: [name, time, answer, warned, last].filter(Boolean).join(' '),
    lines: (
      <>
        {isExpression ? (
          <Words size={grown(SMALL)} allowFontScaling={false}>
            {name}
          </Words>
        ) : (
          <View style={styles.first}>
            <Fitted bold size={15} width={width - timeWidth}>
              {name}
            </Fitted>
            <Words size={TINY} tone="muted" allowFontScaling={false}>
              {time}
            </Words>
          </View>
        )}
        <Figure bold size={18} width={width} tone="blue">
          {answer}
        </Figure>
        {warning && warned && (
          <Fitted bold size={SMALL} width={width} tone={warning.tone}>
            {warned}
          </Fitted>
        )}
        <Words
          size={grown(SMALL)}
          allowFontScaling={false}
          tone={unsaved ? 'amber' : 'muted'}
        >
          {last}
        </Words>
      </>
    ),
  };
}

const styles = StyleSheet.create({
  first: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
});
