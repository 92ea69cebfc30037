import { create } from 'zustand';
import type { Notice } from '../strings/types';

const SHOWN_MS = 2500;
const SHOWN_LONGER_MS = 7000;

const NEED_READING: readonly Notice[] = [
  'couldNotSave',
  'couldNotRead',
  'unreadable',
  'newerData',
  'savedForNow',
  'keptInHistory',
];

export interface ShownNotice {
  readonly id: Notice;
  readonly undo?: () => void;
}

export const useNotice = create<{ notice: ShownNotice | null }>(() => ({
  notice: null,
}));

let timer: ReturnType<typeof setTimeout> | undefined;

export const dismissNotice = (): void => useNotice.setState({ notice: null });

/** An Undo makes sense only where it was offered, and until the next edit. */
export function withdrawUndo(offered = useNotice.getState().notice): void {
  if (offered?.undo && offered === useNotice.getState().notice) {
    dismissNotice();
  }
}

/** An Undo that replaces one of its own kind takes back both. */
export function notify(id: Notice, undo?: () => void): void {
  const { notice: earlier } = useNotice.getState();
  const undoBoth = (): void => {
    undo?.();
    earlier?.undo?.();
  };
  clearTimeout(timer);
  timer = setTimeout(
    dismissNotice,
    undo || NEED_READING.includes(id) ? SHOWN_LONGER_MS : SHOWN_MS,
  );
  useNotice.setState({
    notice: { id, undo: undo && earlier?.id === id ? undoBoth : undo },
  });
}
