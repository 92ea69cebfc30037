/** What the user does to the fan job as a whole. */
import { submit } from '../forms/edit/editor';
import { Input } from '../forms/input';
import { BLANK_JOB, editorIn, Job } from '../forms/job';
import { isFilled } from '../forms/sheet';
import { formById, jobIdOf } from '../panels';
import { fanLaws } from '../panels/fan/fanLaws/form';
import { NamedReport } from '../panels/fan/job/export';
import { carry, formInError, measureAgain } from '../panels/fan/job/job';
import { reportOf } from '../panels/fan/job/report';
import { traverse } from '../panels/fan/traverse/form';
import { Settings } from '../settings';
import { SavedRecord } from '../storage/rows';
import type { Strings } from '../strings/types';
import { currentSettings } from './data';
import { edit, jobOf, replaceJob, setJob, showTab } from './jobs';
import { unpackAll } from './storedJob';

const REPORTS_AT_ONCE = 20;

export const fanJob = (): Job => jobOf(fanLaws);

/** `asked` is the answer to whether it is the same fan, if there was anything to ask about. */
export function carryToFanLaws(asked?: 'same' | 'other'): void {
  const next = carry(fanJob(), asked !== 'other', currentSettings());
  showTab('fan', fanLaws.id);
  if (asked) {
    replaceJob(fanLaws, 'formReplaced', next);
  } else {
    setJob(fanLaws, next);
  }
}

/** Goes to the form that has an error, and says whether there was one. */
export function showAnyError(): boolean {
  const form = formInError(fanJob(), currentSettings());
  if (form) {
    showTab('fan', form.id);
    edit(form, editor => submit(form, editor, currentSettings()));
  }
  return form !== undefined;
}

export function startMeasuringAgain(
  settingId: string,
  set: Input | null | 'ask',
): void {
  const hadReadings = editorIn(fanJob(), traverse).sheet.items.some(isFilled);
  showTab('fan', set !== 'ask' && hadReadings ? traverse.id : fanLaws.id);
  replaceJob(fanLaws, 'measuringAgain', measureAgain(fanJob(), settingId, set));
}

export function startNewFan(): void {
  showTab('fan', traverse.id);
  replaceJob(fanLaws, 'newFan', BLANK_JOB);
}

export function reportFor(
  { editors, before, saved }: Job,
  settings: Settings,
  strings: Strings,
): NamedReport {
  const sheets = Object.fromEntries(
    Object.entries(editors).map(([id, { sheet }]) => [id, sheet]),
  );
  return {
    name: saved?.name ?? '',
    note: saved?.note ?? '',
    time: new Date().toISOString(),
    report: reportOf(sheets, before, settings, strings),
  };
}

export function isFanJob(
  record: SavedRecord,
): record is Extract<SavedRecord, { kind: 'inputs' }> {
  const form = record.kind === 'inputs' && formById(record.form);
  return Boolean(form && jobIdOf(form) === jobIdOf(fanLaws));
}

/** A thousand long traverses take seconds, so it lets the screen draw between them. */
export async function savedReports(
  records: readonly SavedRecord[],
  settings: Settings,
  strings: Strings,
  onProgress: (done: number, of: number) => void,
): Promise<NamedReport[]> {
  const fans = records.filter(isFanJob);
  const reports = [];
  for (const { name, note, updatedAt, sheets, before } of fans) {
    const report = reportOf(
      unpackAll(sheets) ?? {},
      unpackAll(before),
      settings,
      strings,
    );
    if (
      reports.push({ name, note, time: updatedAt, report }) %
        REPORTS_AT_ONCE ===
      0
    ) {
      onProgress(reports.length, fans.length);
      await new Promise(resume => setTimeout(resume));
    }
  }
  return reports;
}
