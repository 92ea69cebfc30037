import { ReactElement } from 'react';
import { Chart } from '../../components/fan/Chart';
import { OutletResults } from '../../components/fan/OutletResults';
import { ProbeGrid } from '../../components/fan/ProbeGrid';
import { ProbeLine } from '../../components/fan/ProbeLine';
import { Form } from '../../state/forms/define/form';
import { editorIn } from '../../state/forms/job/job';
import { fanLaws } from '../../state/panels/fan/fanLaws/form';
import { FAN_JOB } from '../../state/panels/fan/job/link';
import { JOB_WORDS } from '../../state/panels/fan/job/words';
import { outlets } from '../../state/panels/fan/outlets/form';
import { traverse } from '../../state/panels/fan/traverse/form';
import { unit } from '../../state/panels/fan/unit/form';
import { useStrings } from '../../state/stores/data';
import { useJob } from '../../state/stores/jobs';
import { FormPane, PaneProps } from '../panel/FormPane';
import { Panel } from '../panel/Panel';
import { BalancePane } from './BalancePane';
import { fanButtons, REPORT } from './buttons';
import { askIfSameFan } from './questions';
import { ReportPane } from './ReportPane';
import { SourceNote } from './SourceNote';

/** What each form draws its own way. */
const PARTS = new Map<Form, Partial<PaneProps>>([
  [
    fanLaws,
    {
      banner: (
        <>
          <SourceNote id="cfm1" />
          <SourceNote id="sp1" />
        </>
      ),
      afterAnswers: ({ view: { answers } }) =>
        answers && <Chart answers={answers} />,
    },
  ],
  [
    traverse,
    {
      drawTable: ({ actions }) => <ProbeGrid actions={actions} />,
      drawPlace: (view, row) => <ProbeLine view={view} row={row} />,
    },
  ],
  [
    outlets,
    {
      drawAnswers: (answers, messages, actions) => (
        <OutletResults
          answers={answers}
          messages={messages}
          actions={actions}
        />
      ),
    },
  ],
]);

/** A panel like any other, with the report, Balance, and the steps from one form of the job to the next. */
export function FanPanel({
  form,
  tab,
}: {
  readonly form: Form;
  readonly tab: string | undefined;
}): ReactElement {
  const { language } = useStrings();
  const showsReport = tab === REPORT;
  const isBalancing = useJob(outlets, job => {
    const { focus } = editorIn(job, outlets);
    return typeof focus !== 'string' && focus.id === 'keyAgain';
  });
  const ofJob: Partial<PaneProps> = FAN_JOB.forms.includes(form)
    ? {
        askStillUse: askIfSameFan,
        buttons: (view, working) => fanButtons(view, working, language),
      }
    : {};
  return (
    <Panel
      panel="fan"
      form={form}
      extraTab={{
        id: REPORT,
        name: JOB_WORDS[language].report,
        chosen: showsReport,
      }}
    >
      {showsReport ? (
        <ReportPane />
      ) : form === outlets && isBalancing ? (
        <BalancePane />
      ) : (
        <FormPane
          key={form.id}
          panel="fan"
          form={form}
          isLong={form !== unit}
          {...ofJob}
          {...PARTS.get(form)}
        />
      )}
    </Panel>
  );
}
