import { ReactElement } from 'react';
import { Action } from '../../components/ButtonRow';
import { UnitsButton } from '../../components/form/UnitsButton';
import { Form } from '../../state/forms/define/form';
import { fanLaws } from '../../state/panels/fan/fanLaws/form';
import { JOB_WORDS } from '../../state/panels/fan/job/words';
import { traverse } from '../../state/panels/fan/traverse/form';
import { SETTING_OPTIONS } from '../../state/settings';
import { database, useSettings, useStrings } from '../../state/stores/data';
import { startNewFan } from '../../state/stores/fan';
import { FormPane } from '../panel/FormPane';
import { Panel } from '../panel/Panel';
import { CarryWarning } from './CarryWarning';
import { askAndCarry, askAndMeasureAgain } from './questions';
import { ReportPane } from './ReportPane';

const REPORT = 'report';

/** A panel like any other, with the IP/SI switch, the report, and the steps from one form of the job to the next. */
export function FanPanel({
  form,
  tab,
}: {
  readonly form: Form;
  readonly tab: string | undefined;
}): ReactElement {
  const words = JOB_WORDS[useStrings().language];
  const { airUnits } = useSettings();
  const showsReport = tab === REPORT;
  const carry: Action = {
    testID: 'carry',
    label: words.carry,
    filled: true,
    onPress: askAndCarry,
  };
  const measureAgain: Action = {
    testID: 'measure-again',
    label: words.measureAgain,
    filled: true,
    onPress: askAndMeasureAgain,
  };
  const newFan: Action = {
    testID: 'new-fan',
    label: words.newFan,
    onPress: startNewFan,
  };
  const next =
    form === traverse ? carry : form === fanLaws ? measureAgain : undefined;
  return (
    <Panel
      panel="fan"
      form={form}
      extraTab={{ id: REPORT, name: words.report, chosen: showsReport }}
      actions={SETTING_OPTIONS.airUnits.map(units => (
        <UnitsButton
          key={units}
          units={units}
          chosen={units === airUnits}
          onChoose={chosen => database.setSettings({ airUnits: chosen })}
        />
      ))}
    >
      {showsReport ? (
        <ReportPane measureAgain={measureAgain} newFan={newFan} />
      ) : (
        <FormPane
          key={form.id}
          panel="fan"
          form={form}
          warning={form === fanLaws && <CarryWarning />}
          next={next}
          restart={next && newFan}
        />
      )}
    </Panel>
  );
}
