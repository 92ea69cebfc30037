import { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AnswerTexts } from '../../state/forms/present/answers';
import { figureIn, rowName } from '../../state/forms/present/names';
import { Real } from '../../state/math/real';
import { JOB_WORDS } from '../../state/panels/fan/job/words';
import { OUTLETS, outlets } from '../../state/panels/fan/outlets/form';
import { keyRowOf, rowsToSet, Step } from '../../state/panels/fan/outlets/walk';
import { useStrings } from '../../state/stores/data';
import { spoken } from '../../state/strings/spoken';
import type { Strings } from '../../state/strings/types';
import { Card, useCardWidth } from '../Card';
import { Figure, Fitted } from '../Fitted';
import { useAnnouncement } from '../useAnnouncement';
import { Words } from '../Words';

/** Its tag, or "outlet 3" where a bare number would read as an airflow. */
export const outletName = (
  { solution: { sheet } }: AnswerTexts,
  row: number,
  strings: Strings,
): string =>
  sheet.texts.tags?.[row] ||
  rowName(outlets, sheet, OUTLETS, row, strings).toLowerCase();

interface Props {
  readonly answers: AnswerTexts;
  readonly step: Step;
  /** The key's reading is still being typed, so the target is not yet the one to set. */
  readonly isPending: boolean;
  readonly compact: boolean;
}

/** One step of Balance, in figures that can be read from a ladder. */
export function BalanceCard({
  answers,
  step,
  isPending,
  compact,
}: Props): ReactElement {
  const strings = useStrings();
  const words = JOB_WORDS[strings.language];
  const width = useCardWidth();
  const { solution, textOf } = answers;
  const setting = step.does === 'set' ? step : null;
  const target =
    (setting
      ? textOf('targets', setting.turn)
      : step.does === 'openKey' && textOf('keyTarget')) || '';
  const opens =
    setting &&
    solution.columns
      .get('targets')
      ?.[setting.turn]?.exceeds(
        solution.columns.get('readings')?.[setting.row] as Real,
      );
  const [title, detail] = setting
    ? [
        words[opens ? 'openUp' : 'throttle'](
          outletName(answers, setting.row, strings),
        ),
        words.because(
          figureIn(textOf('readings', setting.row) ?? ''),
          textOf('keyShare') ?? '',
        ),
      ]
    : step.does === 'openKey'
      ? [
          words.openUp(outletName(answers, keyRowOf(solution), strings)),
          words.openKeyWhy,
        ]
      : [words.allSet, words.allSetHint];
  useAnnouncement(isPending ? '' : spoken(`${title} ${target}`, strings), null);
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Fitted
          testID="balance-step"
          role="heading"
          aria-level={2}
          bold
          size={20}
          width={width - 56}
          style={styles.title}
        >
          {title}
        </Fitted>
        {setting && (
          <Fitted size={13} width={56} tone="muted">
            {strings.form.countOf(setting.turn + 1, rowsToSet(solution).length)}
          </Fitted>
        )}
      </View>
      {target !== '' && (
        <View testID="balance-target">
          <Figure
            bold={!isPending}
            size={compact ? (setting ? 44 : 30) : 60}
            width={width}
            tone={isPending ? 'muted' : 'blue'}
          >
            {target}
          </Figure>
        </View>
      )}
      {!(compact && setting) && (
        <Words size={13} tone="muted">
          {detail}
        </Words>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 8 },
  row: { flexDirection: 'row', alignItems: 'baseline', gap: 4 },
  title: { flex: 1 },
});
