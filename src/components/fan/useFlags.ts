import { useEffect, useState } from 'react';
import { Editor } from '../../state/forms/edit/editor';
import { Flag, flagsOf } from '../../state/panels/fan/traverse/probeGrid';

/** Shorter than a reading takes to check by eye, and longer than a key takes to paint. */
const PAUSE_MS = 120;

/** Each reading is judged against all the others, and so in the pause after a key. */
export function useFlags({ sheet }: Editor): readonly Flag[] {
  const [flags, setFlags] = useState(() => flagsOf(sheet));
  useEffect(() => {
    const timer = setTimeout(() => {
      const next = flagsOf(sheet);
      const flagged = (all: readonly Flag[]): string =>
        all.join().replace(/,*$/, '');
      if (flagged(next) !== flagged(flags)) {
        setFlags(next);
      }
    }, PAUSE_MS);
    return () => clearTimeout(timer);
  }, [sheet, flags]);
  return flags;
}
