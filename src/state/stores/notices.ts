import { create } from 'zustand';
import type { Notice } from '../strings/types';

const SHOWN_MS = 2500;
const SHOWN_LONGER_MS = 7000;

/** These are about storage, and not about the screen that happens to show them. */
const NEED_READING: readonly Notice[] = [
  'couldNotSave',
  'couldNotRead',
  'unreadable',
  'newerData',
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

/** An Undo makes sense only until the next edit. */
export function withdrawUndo(): void {
  if (useNotice.getState().notice?.undo) {
    dismissNotice();
  }
}

/** A notice ends with the screen or tab that showed it. */
export function leaveNotice(shown = useNotice.getState().notice): void {
  if (
    shown &&
    shown === useNotice.getState().notice &&
    !NEED_READING.includes(shown.id)
  ) {
    dismissNotice();
  }
}

function showNotice(notice: ShownNotice | null): void {
  clearTimeout(timer);
  useNotice.setState({ notice });
  if (notice) {
    const isLong = notice.undo || NEED_READING.includes(notice.id);
    timer = setTimeout(dismissNotice, isLong ? SHOWN_LONGER_MS : SHOWN_MS);
  }
}

/** A notice that replaces one of its own kind keeps that one's Undo too. */
export function notify(id: Notice, undo?: () => void): void {
  const { notice } = useNotice.getState();
  const earlier = notice?.id === id ? notice.undo : undefined;
  const undoBoth = (): void => {
    undo?.();
    earlier?.();
  };
  showNotice({ id, undo: earlier ? undoBoth : undo });
}

/** Adds to a way back that the notice returns to what it is now. */
export function revertible(revert: () => void): () => void {
  const { notice } = useNotice.getState();
  return () => {
    revert();
    showNotice(notice);
  };
}
