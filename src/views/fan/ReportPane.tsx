import { ReactElement, useMemo } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { TextButton } from '../../components/Button';
import { Action, ButtonRow, MoreButtons } from '../../components/ButtonRow';
import { TextsDialog } from '../../components/dialogs/TextsDialog';
import { ReportCards } from '../../components/fan/ReportCards';
import { Fold } from '../../components/form/Fold';
import { EmptyState } from '../../components/lists/EmptyState';
import { GUTTER } from '../../components/theme';
import { MAX_NOTE } from '../../state/naming';
import { fanLaws } from '../../state/panels/fan/fanLaws/form';
import { hasMeasurements } from '../../state/panels/fan/job/rounds';
import { formInDoubt } from '../../state/panels/fan/job/steps';
import { JOB_WORDS } from '../../state/panels/fan/job/words';
import { fanRows } from '../../state/panels/fan/report/csv';
import {
  DETAILS,
  Details,
  reportOf,
} from '../../state/panels/fan/report/report';
import { reportText } from '../../state/panels/fan/report/text';
import { REPORT_WORDS } from '../../state/panels/fan/report/words';
import {
  currentStrings,
  useSettings,
  useStrings,
} from '../../state/stores/data';
import { setDetails, useFirm } from '../../state/stores/firm';
import { showTab, useJob } from '../../state/stores/jobs';
import { lastProject, openFan } from '../../state/stores/reports';
import { dayText } from '../../state/strings/describe';
import { closeDialog, showDialog } from '../DialogScreen';
import { Notices } from '../Page';
import { sendText } from '../sharing';
import { jobActions } from './buttons';
import { shareCsv, shareOutlets, sharePdf } from './shareReports';

const MOST_NAME = 80;

function askForDetails(details: Details): void {
  const { language } = currentStrings();
  const words = JOB_WORDS[language];
  showDialog(
    <TextsDialog
      testID="detail"
      title={words.details}
      questions={DETAILS.map(id => ({
        id,
        label: REPORT_WORDS[language].details[id],
        most: id === 'equipment' || id === 'instruments' ? MAX_NOTE : MOST_NAME,
        placeholder: id === 'equipment' ? words.equipmentHint : undefined,
        suggestion: id === 'project' ? lastProject() : undefined,
        remark: id === 'company' ? words.firmHint : undefined,
      }))}
      texts={details}
      onSave={setDetails}
      onClose={closeDialog}
    />,
  );
}

export function ReportPane(): ReactElement {
  const strings = useStrings();
  const settings = useSettings();
  const { language } = strings;
  const words = JOB_WORDS[language];
  const job = useJob(fanLaws, whole => whole);
  const firm = useFirm();
  const report = useMemo(
    () => reportOf(openFan(job, firm), settings, strings),
    [job, firm, settings, strings],
  );
  const { newFan, measureAgain } = jobActions(language);
  const { details, date } = report;
  const fans = [() => openFan(job, firm)];
  const title = job.name || REPORT_WORDS[language].untitled;
  const isEmpty = !hasMeasurements(job) && !job.before;
  const doubted = formInDoubt(job, settings);
  if (doubted) {
    const { name } = doubted.words[language];
    return (
      <EmptyState
        icon="fan"
        title={words.isSameFan}
        hint={words.solveFirst(name)}
      >
        <TextButton
          testID="open-doubted"
          filled
          label={name}
          onPress={() => showTab('fan', doubted.id)}
        />
      </EmptyState>
    );
  }
  const more: (Action | false)[] = [
    report.outlets.rows.length > 1 && {
      testID: 'share-outlets',
      label: words.outletsSpreadsheet,
      onPress: () => shareOutlets(title, fans),
    },
    hasMeasurements(job) && measureAgain,
    newFan,
  ];
  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        <Fold
          id="details"
          title={words.details}
          summary={[details.project, !isEmpty && dayText(date, strings)]
            .filter(Boolean)
            .join(' · ')}
          onToggle={() => askForDetails(details)}
        />
        {isEmpty ? (
          <EmptyState
            icon="fan"
            title={REPORT_WORDS[language].empty}
            hint={words.emptyHint}
          />
        ) : (
          <ReportCards report={report} />
        )}
        <MoreButtons actions={more.flatMap(action => action || [])} />
      </ScrollView>
      <Notices />
      {!isEmpty && (
        <ButtonRow
          actions={[
            {
              testID: 'share-report',
              label: words.text,
              onPress: () => sendText(title, reportText(report, strings)),
            },
            {
              testID: 'share-csv',
              label: words.spreadsheet,
              onPress: () => shareCsv(title, fans, fanRows),
            },
            {
              testID: 'share-pdf',
              label: words.pdf,
              filled: true,
              onPress: () => sharePdf(title, fans, false),
            },
          ]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: 6,
    paddingHorizontal: GUTTER,
    paddingBottom: 6,
    marginTop: -1,
  },
});
