/**
 * Backspace, on every keypad: each key press remembers the state that it found,
 * whatever it then did, and Backspace goes back to that.
 */
export interface Undoable<State> {
  /** The state before each of the latest keys, oldest first. */
  readonly undo: readonly State[];
}

/** Further back than this, Backspace removes keys as it does from a tapped value. */
const MOST_KEYS = 200;

const NONE: readonly never[] = [];

/** Backspace never goes back past Clear, Next, Solve or a tap. */
export const withoutUndo = <State extends Undoable<State>>(
  state: State,
): State => (state.undo.length === 0 ? state : { ...state, undo: NONE });

export const afterKey = <State extends Undoable<State>>(
  before: State,
  after: State,
): State => ({
  ...after,
  undo: [...before.undo.slice(1 - MOST_KEYS), withoutUndo(before)],
});

/** Null where there is no key to take back. */
export function takeBack<State extends Undoable<State>>({
  undo,
}: State): State | null {
  const before = undo[undo.length - 1];
  return before ? { ...before, undo: undo.slice(0, -1) } : null;
}
