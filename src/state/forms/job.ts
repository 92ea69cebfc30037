/** One or more forms that are worked, saved and reopened together. */
import { Form } from './define/form';
import { BLANK_EDITOR, Editor } from './edit/editor';
import { isEmpty, Sheet } from './sheet';

export interface Job {
  /** By form id. */
  readonly editors: Readonly<Record<string, Editor>>;
  /** The sheets of an earlier round of the same job, by form id. */
  readonly before: Readonly<Record<string, Sheet>> | null;
  /** The Saved item that it was opened from, or saved as. */
  readonly saved: {
    readonly id: string;
    readonly name: string;
    readonly note: string;
  } | null;
}

export const BLANK_JOB: Job = { editors: {}, before: null, saved: null };

export const editorIn = ({ editors }: Job, { id }: Form): Editor =>
  editors[id] ?? BLANK_EDITOR;

export const withEditor = (job: Job, { id }: Form, editor: Editor): Job => ({
  ...job,
  editors: { ...job.editors, [id]: editor },
});

export const isBlankJob = ({ editors, before }: Job): boolean =>
  before === null &&
  Object.values(editors).every(({ sheet }) => isEmpty(sheet));
