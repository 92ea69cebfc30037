import { ReactElement, ReactNode, useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { TextButton } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { BalanceCard, outletName } from '../../components/fan/BalanceCard';
import { FieldBox } from '../../components/form/FieldBox';
import { FieldLabel } from '../../components/form/FieldLabel';
import { Remark } from '../../components/form/Remark';
import { Revert } from '../../components/keypad/fingers';
import { KeyName } from '../../components/keypad/keyLooks';
import { BALANCING } from '../../components/keypad/layouts';
import { GUTTER, usePageHeight } from '../../components/theme';
import { fieldIn } from '../../state/forms/define/layout';
import { PadKey } from '../../state/forms/edit/pad';
import { answersOf } from '../../state/forms/present/answers';
import { failureMessage, messagesOf } from '../../state/forms/present/messages';
import { figureIn } from '../../state/forms/present/names';
import { cellOf, viewOf } from '../../state/forms/present/view';
import { without } from '../../state/forms/sheet';
import { Failure } from '../../state/forms/solve/failure';
import { outcomeOf, solutionOf } from '../../state/forms/solve/solve';
import { JOB_WORDS } from '../../state/panels/fan/job/words';
import { outlets } from '../../state/panels/fan/outlets/form';
import {
  keyRowOf,
  outletTag,
  rowsToSet,
  stepsOf,
} from '../../state/panels/fan/outlets/walk';
import {
  advanceBalance,
  goToBalanceStep,
  stopBalancing,
  useBalanceStep,
} from '../../state/stores/balance';
import { useSettings, useStrings } from '../../state/stores/data';
import { pressPadKey } from '../../state/stores/forms';
import { useEditor } from '../../state/stores/jobs';
import { Notices } from '../Page';
import { formActions } from '../panel/formActions';
import { FormDock } from '../panel/FormDock';
import { useReselectOnLeaving } from '../panel/useReselectOnLeaving';
import { jobActions } from './buttons';

/** On a shorter page, the target leaves out its reason. */
const ROOMY_HEIGHT = 600;
const MOST_AHEAD = 4;

const onKey = (key: KeyName): Revert =>
  key === 'done' || key === 'solve' || key === 'next'
    ? advanceBalance()
    : pressPadKey(outlets, key as PadKey);

/** One damper at a time, with the key's reading to take again before each. */
export function BalancePane(): ReactNode {
  const strings = useStrings();
  const settings = useSettings();
  const words = JOB_WORDS[strings.language];
  const editor = useEditor(outlets);
  const compact = usePageHeight() < ROOMY_HEIGHT;
  const at = useBalanceStep();
  const actions = useMemo(() => formActions(outlets, strings), [strings]);
  useReselectOnLeaving(outlets);
  const { sheet } = editor;
  const outcome = outcomeOf(outlets, sheet, settings);
  const failed = outcome instanceof Failure;
  const solution = failed
    ? solutionOf(outlets, without(sheet, ['keyAgain']), settings)
    : outcome;
  const step = solution && stepsOf(solution)[at];
  const button = (
    testID: string,
    label: string,
    onPress: () => void,
  ): ReactElement => (
    <TextButton
      testID={testID}
      label={label}
      onPress={onPress}
      style={styles.button}
    />
  );
  const stop = button('balance-stop', words.stop, stopBalancing);
  if (!solution || !step) {
    return stop;
  }
  const answers = answersOf(solution);
  const view = viewOf(outlets, editor, settings);
  const key = keyRowOf(solution);
  const keyName = words.key(outletName(answers, key, strings));
  const ahead = rowsToSet(solution).slice(
    step.does === 'set' ? step.turn + 1 : 0,
  );
  const named = ahead.slice(0, MOST_AHEAD).map(row => outletTag(sheet, row));
  const isOver = step.does === 'finish';
  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        <BalanceCard
          answers={answers}
          step={step}
          isPending={step.does === 'set' && (!editor.selected || failed)}
          compact={compact}
        />
        {!isOver && (
          <View style={styles.row}>
            <FieldLabel
              words={[
                keyName,
                words.keyWas(figureIn(answers.textOf('readings', key) ?? '')),
              ]}
            />
            <FieldBox
              {...cellOf(view, fieldIn(view.variant, 'keyAgain'))}
              id="keyAgain"
              testID="field-keyAgain"
              name={keyName}
              width={130}
              actions={actions}
            />
          </View>
        )}
        <View style={styles.row}>
          <View style={styles.ahead}>
            {!isOver && named.length > 0 && (
              <Remark
                text={words.then(
                  named.join(', ') + (ahead.length > MOST_AHEAD ? ', …' : ''),
                )}
              />
            )}
          </View>
          {at > 0 &&
            button('balance-previous', words.previous, () =>
              goToBalanceStep(at - 1),
            )}
          {stop}
        </View>
      </ScrollView>
      <Notices />
      {isOver ? (
        <ButtonRow
          actions={[
            { ...jobActions(strings.language).readAgain, filled: true },
          ]}
        />
      ) : (
        <FormDock
          layout={BALANCING}
          onKey={onKey}
          message={
            failed && editor.selected
              ? failureMessage(outlets, sheet, outcome, settings, strings)
              : editor.selected
                ? messagesOf(answers, sheet, strings).find(
                    ({ id }) => id === 'oddKey',
                  )
                : undefined
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: 5, paddingHorizontal: GUTTER, paddingVertical: 6 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 5,
  },
  ahead: { flexGrow: 1, flexBasis: 90 },
  button: { paddingHorizontal: 10 },
});
