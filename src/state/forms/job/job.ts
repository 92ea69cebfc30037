/** A job is one form's problem, or several forms that are worked, saved and reopened together. */
import { remembered } from '../../remembered';
import { Settings } from '../../settings';
import { Form } from '../define/form';
import { BLANK_EDITOR, Editor } from '../edit/editor';
import { inputKey } from '../input';
import { isEmpty, isFilled, Sheet, TypedValue } from '../sheet';

/** By form id. */
export type Sheets = Readonly<Record<string, Sheet>>;

/** A row of History or Saved, and the `signatureOf` the job that it holds. */
export interface Copy {
  readonly id: string;
  readonly signature: string;
}

export interface Job {
  /** By form id. */
  readonly editors: Readonly<Record<string, Editor>>;
  /** The first round of a job that has been measured again. */
  readonly before: Sheets | null;
  /** Words about the job, such as its project. */
  readonly details: Readonly<Record<string, string>>;
  readonly name: string;
  readonly note: string;
  /** The Saved item that it was opened from or saved as, and when that had last changed. */
  readonly saved: (Copy & { readonly updatedAt: string }) | null;
  readonly inHistory: Copy | null;
}

export interface JobKind {
  readonly id: string;
  readonly forms: readonly Form[];
  /** Brings the other forms into line after a change. The form being typed in is not solved for this. */
  readonly link?: (
    job: Job,
    was: Job,
    settings: Settings,
    typingIn?: Form,
  ) => Job;
}

export const BLANK_JOB: Job = {
  editors: {},
  before: null,
  details: {},
  name: '',
  note: '',
  saved: null,
  inHistory: null,
};

export const editorIn = ({ editors }: Job, { id }: Form): Editor =>
  editors[id] ?? BLANK_EDITOR;

export const sheetIn = (job: Job, form: Form): Sheet =>
  editorIn(job, form).sheet;

export const withEditor = (job: Job, { id }: Form, editor: Editor): Job => ({
  ...job,
  editors: { ...job.editors, [id]: editor },
});

export const sheetsOf = ({ editors }: Job): Sheets =>
  Object.fromEntries(
    Object.entries(editors).map(([id, { sheet }]) => [id, sheet]),
  );

export const isBlankJob = ({ editors, before, details }: Job): boolean =>
  before === null &&
  Object.keys(details).length === 0 &&
  Object.values(editors).every(({ sheet }) => isEmpty(sheet));

/** When the last measurement was typed. */
export const dateOf = (
  ...rounds: readonly (Sheets | null)[]
): string | undefined =>
  rounds
    .flatMap(sheets => Object.values(sheets ?? {}))
    .flatMap(({ measuredAt }) => measuredAt ?? [])
    .sort()
    .pop();

const cellKey = (value: TypedValue | null): string =>
  isFilled(value) ? inputKey(value.input) : '';

const sorted = <Value>(
  record: Readonly<Record<string, Value>>,
  keyOf: (value: Value) => unknown = value => value,
): string[] =>
  Object.entries(record)
    .flatMap(([id, value]) => {
      const key = keyOf(value);
      return key ? `${id}=${key}` : [];
    })
    .sort();

const sheetKey = remembered((sheet: Sheet): string =>
  isEmpty(sheet)
    ? ''
    : [
        sorted(sheet.choices),
        sorted(sheet.values, value => value.from ?? cellKey(value)),
        sorted(sheet.columns, cells => cells.map(cellKey).join()),
        sorted(sheet.texts, JSON.stringify),
      ].join(';'),
);

/** The same for two jobs that hold the same, solved or not. */
export const signatureOf = (job: Job): string =>
  [
    sorted(sheetsOf(job), sheetKey),
    sorted(job.before ?? {}, sheetKey),
    sorted(job.details),
  ].join('|');

/** Whether it has changes that its Saved item lacks. */
export const isEdited = (job: Job): boolean =>
  job.saved !== null && job.saved.signature !== signatureOf(job);
