/** What the fan job asks before it changes anything. */
import { ReactElement } from 'react';
import { OptionsDialog } from '../../components/dialogs/OptionsDialog';
import { Phrases } from '../../components/Phrases';
import { Words } from '../../components/Words';
import { Form } from '../../state/forms/define/form';
import { Line, linesOf, wordsOf } from '../../state/forms/present/names';
import { fanLaws } from '../../state/panels/fan/fanLaws/form';
import { driveSettingOf } from '../../state/panels/fan/job/driveSetting';
import { Source } from '../../state/panels/fan/job/link';
import { hasPlannedChange } from '../../state/panels/fan/job/rounds';
import { typedElsewhere, untiedValues } from '../../state/panels/fan/job/steps';
import { JOB_WORDS } from '../../state/panels/fan/job/words';
import { outlets } from '../../state/panels/fan/outlets/form';
import { currentSettings, currentStrings } from '../../state/stores/data';
import {
  fanJob,
  showAnyUnsettled,
  solveAsAnotherFan,
  solveAsSameFan,
  startMeasuringAgain,
  startReadingAgain,
  takeIntoFanLaws,
} from '../../state/stores/fan';
import { closeDialog, showDialog } from '../DialogScreen';
import { AskStillUse } from '../panel/askAndSolve';
import { afterUpdating } from '../saving/askToUpdate';

/** With more, the answers would be out of view on a small phone. */
const MOST_NAMED = 8;

function sameFanDialog(
  lines: readonly Line[],
  onSame: () => void,
  onOther: () => void,
): ReactElement {
  const words = JOB_WORDS[currentStrings().language];
  return (
    <OptionsDialog
      title={words.isSameFan}
      onClose={closeDialog}
      options={[
        { testID: 'same-fan', label: words.sameFan, onPress: onSame },
        { testID: 'other-fan', label: words.otherFan, onPress: onOther },
      ]}
    >
      {lines.length > 0 && (
        <Phrases
          label={words.holds}
          lines={
            lines.length > MOST_NAMED
              ? [...lines.slice(0, MOST_NAMED), ['…', '']]
              : lines
          }
        />
      )}
      <Words size={13} tone="muted">
        {words.holdsMore}
      </Words>
    </OptionsDialog>
  );
}

export const askIfSameFan: AskStillUse = (form, lines, solve) =>
  sameFanDialog(
    [
      ...lines,
      ...typedElsewhere(fanJob(), form, currentSettings()).flatMap(
        ([other, figures]) => linesOf(other, figures, currentStrings()),
      ),
    ],
    () => solve(solveAsSameFan),
    () => solve(solveAsAnotherFan),
  );

export function askAndTake(source: Source): void {
  const held =
    source.to === 'cfm1' ? untiedValues(fanJob(), currentSettings()) : [];
  if (held.length === 0) {
    takeIntoFanLaws(source);
    return;
  }
  showDialog(
    sameFanDialog(
      linesOf(fanLaws, held, currentStrings()),
      () => takeIntoFanLaws(source),
      () => afterUpdating([fanLaws], () => takeIntoFanLaws(source, false)),
    ),
  );
}

export function askAndMeasureAgain(startAt?: Form): void {
  if (showAnyUnsettled()) {
    return;
  }
  const strings = currentStrings();
  const words = JOB_WORDS[strings.language];
  const job = fanJob();
  const setting = driveSettingOf(job, currentSettings());
  const options = setting?.options ?? [];
  // Read again has just asked.
  if (startAt && !setting) {
    startMeasuringAgain(null, null, startAt);
    return;
  }
  showDialog(
    <OptionsDialog
      title={setting ? words.whatWasSet : words.measureAgain}
      onClose={closeDialog}
      options={[
        ...options.map(({ is, input, text }) => ({
          testID: `set-${is}`,
          label: `${text}, ${words[is]}`,
          onPress: () => startMeasuringAgain(setting, input, startAt),
        })),
        setting !== null && {
          testID: 'set-other',
          label: words.typeIt,
          onPress: () => startMeasuringAgain(setting, 'ask'),
        },
        options.length === 0 && {
          testID: 'set-none',
          label: setting ? words.skipIt : words.measureAgain,
          onPress: () => startMeasuringAgain(setting, null, startAt),
        },
      ]}
    >
      <Words tone="muted">
        {job.before ? words.replacesAfter : words.keepsBefore}
      </Words>
      {setting && (
        <Words bold>{wordsOf(fanLaws, setting.id, strings)[0]}</Words>
      )}
    </OptionsDialog>,
  );
}

export function askAndReadAgain(): void {
  if (!hasPlannedChange(fanJob())) {
    startReadingAgain();
    return;
  }
  const words = JOB_WORDS[currentStrings().language];
  showDialog(
    <OptionsDialog
      title={words.wasChangeMade}
      onClose={closeDialog}
      options={[
        {
          testID: 'change-made',
          label: words.changeWasMade,
          onPress: () => askAndMeasureAgain(outlets),
        },
        {
          testID: 'change-not-made',
          label: words.changeWasNotMade,
          onPress: startReadingAgain,
        },
      ]}
    >
      <Words tone="muted">{words.changeIsPlanned}</Words>
    </OptionsDialog>,
  );
}
