/** Fans as a PDF or a spreadsheet. */
import { getNumberFormatSettings } from 'react-native-localize';
import { outlets } from '../../state/panels/fan/outlets/form';
import {
  CsvRows,
  outletRows,
  startCsv,
} from '../../state/panels/fan/report/csv';
import { Fan, Report, reportOf } from '../../state/panels/fan/report/report';
import { currentSettings, currentStrings } from '../../state/stores/data';
import { sendFile } from '../sharing';

/** Each is unpacked only when its turn comes. */
export type Fans = readonly (() => Fan)[];

/** Of a PDF's time, about this much goes to working out the reports. */
const WORKING_OUT = 0.2;

export const sharePdf = (
  title: string,
  fans: Fans,
  withSummary: boolean,
): Promise<void> =>
  sendFile(`${title}.pdf`, 'application/pdf', async progress => {
    const [settings, strings] = [currentSettings(), currentStrings()];
    const { pdfOf } = await import('../../state/panels/fan/report/pdf');
    const reports: Report[] = [];
    for (const fan of fans) {
      await progress((WORKING_OUT * reports.length) / fans.length);
      reports.push(reportOf(fan(), settings, strings));
    }
    return pdfOf(reports, { withSummary, settings, strings }, share =>
      progress(WORKING_OUT + share * (1 - WORKING_OUT)),
    );
  });

export const shareCsv = (
  title: string,
  fans: Fans,
  rows: CsvRows,
): Promise<void> =>
  sendFile(`${title}.csv`, 'text/csv', async progress => {
    const [settings, strings] = [currentSettings(), currentStrings()];
    const csv = startCsv(
      rows,
      strings,
      getNumberFormatSettings().decimalSeparator,
    );
    for (const [index, fan] of fans.entries()) {
      await progress(index / fans.length);
      const report = reportOf(fan(), settings, strings);
      await progress(index / fans.length);
      csv.add(report);
    }
    return csv.finish();
  });

export const shareOutlets = (title: string, fans: Fans): Promise<void> =>
  shareCsv(
    `${title}, ${outlets.words[currentStrings().language].name}`,
    fans,
    outletRows,
  );
