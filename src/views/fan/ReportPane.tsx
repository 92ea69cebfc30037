import { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { TextButton } from '../../components/Button';
import { Action, ButtonRow } from '../../components/ButtonRow';
import { EmptyState } from '../../components/lists/EmptyState';
import { ReportCards } from '../../components/lists/ReportCards';
import { GUTTER } from '../../components/theme';
import { fanLaws } from '../../state/panels/fan/fanLaws/form';
import { reportsCsv, reportText } from '../../state/panels/fan/job/export';
import { hasMeasurements } from '../../state/panels/fan/job/job';
import { JOB_WORDS } from '../../state/panels/fan/job/words';
import { useSettings, useStrings } from '../../state/stores/data';
import { reportFor } from '../../state/stores/fan';
import { useJob } from '../../state/stores/jobs';
import { Notices } from '../Page';
import { sendCsv, sendText } from '../sharing';

export function ReportPane({
  measureAgain,
  newFan,
}: {
  readonly measureAgain: Action;
  readonly newFan: Action;
}): ReactElement {
  const strings = useStrings();
  const words = JOB_WORDS[strings.language];
  const job = useJob(fanLaws, whole => whole);
  const named = reportFor(job, useSettings(), strings);
  const title = named.name || words.untitled;
  const isEmpty = !hasMeasurements(job) && !job.before;
  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        {isEmpty ? (
          <EmptyState icon="fan" title={words.empty} hint={words.emptyHint} />
        ) : (
          <ReportCards report={named.report} />
        )}
        {hasMeasurements(job) && (
          <TextButton {...measureAgain} filled={false} washed />
        )}
        <TextButton {...newFan} washed />
      </ScrollView>
      <Notices />
      {!isEmpty && (
        <ButtonRow
          actions={[
            {
              testID: 'share-report',
              label: strings.common.share,
              filled: true,
              onPress: () => sendText(title, reportText(named, strings)),
            },
            {
              testID: 'share-csv',
              label: words.spreadsheet,
              onPress: () => sendCsv(title, reportsCsv([named], strings)),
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
    paddingVertical: 6,
  },
});
