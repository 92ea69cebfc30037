/** What the fan job asks before it changes anything. */
import { ReactElement } from 'react';
import { OptionsDialog } from '../../components/dialogs/OptionsDialog';
import { Phrases } from '../../components/Phrases';
import { Words } from '../../components/Words';
import { Figure, linesOf, wordsOf } from '../../state/forms/present/names';
import { fanLaws } from '../../state/panels/fan/fanLaws/form';
import { ownValues, settingOf } from '../../state/panels/fan/job/job';
import { JOB_WORDS } from '../../state/panels/fan/job/words';
import {
  currentSettings,
  useSettings,
  useStrings,
} from '../../state/stores/data';
import {
  carryToFanLaws,
  fanJob,
  showAnyError,
  startMeasuringAgain,
} from '../../state/stores/fan';
import { closeDialog, showDialog } from '../DialogScreen';

function SameFanDialog({
  held,
}: {
  readonly held: readonly Figure[];
}): ReactElement {
  const strings = useStrings();
  const words = JOB_WORDS[strings.language];
  return (
    <OptionsDialog
      title={words.isSameFan}
      onClose={closeDialog}
      options={[
        {
          testID: 'same-fan',
          label: words.sameFan,
          onPress: () => carryToFanLaws('same'),
        },
        {
          testID: 'other-fan',
          label: words.otherFan,
          onPress: () => carryToFanLaws('other'),
        },
      ]}
    >
      {held.length > 0 && (
        <Phrases label={words.holds} lines={linesOf(fanLaws, held, strings)} />
      )}
      {fanJob().before && <Words size={14}>{words.holdsBefore}</Words>}
    </OptionsDialog>
  );
}

export function askAndCarry(): void {
  const held = ownValues(fanJob(), currentSettings());
  if (held.length > 0 || fanJob().before) {
    showDialog(<SameFanDialog held={held} />);
  } else {
    carryToFanLaws();
  }
}

function SettingDialog(): ReactElement {
  const strings = useStrings();
  const words = JOB_WORDS[strings.language];
  const job = fanJob();
  const { id, options } = settingOf(job, useSettings());
  return (
    <OptionsDialog
      title={words.whatWasSet}
      onClose={closeDialog}
      options={[
        ...options.map(({ is, input, text }) => ({
          testID: `set-${is}`,
          label: `${text}, ${words[is]}`,
          onPress: () => startMeasuringAgain(id, input),
        })),
        {
          testID: 'set-other',
          label: words.typeIt,
          onPress: () => startMeasuringAgain(id, 'ask'),
        },
        options.length === 0 && {
          testID: 'set-none',
          label: words.skipIt,
          onPress: () => startMeasuringAgain(id, null),
        },
      ]}
    >
      <Words tone="muted">
        {job.before ? words.replacesAfter : words.keepsBefore}
      </Words>
      <Words bold>{wordsOf(fanLaws, id, strings)[0]}</Words>
    </OptionsDialog>
  );
}

export function askAndMeasureAgain(): void {
  if (!showAnyError()) {
    showDialog(<SettingDialog />);
  }
}
