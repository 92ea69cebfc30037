/** Apart from `Dialog.tsx`, which the keypad starts without. */
import { createContext, RefObject } from 'react';

/** What Back must do in place of closing the open dialog, if anything. */
export type OnBack = (() => void) | null;

export const BackContext = createContext<RefObject<OnBack>>({ current: null });
