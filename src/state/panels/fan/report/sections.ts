/** What a table of the report is, and how a figure reads in one. */
import { figureOn } from '../../../format/scales';
import { Measure, scaleNow } from '../../../forms/define/measure';
import { Real } from '../../../math/real';
import { Settings } from '../../../settings';
import type { Strings } from '../../../strings/types';
import {
  air,
  AMPS,
  WHOLE_AIRFLOW,
  WHOLE_RPM,
  WHOLE_VELOCITY,
} from '../../airMeasures';
import { Round } from './round';
import { REPORT_WORDS } from './words';

export interface Row {
  readonly name: string;
  readonly unit: string;
  /** One under each head: empty where it was not measured, and null where it can't be. */
  readonly figures: readonly (string | null)[];
  readonly isTotal?: boolean;
}

export interface Section {
  readonly title: string;
  readonly heads: readonly string[];
  readonly rows: readonly Row[];
  readonly isGrid?: boolean;
}

export interface Page {
  readonly rounds: readonly Round[];
  readonly design: Real | undefined;
  readonly settings: Settings;
  readonly strings: Strings;
}

/** A small motor's nameplate gives hundredths. */
const FINE_AMPS = air('none', {
  ip: { ...AMPS.scales.ip, decimals: 2 },
  si: { ...AMPS.scales.si, decimals: 2 },
});

const IN_REPORT: Partial<Record<string, Measure>> = {
  CFM: WHOLE_AIRFLOW,
  FPM: WHOLE_VELOCITY,
  RPM: WHOLE_RPM,
  A: FINE_AMPS,
};

const reported = (measure: Measure): Measure =>
  IN_REPORT[measure.scales.ip.label] ?? measure;

export const figureOf = (
  measure: Measure,
  value: Real | undefined,
  { settings }: Page,
): string =>
  value ? figureOn(scaleNow(reported(measure), settings), value) : '';

export const roundHeads = ({ rounds, strings }: Page): string[] => {
  const words = REPORT_WORDS[strings.language];
  return [rounds.length > 1 ? words.before : words.measured, words.after];
};
