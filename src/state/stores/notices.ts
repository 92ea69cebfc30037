import { create } from 'zustand';
import type { Notice } from '../strings/types';

const SHOWN_MS = 2500;
const SHOWN_LONGER_MS = 6000;

export interface ShownNotice {
  readonly id: Notice;
  readonly undo?: () => void;
}

export const useNotice = create<{ notice: ShownNotice | null }>(() => ({
  notice: null,
}));

let timer: ReturnType<typeof setTimeout> | undefined;

export const dismissNotice = (): void => useNotice.setState({ notice: null });

/** An Undo makes sense only where it was offered. */
export function withdrawUndo(): void {
  if (useNotice.getState().notice?.undo) {
    dismissNotice();
  }
}

function show(notice: ShownNotice, duration: number): void {
  clearTimeout(timer);
  timer = setTimeout(dismissNotice, duration);
  useNotice.setState({ notice });
}

export const notify = (id: Notice, undo?: () => void): void =>
  show({ id, undo }, undo ? SHOWN_LONGER_MS : SHOWN_MS);

export const warn = (id: Notice): void => show({ id }, SHOWN_LONGER_MS);
